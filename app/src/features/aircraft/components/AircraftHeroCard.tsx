import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { useAircraftActions } from '@/features/aircraft/hooks/useAircraftActions';
import { usePhotoUri } from '@/features/aircraft/hooks/usePhotoUri';
import { ManualNotice } from '@/features/checklists/components/ManualNotice';
import { CARD_GAP, GUTTER, MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useIsCompactHeight } from '@/theme/useWindowLayout';
import { AircraftPicture } from './AircraftPicture';

/** Height of the picture as a fraction of the window's. */
const PICTURE_HEIGHT_FRACTION = 0.21;
const MAX_SHORT_TAIL_NUMBER_LENGTH = 10;

interface AircraftHeroCardProps {
  aircraft: Aircraft;
  summary: string;
}

export function AircraftHeroCard({ aircraft, summary }: AircraftHeroCardProps): ReactElement {
  const { photoScrim, photoScrimClear } = useColors();
  const isSideBySide = useIsCompactHeight();
  const minHeight = useWindowDimensions().height * PICTURE_HEIGHT_FRACTION;
  const photoUri = usePhotoUri(aircraft.photoPath);
  const { buttons, openEditor } = useAircraftActions(aircraft.id);
  return (
    <Card
      isFlush
      role="group"
      aria-label={aircraft.tailNumber}
      style={[styles.card, isSideBySide && styles.row]}
    >
      <AircraftPicture
        photoUri={photoUri}
        style={[styles.picture, { minHeight }, isSideBySide && styles.fill]}
      >
        <LinearGradient colors={[photoScrimClear, photoScrim]} style={styles.caption}>
          <AppText
            role="heading"
            aria-level={2}
            variant={aircraft.tailNumber.length > MAX_SHORT_TAIL_NUMBER_LENGTH ? 'titleSmall' : 'pageTitle'}
            color="onPrimary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.tailNumber}
          >
            {aircraft.tailNumber}
          </AppText>
          <AppText variant="detail" color="onPrimary">
            {summary}
          </AppText>
        </LinearGradient>
        <View style={styles.editButton}>
          <AppIconButton
            isTinted
            icon="pencil-outline"
            accessibleName={`Edit ${aircraft.tailNumber}`}
            onPress={openEditor}
          />
        </View>
      </AircraftPicture>
      <View style={[styles.body, isSideBySide && styles.fill]}>
        <ManualNotice aircraft={aircraft} />
        <ButtonRow>
          {buttons.map((button) => (
            <AppButton key={button.label} {...button} />
          ))}
        </ButtonRow>
        {aircraft.notes ? (
          <AppText variant="detail" color="mutedText" numberOfLines={3}>
            {aircraft.notes}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero },
  row: { flexDirection: 'row', minHeight: 140 },
  fill: { flex: 1 },
  picture: { justifyContent: 'flex-end' },
  caption: { paddingHorizontal: GUTTER, paddingTop: 44, paddingBottom: 14 },
  tailNumber: { marginRight: MIN_TOUCH_SIZE },
  editButton: { position: 'absolute', top: CARD_GAP, right: CARD_GAP },
  body: { justifyContent: 'center', gap: CARD_GAP, padding: GUTTER },
});
