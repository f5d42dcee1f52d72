import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';

/** Replaces a screen whose aircraft no longer exists. */
export function MissingAircraftScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="airplane-off"
        title="This aircraft has been deleted"
        message="Go back and choose another one."
      />
    </Screen>
  );
}
