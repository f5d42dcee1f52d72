import type { RunwayEvent } from '@chockmark/core/logbook/flight';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';
import { type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';

import {
  type ChartSize,
  createChartPaths,
  locateEvents,
  type ProjectTrack,
} from '@/features/logbook/services/trackGeometry';
import { useColors } from '@/theme/theme';
import { ChartCanvas, ChartLine } from './Chart';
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
export function TrackChart(props: TrackChartProps): ReactElement {
  return (
    <ChartCanvas accessibleName={props.accessibleName} height={props.height}>
      {(size) => <TrackLines {...props} {...size} />}
    </ChartCanvas>
  );
}

function TrackLines({
  trackPoints,
  events,
  projectTrack,
  width,
  height,
  isFilled,
}: TrackChartProps & ChartSize): ReactElement {
  const colors = useColors();
  const points = useMemo(
    () => projectTrack(trackPoints, { width, height }),
    [projectTrack, trackPoints, width, height],
  );
  const paths = useMemo(() => createChartPaths(points, height), [points, height]);
  return (
    <>
      {isFilled && <Path d={paths.area} fill={colors.primaryContainer} />}
      <ChartLine variant="dashed" path={paths.gaps} />
      <ChartLine variant="main" path={paths.line} />
      {locateEvents(events, points).map(({ type, x, y }, index) => (
        <EventMarker key={index} type={type} x={x} y={y} />
      ))}
    </>
  );
}
