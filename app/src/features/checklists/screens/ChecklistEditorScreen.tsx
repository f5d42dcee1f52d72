import { createChecklist } from '@chockmark/core/checklists/checklist';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ChecklistEditor } from '@/features/checklists/components/editor/ChecklistEditor';
import { MissingAircraftScreen } from '@/features/checklists/components/MissingAircraftScreen';
import type { StackScreenProps } from '@/routes/routes';
import { useAircraft, useChecklists } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';

export function ChecklistEditorScreen({ route }: StackScreenProps<'ChecklistEditor'>): ReactElement {
  const { aircraftId, checklistId } = route.params;
  const { clock, createId } = useRuntime().services;
  const aircraft = useAircraft(aircraftId);
  const library = useChecklists(aircraftId);
  const [blankChecklist] = useState(() =>
    createChecklist({ title: '', phase: 'before-start', items: [] }, createId, clock.getNowMs()),
  );
  const original = checklistId === null ? blankChecklist : library?.find(({ id }) => id === checklistId);

  if (!aircraft) return <MissingAircraftScreen title="Edit checklist" />;
  if (original) return <ChecklistEditor key={original.id} aircraft={aircraft} original={original} />;
  return (
    <Screen title="Edit checklist">
      {library && (
        <EmptyState
          icon="playlist-remove"
          title="This checklist has been deleted"
          message="Go back and choose another one."
        />
      )}
    </Screen>
  );
}
