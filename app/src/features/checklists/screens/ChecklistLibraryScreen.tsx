import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/Screen';
import { ChecklistLibrary } from '@/features/checklists/components/library/ChecklistLibrary';
import { MissingAircraftScreen } from '@/features/checklists/components/MissingAircraftScreen';
import { SortableScrollView } from '@/features/checklists/components/SortableScrollView';
import { useLibraryActions } from '@/features/checklists/hooks/useLibraryActions';
import type { StackScreenProps } from '@/routes/routes';
import { useAircraft, useChecklists } from '@/runtime/hooks/useDatabase';

export function ChecklistLibraryScreen({ route }: StackScreenProps<'ChecklistLibrary'>): ReactElement {
  const { aircraftId } = route.params;
  const aircraft = useAircraft(aircraftId);
  const library = useChecklists(aircraftId);
  const { editChecklist } = useLibraryActions(aircraftId);
  if (!aircraft) return <MissingAircraftScreen title="Checklists" />;
  return (
    <Screen
      title="Checklists"
      subtitle={aircraft.tailNumber}
      addButton={{ accessibleName: 'Add checklist', onPress: () => editChecklist(null) }}
    >
      {(contentInsets) => (
        <SortableScrollView contentInsets={contentInsets}>
          {library && <ChecklistLibrary aircraft={aircraft} library={library} />}
        </SortableScrollView>
      )}
    </Screen>
  );
}
