import { getErrorMessage } from '@chockmark/core/errors';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from './Screen';

export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="Chockmark">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved flights and checklists are unchanged, and the emergency checklists still open."
      >
        <AppText variant="caption" color="mutedText" align="center" selectable>
          {getErrorMessage(error)}
        </AppText>
        <AppButton label="Try again" icon="refresh" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
