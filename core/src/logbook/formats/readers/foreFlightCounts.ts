import type { RowReader } from './rowReader';

export interface ForeFlightCounts {
  /** Null if the row logs no take-off, which many pilots omit. */
  takeOffCount: number | null;
  nightTakeOffCount: number;
  landingCount: number;
  fullStopCount: number;
  nightFullStopCount: number;
  nightTouchAndGoCount: number;
}

/** The current set of names has a separate column for towered airfields. */
function readCurrentCount(row: RowReader, column: string): number {
  return (row.getCount(column) ?? 0) + (row.getCount(`${column} Towered`) ?? 0);
}

/** A row can state the same events under an older and a current set of names, so the two are never added. */
export function readForeFlightCounts(row: RowReader): ForeFlightCounts {
  const dayTakeOffCount = row.getCount('DayTakeoffs') || readCurrentCount(row, 'Takeoff Day');
  const nightTakeOffCount = row.getCount('NightTakeoffs') || readCurrentCount(row, 'Takeoff Night');
  const dayFullStopCount =
    row.getCount('DayLandingsFullStop') || readCurrentCount(row, 'Landing Full-Stop Day');
  const nightFullStopCount =
    row.getCount('NightLandingsFullStop') || readCurrentCount(row, 'Landing Full-Stop Night');
  const nightTouchAndGoCount = readCurrentCount(row, 'Landing Touch-and-Go Night');
  const touchAndGoCount = readCurrentCount(row, 'Landing Touch-and-Go Day') + nightTouchAndGoCount;
  const fullStopCount = dayFullStopCount + nightFullStopCount;
  return {
    takeOffCount: dayTakeOffCount + nightTakeOffCount || null,
    nightTakeOffCount,
    landingCount: row.getCount('AllLandings') || fullStopCount + touchAndGoCount,
    fullStopCount,
    nightFullStopCount,
    nightTouchAndGoCount,
  };
}
