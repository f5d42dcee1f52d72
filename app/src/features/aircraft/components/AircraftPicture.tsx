import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/theme/theme';

/** A light aircraft from above, nose up, centred on the origin. */
const AIRCRAFT_PATH =
  'M0-40c4 0 6 6 6.5 17l46 2c5 .3 6 3 6 6s-1 5-5 5.5L6-5 2.5 26l16 2.5c3 .5 3 8 0 8L1 36l-1 5-1-5-17.5.5' +
  'c-3 0-3-7.5 0-8l16-2.5L-6-5l-47.5-4.5c-4-.5-5-2.5-5-5.5s1-5.7 6-6l46-2C-6-34-4-40 0-40zM-13-39h26v2h-26z';
const TRACK_PATH = 'M-200 60C-60 150 90 128 196 84';

function SkyIllustration(): ReactElement {
  const { skyTop, skyBottom, onPrimary } = useColors();
  return (
    <LinearGradient aria-hidden colors={[skyTop, skyBottom]} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 170" preserveAspectRatio="xMidYMin">
        <G opacity={0.85}>
          <Path
            d={TRACK_PATH}
            fill="none"
            stroke={onPrimary}
            strokeOpacity={0.45}
            strokeWidth={2}
            strokeDasharray="2 9"
            strokeLinecap="round"
          />
          <Path d={AIRCRAFT_PATH} fill={onPrimary} transform="translate(238 64) rotate(64) scale(0.8)" />
        </G>
      </Svg>
    </LinearGradient>
  );
}

interface AircraftPictureProps extends ViewProps {
  /** Null shows the placeholder. */
  photoUri: string | null;
}

/** Fills its box with the aircraft's photo, behind the children. */
export function AircraftPicture({ photoUri, children, style }: AircraftPictureProps): ReactElement {
  return (
    <View style={[styles.picture, style]}>
      {photoUri === null ? (
        <SkyIllustration />
      ) : (
        <Image
          accessible
          aria-label="Aircraft photo"
          source={{ uri: photoUri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { overflow: 'hidden' } });
