import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { usePhotoUri } from '@/features/aircraft/hooks/usePhotoUri';
import { CARD_GAP, GUTTER, RADII } from '@/theme/layout';
import { useIsLargeText } from '@/theme/useWindowLayout';

const THUMBNAIL_SIZE = 56;

interface AircraftRowProps {
  aircraft: Aircraft;
  summary: string;
  onPress: () => void;
}

export function AircraftRow({ aircraft, summary, onPress }: AircraftRowProps): ReactElement {
  const photoUri = usePhotoUri(aircraft.photoPath);
  const isLargeText = useIsLargeText();
  const thumbnail =
    photoUri === null ? (
      <IconTile icon="airplane" size={THUMBNAIL_SIZE} />
    ) : (
      <Image aria-hidden source={{ uri: photoUri }} style={styles.thumbnail} />
    );
  return (
    <Card isFlush>
      <Touchable onPress={onPress} style={styles.row}>
        {!isLargeText && thumbnail}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{aircraft.tailNumber}</AppText>
          <AppText variant="caption" color="mutedText">
            {summary}
          </AppText>
        </View>
        <AppIcon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP, padding: GUTTER },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.card },
  texts: { flex: 1 },
});
