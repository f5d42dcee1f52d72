import type { RunwayEvent } from '@chockmark/core/logbook/flight';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createChartPaths, locateEvents, type ProjectTrack } from '@/features/logbook/services/trackGeometry';
import { useColors } from '@/theme/theme';
import { EventMarker } from './EventMarker';

interface TrackChartProps {
  accessibleName: string;
  trackPoints: readonly TrackPoint[];
  events: readonly RunwayEvent[];
  projectTrack: ProjectTrack;
  height: number;
  /** Tints the area under the line. */
  isFilled?: boolean;
}

/** Draws a track at the available width, with a marker for each event and a dashed line across each gap. */
export function TrackChart({
  accessibleName,
  trackPoints,
  events,
  projectTrack,
  height,
  isFilled = false,
}: TrackChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const points = useMemo(
    () => (width > 0 ? projectTrack(trackPoints, { width, height }) : []),
    [projectTrack, trackPoints, width, height],
  );
  const paths = useMemo(() => createChartPaths(points, height), [points, height]);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {points.length > 0 && (
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
          {isFilled && <Path d={paths.area} fill={colors.primaryContainer} />}
          {paths.gaps !== '' && (
            <Path
              d={paths.gaps}
              fill="none"
              stroke={colors.controlOutline}
              strokeWidth={2}
              strokeDasharray="4 5"
            />
          )}
          <Path
            d={paths.line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {locateEvents(events, points).map(({ type, x, y }, index) => (
            <EventMarker key={index} type={type} x={x} y={y} />
          ))}
        </Svg>
      )}
    </View>
  );
}
