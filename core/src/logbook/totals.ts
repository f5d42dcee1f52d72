import { getFieldValue, mapFields } from './fields/fieldValues';
import { TOTAL_FIELD_NAMES, type TotalFieldName } from './fields/logbookFields';
import type { Flight } from './flight';
import { getBlockMinutes, getFlightMinutes, isSimulatorSession } from './flightTimes';
import { getPilotLandingCount } from './logbookDetailsValues';

export type Totals = Record<TotalFieldName, number> & {
  entryCount: number;
  flightMinutes: number;
  blockMinutes: number;
  landingCount: number;
  /** Number of flights that contribute nothing to `flightMinutes`. */
  missingFlightTimeCount: number;
  missingBlockTimeCount: number;
};

const EMPTY_TOTALS: Totals = {
  entryCount: 0,
  flightMinutes: 0,
  blockMinutes: 0,
  landingCount: 0,
  missingFlightTimeCount: 0,
  missingBlockTimeCount: 0,
  ...mapFields(TOTAL_FIELD_NAMES, () => 0),
};

const TOTALS_FIELDS = Object.keys(EMPTY_TOTALS) as (keyof Totals)[];

export function sumTotals(subtotals: Iterable<Totals>): Totals {
  const sum = { ...EMPTY_TOTALS };
  for (const subtotal of subtotals) {
    for (const field of TOTALS_FIELDS) sum[field] += subtotal[field];
  }
  return sum;
}

export function getFlightTotals(flight: Flight): Totals {
  if (isSimulatorSession(flight)) {
    const { simulatorMinutes, approachCount } = flight.details;
    return {
      ...EMPTY_TOTALS,
      entryCount: 1,
      simulatorMinutes: simulatorMinutes ?? 0,
      approachCount: approachCount ?? 0,
    };
  }
  const flightMinutes = getFlightMinutes(flight);
  const blockMinutes = getBlockMinutes(flight);
  return {
    entryCount: 1,
    flightMinutes: flightMinutes ?? 0,
    blockMinutes: blockMinutes ?? 0,
    landingCount: getPilotLandingCount(flight),
    missingFlightTimeCount: Number(flightMinutes === null),
    missingBlockTimeCount: Number(blockMinutes === null),
    ...mapFields(TOTAL_FIELD_NAMES, (name) => getFieldValue(flight, name) ?? 0),
  };
}

/** The total to which each starting total is added. */
export const STARTING_TOTAL_TARGETS = {
  baseFlightMinutes: 'flightMinutes',
  baseBlockMinutes: 'blockMinutes',
  baseLandingCount: 'landingCount',
  basePicMinutes: 'picMinutes',
  baseDualMinutes: 'dualMinutes',
  baseNightMinutes: 'nightMinutes',
  baseIfrMinutes: 'ifrMinutes',
} as const satisfies Record<string, keyof Totals>;

/** The pilot's totals from before the first flight. */
export type StartingTotals = Record<keyof typeof STARTING_TOTAL_TARGETS, number>;

export const STARTING_TOTAL_NAMES = Object.keys(STARTING_TOTAL_TARGETS) as (keyof StartingTotals)[];

export function getStartingTotals(settings: StartingTotals): StartingTotals {
  return mapFields(STARTING_TOTAL_NAMES, (name) => settings[name]);
}

export function addStartingTotals(totals: Totals, starting: StartingTotals): Totals {
  const sum = { ...totals };
  for (const name of STARTING_TOTAL_NAMES) sum[STARTING_TOTAL_TARGETS[name]] += starting[name];
  return sum;
}

export function hasStartingTotals(starting: StartingTotals): boolean {
  return STARTING_TOTAL_NAMES.some((name) => starting[name] > 0);
}

/** Returns `starting` without the `imported` flights that it included, so that the grand totals do not change. */
export function reduceStartingTotals(starting: StartingTotals, imported: Totals): StartingTotals {
  return mapFields(STARTING_TOTAL_NAMES, (name) =>
    Math.max(0, starting[name] - imported[STARTING_TOTAL_TARGETS[name]]),
  );
}
