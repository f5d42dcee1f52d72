import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Text } from 'react-native-svg';

import type { CurrentNavigation } from '@/features/nav/hooks/useNavigationValues';
import { useColors } from '@/theme/theme';
import { FONT_FAMILIES } from '@/theme/typography';
import { useGpsStatus, useLiveValues } from './LiveValues';

const TICK_ANGLES_DEG = Array.from({ length: 33 }, (_, index) => (index + 2) * 10);

interface DirectionLayerProps extends PropsWithChildren {
  /** Returns the magnetic direction in which the top of the children points. Undefined hides them. */
  getDirectionDeg: (values: CurrentNavigation | null) => number | undefined;
}

/** Rotates its children without rendering them again. The track is at the top, or north if there is none. */
function DirectionLayer({ getDirectionDeg, children }: DirectionLayerProps): ReactElement | null {
  const values = useLiveValues();
  const directionDeg = getDirectionDeg(values);
  if (directionDeg === undefined) return null;
  const rotate = `${Math.round(directionDeg - (values?.magneticTrackDeg ?? 0))}deg`;
  return <View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>{children}</View>;
}

/** Points to the nearest airfield, as seen along the track. */
export function BearingDial({
  size,
  hasCompassRose = true,
}: {
  size: number;
  hasCompassRose?: boolean;
}): ReactElement {
  const colors = useColors();
  const pointerColor = useGpsStatus() === 'accurate' ? colors.accent : colors.controlOutline;
  const radius = hasCompassRose ? 100 : 68;
  const svgProps = {
    width: size,
    height: size,
    viewBox: [-radius, -radius, 2 * radius, 2 * radius].join(' '),
  };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {hasCompassRose && (
        <DirectionLayer getDirectionDeg={() => 0}>
          <Svg {...svgProps}>
            <Text
              y={-78}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.bold}
              fontSize={26}
              fill={colors.mutedText}
            >
              N
            </Text>
            {TICK_ANGLES_DEG.map((angleDeg) => (
              <Line
                key={angleDeg}
                y1={-98}
                y2={angleDeg % 30 === 0 ? -84 : -91}
                stroke={colors.controlOutline}
                strokeWidth={2}
                transform={`rotate(${angleDeg})`}
              />
            ))}
          </Svg>
        </DirectionLayer>
      )}
      <DirectionLayer getDirectionDeg={(values) => values?.nearestAirfields[0]?.magneticBearingDeg}>
        <Svg {...svgProps}>
          <Path d="M0 -68 L38 52 L0 28 L-38 52 Z" fill={pointerColor} />
        </Svg>
      </DirectionLayer>
    </View>
  );
}
