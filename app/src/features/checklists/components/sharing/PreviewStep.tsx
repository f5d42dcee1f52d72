import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type ReactElement, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { EmptyState } from '@/components/EmptyState';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { ChecklistImportPreview } from '@/features/checklists/components/import/ChecklistImportPreview';
import { useAppNavigation } from '@/routes/routes';
import { useAircraftList, useDatabaseState } from '@/runtime/hooks/useDatabase';
import { selectAircraft, selectLastUsedAircraft } from '@/storage/aircraftRepository';

interface PreviewStepProps {
  checklists: ChecklistContent[];
  /** The last used aircraft replaces a null or unknown id. */
  initialAircraftId: string | null;
}

export function PreviewStep({ checklists, initialAircraftId }: PreviewStepProps): ReactElement {
  const navigation = useAppNavigation();
  const aircraftList = useAircraftList();
  const [selectedId, setSelectedId] = useState(initialAircraftId);
  const aircraftId = useDatabaseState(
    (state) => (selectAircraft(state, selectedId) ?? selectLastUsedAircraft(state))?.id,
  );

  if (aircraftId === undefined) {
    return (
      <Screen title="Import by code">
        <EmptyState
          icon="airplane-plus"
          title={`${formatCount(checklists.length, 'checklist')} found`}
          message="Checklists belong to an aircraft. Add yours, and the import continues here."
        >
          <AppButton
            label="Add aircraft"
            icon="plus"
            onPress={() => navigation.navigate('AircraftEditor', { aircraftId: null })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ChecklistImportPreview
      aircraftId={aircraftId}
      checklists={checklists}
      onImported={() => navigation.popTo('ChecklistLibrary', { aircraftId })}
      onCancel={navigation.goBack}
    >
      <RowGroup>
        <ChoiceRow
          icon="airplane"
          title="Aircraft"
          choices={aircraftList.map(({ id, tailNumber, type }) => ({
            value: id,
            title: tailNumber,
            description: type,
          }))}
          selectedValue={aircraftId}
          onSelect={setSelectedId}
        />
      </RowGroup>
    </ChecklistImportPreview>
  );
}
