import type { ReactElement } from 'react';

import { Screen } from '../../../components/screen/Screen';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAircraft, useChecklists } from '../../../storage/hooks';
import { MissingAircraftScreen } from '../../aircraft/components/MissingAircraftScreen';
import { ChecklistLibrary } from '../components/library/ChecklistLibrary';
import { SortableScrollView } from '../components/SortableScrollView';
import { useLibraryActions } from '../hooks/useLibraryActions';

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
