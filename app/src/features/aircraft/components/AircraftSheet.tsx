import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useAircraftActions } from '@/features/aircraft/hooks/useAircraftActions';
import { usePhotoUri } from '@/features/aircraft/hooks/usePhotoUri';
import { ManualNotice } from '@/features/checklists/components/ManualNotice';
import { useAircraftOnScreen } from '@/features/emergency/hooks/useOpenEmergency';
import { RADII } from '@/theme/layout';
import { AircraftPicture } from './AircraftPicture';
import { DeleteAircraftDialog } from './DeleteAircraftDialog';

interface AircraftSheetProps {
  aircraft: Aircraft;
  summary: string;
  onClose: () => void;
}

/** Opening an aircraft does not make it the last used one, because that selects the emergency checklists. */
export function AircraftSheet({ aircraft, summary, onClose }: AircraftSheetProps): ReactElement {
  useAircraftOnScreen(aircraft.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const photoUri = usePhotoUri(aircraft.photoPath);
  const { buttons, openEditor, isOtherAircraftFlying } = useAircraftActions(aircraft.id, onClose);
  return (
    <>
      <ModalPanel presentation="sheet" title={aircraft.tailNumber} onClose={onClose} actions={buttons}>
        <AppText variant="detail" color="mutedText" style={styles.summary}>
          {summary}
        </AppText>
        <ManualNotice aircraft={aircraft} />
        {isOtherAircraftFlying && <Banner message="End the running flight before you start another." />}
        {photoUri !== null && <AircraftPicture photoUri={photoUri} style={styles.picture} />}
        {aircraft.notes ? <AppText variant="detail">{aircraft.notes}</AppText> : null}
        <RowGroup>
          <ListRow icon="pencil-outline" title="Edit aircraft" onPress={openEditor} />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title="Delete aircraft"
            trailing={null}
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      </ModalPanel>
      {isDeleting && (
        <DeleteAircraftDialog aircraft={aircraft} onDeleted={onClose} onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -10 },
  picture: { aspectRatio: 2.2, borderRadius: RADII.card },
});
