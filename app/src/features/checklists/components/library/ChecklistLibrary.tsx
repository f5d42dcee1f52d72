import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { isEmergencyChecklist } from '@chockmark/core/checklists/checklist';
import type { Library } from '@chockmark/core/checklists/editing/library';
import { type ReactElement, useState } from 'react';

import { ManualNotice } from '@/features/aircraft/components/ManualNotice';
import { ShareChecklistsDialog } from '@/features/sharing/components/ShareChecklistsDialog';
import { ChecklistGroup } from './ChecklistGroup';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryToolbar } from './LibraryToolbar';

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
