import type { Flight } from '@chockmark/core/logbook/flight';
import { type LogbookDetails, NO_MANUAL_NIGHT } from '@chockmark/core/logbook/logbookDetails';
import {
  getNightValues,
  getPilotFullStopCount,
  getPilotTakeOffCount,
} from '@chockmark/core/logbook/logbookDetailsValues';

const RESETS: readonly Partial<LogbookDetails>[] = [
  { manualNight: NO_MANUAL_NIGHT },
  { manualTakeOffCount: null },
  { manualFullStopCount: null },
];

function serializeEffectiveValues(flight: Flight): string {
  return [
    getPilotTakeOffCount(flight),
    getPilotFullStopCount(flight),
    ...Object.values(getNightValues(flight)),
  ].join();
}

/** Clears imported values that the entry yields by itself, so that they follow later edits of times and landings. */
export function removeRedundantOverrides(flight: Flight): Flight {
  const expectedValues = serializeEffectiveValues(flight);
  return RESETS.reduce((current, reset) => {
    const candidate = { ...current, details: { ...current.details, ...reset } };
    return serializeEffectiveValues(candidate) === expectedValues ? candidate : current;
  }, flight);
}
