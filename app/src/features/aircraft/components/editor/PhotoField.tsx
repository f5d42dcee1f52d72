import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppIconButton } from '@/components/AppIconButton';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { AircraftPicture } from '@/features/aircraft/components/AircraftPicture';
import type { PhotoDraft } from '@/features/aircraft/hooks/usePhotoDraft';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { PhotoSource } from '@/services/photoPicker';
import { RADII } from '@/theme/layout';

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: 'Chockmark is not allowed to use the camera. You can save the aircraft without a photo.',
  library: 'Chockmark is not allowed to see your photos. You can save the aircraft without one.',
};

export function PhotoField({ uri, deniedSource, pickAction, removePhoto }: PhotoDraft): ReactElement {
  const { linkOpener } = useRuntime().services;
  return (
    <Card>
      <AircraftPicture photoUri={uri} style={styles.picture}>
        {uri !== null && (
          <AppIconButton
            isTinted
            icon="trash-can-outline"
            accessibleName="Remove photo"
            onPress={removePhoto}
          />
        )}
      </AircraftPicture>
      {deniedSource && (
        <Banner
          tone="warning"
          message={DENIED_MESSAGES[deniedSource]}
          action={{ label: 'Open settings', onPress: () => linkOpener.openSystemSettings() }}
        />
      )}
      {pickAction.errorMessage && (
        <Banner tone="error" message="That photo could not be opened. Try another one." />
      )}
      <ButtonRow>
        <AppButton
          variant="secondary"
          icon="camera-outline"
          label="Take photo"
          onPress={() => pickAction.runAction('camera')}
        />
        <AppButton
          variant="secondary"
          icon="image-outline"
          label="Choose photo"
          onPress={() => pickAction.runAction('library')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 156, alignItems: 'flex-end', padding: 8, borderRadius: RADII.control },
});
