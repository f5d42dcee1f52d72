import type { RunwayEventType } from '@chockmark/core/logbook/flight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/theme';

const SYMBOL_SIZE = 20;

/** Each type has its own shape as well as a colour. The paths are relative to the marker's centre. */
const MARKERS: Record<RunwayEventType, { path: string; color: ColorName }> = {
  'take-off': { path: 'm0 -7l7 7l-7 7l-7 -7z', color: 'link' },
  'touch-and-go': { path: 'm-6 0a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z', color: 'success' },
  'full-stop': { path: 'm-5.5 -5.5h11v11h-11z', color: 'success' },
  'go-around': { path: 'm0 -8l8 14h-16z', color: 'reminder' },
};

export function EventMarker({ type, x, y }: { type: RunwayEventType; x: number; y: number }): ReactElement {
  const colors = useColors();
  const { path, color } = MARKERS[type];
  return (
    <Path
      d={`M${x} ${y}${path}`}
      fill={colors[color]}
      stroke={colors.surface}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}

/** The marker of `type` outside a chart. */
export function EventSymbol({ type }: { type: RunwayEventType }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
        <EventMarker type={type} x={SYMBOL_SIZE / 2} y={SYMBOL_SIZE / 2} />
      </Svg>
    </View>
  );
}
