import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/theme';

const CHECKMARK_POSITIONS = ['75 50', '160 16', '245 50'];

export function FlightProfileIllustration({ icon }: { icon: IconName }): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.skyTop, colors.skyBottom]} style={styles.illustration}>
      <AppIcon name={icon} size={88} color="onPrimary" />
      <Svg width="100%" height={100} viewBox="0 0 320 100" aria-hidden>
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
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADII.hero,
  },
});
