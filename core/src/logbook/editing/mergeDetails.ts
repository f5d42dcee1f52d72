import type { Flight } from '@chockmark/core/logbook/flight';
import {
  carryOverDetails,
  type LogbookDetails,
  type NightValues,
  NO_MANUAL_NIGHT,
  PILOT_FUNCTIONS,
} from '@chockmark/core/logbook/logbookDetails';
import {
  getFunctionMinutes,
  getNightValues,
  getPilotFullStopCount,
  getPilotLandingCount,
  getPilotTakeOffCount,
} from '@chockmark/core/logbook/logbookDetailsValues';

/** Returns the sum of the known values, or null if neither is known. */
export function sumKnownValues(first: number | null, second: number | null): number | null {
  return first === null ? second : first + (second ?? 0);
}

export function joinDistinctTexts(first: string, second: string, separator: string): string {
  return [...new Set([first, second])].filter(Boolean).join(separator);
}

function mergeFunctionMinutes(first: Flight, second: Flight): LogbookDetails['manualFunctionMinutes'] {
  if (!first.details.manualFunctionMinutes && !second.details.manualFunctionMinutes) return null;
  return Object.fromEntries(
    PILOT_FUNCTIONS.map((name) => [
      name,
      sumKnownValues(getFunctionMinutes(first, name), getFunctionMinutes(second, name)) ?? 0,
    ]),
  );
}

/** Returns the details that the pilot stated for two consecutive entries, without overrides of calculated values. */
export function mergeStatedDetails(first: Flight, second: Flight): LogbookDetails {
  const getOtherPilotCount = (flight: Flight): number => flight.landingCount - getPilotLandingCount(flight);
  return {
    ...carryOverDetails(first.details),
    picName: joinDistinctTexts(first.details.picName, second.details.picName, ', '),
    manualFunctionMinutes: mergeFunctionMinutes(first, second),
    ifrMinutes: sumKnownValues(first.details.ifrMinutes, second.details.ifrMinutes),
    hobbsStart: first.details.hobbsStart ?? second.details.hobbsStart,
    hobbsEnd: second.details.hobbsEnd ?? first.details.hobbsEnd,
    tachStart: first.details.tachStart ?? second.details.tachStart,
    tachEnd: second.details.tachEnd ?? first.details.tachEnd,
    otherPilotLandingCount: getOtherPilotCount(first) + getOtherPilotCount(second),
  };
}

/** Overrides each calculated value of `merged` that differs from the sum of its parts, so that merging changes no total. */
export function preserveSummedValues(merged: Flight, first: Flight, second: Flight): Flight {
  const getOverride = (getValue: (flight: Flight) => number | null): number | null => {
    const sum = sumKnownValues(getValue(first), getValue(second));
    return sum === getValue(merged) ? null : sum;
  };
  const manualNight = { ...NO_MANUAL_NIGHT };
  for (const field of Object.keys(manualNight) as (keyof NightValues)[]) {
    manualNight[field] = getOverride((flight) => getNightValues(flight)[field]);
  }
  return {
    ...merged,
    details: {
      ...merged.details,
      manualTakeOffCount: getOverride(getPilotTakeOffCount),
      manualFullStopCount: getOverride(getPilotFullStopCount),
      manualNight,
    },
  };
}
