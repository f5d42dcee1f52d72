import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { useColors } from '@/theme/theme';
import { FONT_FAMILIES } from '@/theme/typography';

const TICK_ANGLES_DEG = Array.from({ length: 35 }, (_, index) => (index + 1) * 10);

interface BearingDialProps {
  bearingDeg: number | null;
  /** The direction at the top of the dial. Null puts north there. */
  trackDeg: number | null;
  isMuted: boolean;
}

export function BearingDial({ bearingDeg, trackDeg, isMuted }: BearingDialProps): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200" aria-hidden>
      <Circle r={100} fill={colors.background} />
      <G transform={`rotate(${-(trackDeg ?? 0)})`}>
        <Text
          y={-82}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.bold}
          fontSize={16}
          fill={colors.mutedText}
        >
          N
        </Text>
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-96}
            y2={angleDeg % 30 === 0 ? -84 : -90}
            stroke={colors.controlOutline}
            strokeWidth={1.5}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        {bearingDeg !== null && (
          <Path
            d="M0 -68 L34 50 L0 28 L-34 50 Z"
            fill={isMuted ? colors.controlOutline : colors.accent}
            transform={`rotate(${bearingDeg})`}
          />
        )}
      </G>
    </Svg>
  );
}
