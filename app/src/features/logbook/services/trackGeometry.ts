import { getAngleDifferenceDeg, type Position, toRadians } from '@chockmark/core/geo/position';
import type { RunwayEvent, RunwayEventType } from '@chockmark/core/logbook/flight';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { splitTrackSegments, type TrackPoint } from '@chockmark/core/tracks/trackPoints';

export interface ChartSize {
  width: number;
  height: number;
}

export interface ChartPosition {
  x: number;
  y: number;
}

export type ChartPoint = TrackPoint & ChartPosition;

export type ProjectTrack = (points: readonly TrackPoint[], size: ChartSize) => ChartPoint[];

/** Leaves room for a marker at the edge. */
export const CHART_PADDING = 10;
/** The smallest spans that fill a chart, so that noise on the ground is not magnified. */
const MIN_ALTITUDE_SPAN_M = 150;
const MIN_POSITION_SPAN_NM = 0.3;
const NM_PER_DEGREE = 60;
const MAX_MARKER_OFFSET_MS = MS_PER_MINUTE;
const MIN_STEP_PX = 1;

function getExtent(values: readonly number[]): { min: number; span: number } {
  const min = values.reduce((lowest, value) => Math.min(lowest, value), Infinity);
  return { min, span: values.reduce((highest, value) => Math.max(highest, value), -Infinity) - min };
}

/** Returns null if no point has an altitude. */
export function getMaxAltitudeM(points: readonly TrackPoint[]): number | null {
  const altitudesM = points.flatMap(({ altitudeM }) => altitudeM ?? []);
  const { min, span } = getExtent(altitudesM);
  return altitudesM.length > 0 ? min + span : null;
}

/** Maps time to x and altitude to y. Omits points without an altitude. */
export const projectAltitudeProfile: ProjectTrack = (points, { width, height }) => {
  const times = getExtent(points.map(({ timestamp }) => timestamp));
  const altitudes = getExtent(points.flatMap(({ altitudeM }) => altitudeM ?? []));
  const xScale = (width - 2 * CHART_PADDING) / Math.max(times.span, 1);
  const yScale = (height - 2 * CHART_PADDING) / Math.max(altitudes.span, MIN_ALTITUDE_SPAN_M);
  return points.flatMap((point) =>
    point.altitudeM === null
      ? []
      : {
          ...point,
          x: CHART_PADDING + (point.timestamp - times.min) * xScale,
          y: height - CHART_PADDING - (point.altitudeM - altitudes.min) * yScale,
        },
  );
};

/** Returns the projection that centres `positions` at one scale for both axes. `getOffsetNm` orients them. */
export function fitToChart(
  positions: readonly Position[],
  { width, height }: ChartSize,
  getOffsetNm: (position: Position) => ChartPosition,
): (position: Position) => ChartPosition {
  const offsets = positions.map(getOffsetNm);
  const horizontal = getExtent(offsets.map(({ x }) => x));
  const vertical = getExtent(offsets.map(({ y }) => y));
  const scale = Math.min(
    (width - 2 * CHART_PADDING) / Math.max(horizontal.span, MIN_POSITION_SPAN_NM),
    (height - 2 * CHART_PADDING) / Math.max(vertical.span, MIN_POSITION_SPAN_NM),
  );
  return (position) => {
    const { x, y } = getOffsetNm(position);
    return {
      x: width / 2 + (x - horizontal.min - horizontal.span / 2) * scale,
      y: height / 2 + (y - vertical.min - vertical.span / 2) * scale,
    };
  };
}

/** North is up. Longitudes are relative, so 180° is no edge. */
export const projectGroundTrack: ProjectTrack = (points, size) => {
  const origin = points[0] ?? { lat: 0, lon: 0 };
  const projectPosition = fitToChart(points, size, ({ lat, lon }) => ({
    x: getAngleDifferenceDeg(origin.lon, lon) * Math.cos(toRadians(origin.lat)) * NM_PER_DEGREE,
    y: -lat * NM_PER_DEGREE,
  }));
  return points.map((point) => ({ ...point, ...projectPosition(point) }));
};

function formatPoint({ x, y }: ChartPosition): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Omits points within a pixel of their predecessor, so that a long flight gives a short path. */
export function createPolyline(points: readonly ChartPosition[]): string {
  const visiblePoints: ChartPosition[] = [];
  for (const point of points) {
    const previous = visiblePoints.at(-1);
    if (
      !previous ||
      point === points.at(-1) ||
      Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_STEP_PX
    )
      visiblePoints.push(point);
  }
  return points.length === 0 ? '' : `M${visiblePoints.map(formatPoint).join('L')}`;
}

/** Returns SVG path data for the recorded line, the area between it and `baselineY`, and the gaps in the recording. */
export function createChartPaths(
  points: readonly ChartPoint[],
  baselineY: number,
): Record<'line' | 'area' | 'gaps', string> {
  const paths = { line: '', area: '', gaps: '' };
  let previousEnd: ChartPoint | undefined;
  for (const segment of splitTrackSegments(points)) {
    const [start, end] = [segment[0], segment.at(-1)];
    if (!start || !end) continue;
    const polyline = createPolyline(segment);
    paths.line += polyline;
    paths.area += `${polyline}V${baselineY}H${start.x.toFixed(1)}Z`;
    if (previousEnd) paths.gaps += createPolyline([previousEnd, start]);
    previousEnd = end;
  }
  return paths;
}

/** Returns the chart position of each event that happened while the track was recorded. */
export function locateEvents(
  events: readonly RunwayEvent[],
  points: readonly ChartPoint[],
): (ChartPoint & { type: RunwayEventType })[] {
  let pointIndex = 0;
  return events.flatMap(({ type, time }) => {
    if (time === null) return [];
    const timeMs = Date.parse(time);
    const getOffsetMs = (index: number): number => Math.abs((points[index]?.timestamp ?? Infinity) - timeMs);
    while (getOffsetMs(pointIndex + 1) < getOffsetMs(pointIndex)) pointIndex++;
    const point = points[pointIndex];
    return point && getOffsetMs(pointIndex) <= MAX_MARKER_OFFSET_MS ? { ...point, type } : [];
  });
}
