import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { isEmergencyChecklist } from '@chockmark/core/checklists/checklist';
import type { Library } from '@chockmark/core/checklists/editing/library';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { ManualNotice } from '@/features/checklists/components/ManualNotice';
import { ShareChecklistsDialog } from '@/features/checklists/components/sharing/ShareChecklistsDialog';
import { useImportActions } from '@/features/checklists/hooks/useImportActions';
import { ChecklistGroup } from './ChecklistGroup';
import { LibraryToolbar } from './LibraryToolbar';

function EmptyLibrary({ aircraftId }: { aircraftId: string }): ReactElement {
  const importActions = useImportActions(aircraftId);
  return (
    <View>
      <EmptyState
        icon="format-list-checks"
        title="No checklists yet"
        message="Bring the ones you have, or tap + to write the first."
      />
      <RowGroup>
        {importActions.map((action) => (
          <ListRow key={action.title} {...action} />
        ))}
      </RowGroup>
    </View>
  );
}

interface ChecklistLibraryProps {
  aircraft: Aircraft;
  library: Library;
}

export function ChecklistLibrary({ aircraft, library }: ChecklistLibraryProps): ReactElement {
  const [sharedChecklists, setSharedChecklists] = useState<Library | null>(null);
  if (library.length === 0) return <EmptyLibrary aircraftId={aircraft.id} />;
  const groupProps = { aircraftId: aircraft.id, onShare: setSharedChecklists };
  return (
    <>
      <ManualNotice aircraft={aircraft} />
      <LibraryToolbar aircraft={aircraft} library={library} onShare={setSharedChecklists} />
      <ChecklistGroup
        {...groupProps}
        title="Normal"
        emptyMessage="None yet. The checklists that you add here come up in flight."
        checklists={library.filter((checklist) => !isEmergencyChecklist(checklist))}
      />
      <ChecklistGroup
        {...groupProps}
        title="Emergency"
        emptyMessage="None yet. Until you add one, the Emergency button shows generic checklists."
        checklists={library.filter(isEmergencyChecklist)}
      />
      {sharedChecklists && (
        <ShareChecklistsDialog
          aircraftId={aircraft.id}
          checklists={sharedChecklists}
          onClose={() => setSharedChecklists(null)}
        />
      )}
    </>
  );
}
