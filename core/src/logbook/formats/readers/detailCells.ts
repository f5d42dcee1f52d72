import { getBlockMinutes } from '@chockmark/core/logbook/flightTimes';
import {
  type LogbookDetails,
  type NightValues,
  NO_MANUAL_NIGHT,
  PILOT_FUNCTIONS,
  type PilotFunction,
} from '@chockmark/core/logbook/logbookDetails';
import { isLoggedAs } from '@chockmark/core/logbook/logbookDetailsValues';

import type { FlightTimes } from './clockTimeCells';
import type { RowReader } from './rowReader';

/** Of equal durations, PIC comes last: FAA pilots log it in addition to dual or instructor time. */
const FUNCTIONS_BY_PRIORITY = ['instructor', 'dual', 'co-pilot', 'pic'] as const;

/**
 * Takes the longest of `minutesByFunction` as the flight's function, unless `statedFunction` names it.
 * Only durations that do not follow from that function and the block time are stored.
 */
export function createFunctionDetails(
  minutesByFunction: Partial<Record<PilotFunction, number | null>>,
  times: FlightTimes,
  statedFunction: PilotFunction | null = null,
): Pick<LogbookDetails, 'pilotFunction' | 'manualFunctionMinutes'> {
  const maxMinutes = Math.max(1, ...PILOT_FUNCTIONS.map((name) => minutesByFunction[name] ?? 0));
  const pilotFunction =
    statedFunction ?? FUNCTIONS_BY_PRIORITY.find((name) => minutesByFunction[name] === maxMinutes) ?? null;
  const blockMinutes = getBlockMinutes(times);
  let manualFunctionMinutes: LogbookDetails['manualFunctionMinutes'] = null;
  for (const name of PILOT_FUNCTIONS) {
    const derivedMinutes = isLoggedAs(pilotFunction, name) ? blockMinutes : 0;
    const minutes = minutesByFunction[name] ?? (statedFunction ? derivedMinutes : 0);
    if (minutes !== null && minutes !== derivedMinutes) (manualFunctionMinutes ??= {})[name] = minutes;
  }
  return { pilotFunction, manualFunctionMinutes };
}

/** All three formats use these column names. A reading of 0 means that none was recorded. */
export function readMeters(
  row: RowReader,
): Pick<LogbookDetails, 'hobbsStart' | 'hobbsEnd' | 'tachStart' | 'tachEnd'> {
  return {
    hobbsStart: row.getDecimal('Hobbs start') || null,
    hobbsEnd: row.getDecimal('Hobbs end') || null,
    tachStart: row.getDecimal('Tach start') || null,
    tachEnd: row.getDecimal('Tach end') || null,
  };
}

/**
 * Returns the night values of a ForeFlight or MyFlightbook row, whose night counts are the FAA ones.
 * An empty cell there means that none was logged. It is not recomputed, because the pilot may have typed local times.
 */
export function createFaaNight(
  row: RowReader,
  faaTakeOffCount: number,
  faaFullStopCount: number,
): NightValues {
  const minutes = row.getMinutes('Night');
  if (minutes || faaTakeOffCount || faaFullStopCount)
    return { ...NO_MANUAL_NIGHT, minutes, faaTakeOffCount, faaFullStopCount };
  return { ...NO_MANUAL_NIGHT, minutes: row.hasColumn('Night') ? 0 : null };
}
