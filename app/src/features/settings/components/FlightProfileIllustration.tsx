import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppIcon, type IconName } from '@/components/AppIcon';
import { RADII } from '@/theme/layout';
import { useColors } from '@/theme/theme';

const CHECKMARK_POSITIONS = ['75 50', '160 16', '245 50'];

/** In a shorter window the picture becomes a strip, so that the text is visible without scrolling. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

export function FlightProfileIllustration({ icon }: { icon: IconName }): ReactElement {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const isStrip = height / fontScale < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <LinearGradient
      colors={[colors.skyTop, colors.skyBottom]}
      style={[styles.illustration, isStrip && styles.strip]}
    >
      <AppIcon name={icon} size={isStrip ? 44 : 88} color="onPrimary" />
      <Svg width={isStrip ? 180 : '100%'} height={isStrip ? 56 : 100} viewBox="0 0 320 100" aria-hidden>
        <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M12 84H30C75 84 75 16 120 16H200C245 16 245 84 290 84H308"
            stroke={colors.onPrimary}
            strokeDasharray="1 8"
          />
          {CHECKMARK_POSITIONS.map((position) => (
            <G key={position} transform={`translate(${position})`}>
              <Circle r={14} fill={colors.onPrimary} />
              <Path d="M-6 0L-2 4L6 -4" stroke={colors.primary} />
            </G>
          ))}
        </G>
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    maxHeight: 480,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADII.hero,
  },
  strip: { flexDirection: 'row', padding: 8 },
});
