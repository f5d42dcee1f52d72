import type { DetailsField } from '@chockmark/core/logbook/editing/flightForm';
import type { Flight } from '@chockmark/core/logbook/flight';
import { PILOT_FUNCTION_LABELS } from '@chockmark/core/logbook/logbookDetails';
import {
  getDayValues,
  getFunctionMinutes,
  getNightValues,
  getPilotFullStopCount,
  getPilotTakeOffCount,
} from '@chockmark/core/logbook/logbookDetailsValues';
import { formatCount, MISSING_VALUE } from '@chockmark/core/text/formatValues';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

import { formatKnownDuration } from './flightText';

/** A field of the logbook details. Its `placeholder` is the value that applies while it is empty. */
export interface DetailRow {
  field: DetailsField;
  kind: 'count' | 'duration' | 'meter';
  label: string;
  placeholder?: string;
  /** True if only FAA recency depends on the value. */
  isFaaOnly?: boolean;
}

export const METER_ROWS: readonly DetailRow[] = [
  { field: 'hobbsStart', kind: 'meter', label: 'Hobbs start' },
  { field: 'hobbsEnd', kind: 'meter', label: 'Hobbs end' },
  { field: 'tachStart', kind: 'meter', label: 'Tach start' },
  { field: 'tachEnd', kind: 'meter', label: 'Tach end' },
];

function createCountRow(field: DetailsField, label: string, count: number | null): DetailRow {
  return { field, kind: 'count', label, placeholder: String(count ?? MISSING_VALUE) };
}

function createFaaCountRow(...rowArguments: Parameters<typeof createCountRow>): DetailRow {
  return { ...createCountRow(...rowArguments), isFaaOnly: true };
}

export function getCountRows(flight: Flight): DetailRow[] {
  return [
    createCountRow('otherPilotLandingCount', 'Landings by other pilot', 0),
    createCountRow('manualTakeOffCount', 'Your take-offs', getPilotTakeOffCount(flight)),
    createFaaCountRow('manualFullStopCount', 'Your full stops', getPilotFullStopCount(flight)),
  ];
}

export function getNightRows(flight: Flight, durationFormat: DurationFormat): DetailRow[] {
  const night = getNightValues(flight);
  return [
    {
      field: 'nightMinutes',
      kind: 'duration',
      label: 'Night time',
      placeholder: formatKnownDuration(night.minutes, durationFormat),
    },
    createCountRow('nightTakeOffCount', 'Night take-offs', night.takeOffCount),
    createCountRow('nightLandingCount', 'Night landings', night.landingCount),
    createFaaCountRow('nightFullStopCount', 'Night full stops', night.fullStopCount),
  ];
}

export function getFaaNightRows(flight: Flight): DetailRow[] {
  const night = getNightValues(flight);
  return [
    createFaaCountRow('faaTakeOffCount', 'FAA night take-offs', night.faaTakeOffCount),
    createFaaCountRow('faaFullStopCount', 'FAA night full stops', night.faaFullStopCount),
  ];
}

export function describeNight(flight: Flight): string {
  const { takeOffCount, landingCount } = getDayValues(flight);
  if (takeOffCount === null || landingCount === null)
    return 'Night is calculated once the entry has clock times and both airfields.';
  return `By day: ${formatCount(takeOffCount, 'take-off')}, ${formatCount(landingCount, 'landing')}. Grey values are calculated; type over one to change it.`;
}

/** Returns `PIC 1:10 · night 0:48`, or what the section holds if it has no such times. */
export function describeDetails(flight: Flight, durationFormat: DurationFormat): string {
  const { pilotFunction, ifrMinutes } = flight.details;
  const nightMinutes = getNightValues(flight).minutes;
  const texts = [
    pilotFunction &&
      `${PILOT_FUNCTION_LABELS[pilotFunction]} ${formatKnownDuration(getFunctionMinutes(flight, pilotFunction), durationFormat)}`,
    nightMinutes && `night ${formatKnownDuration(nightMinutes, durationFormat)}`,
    ifrMinutes && `IFR ${formatDuration(ifrMinutes, durationFormat)}`,
  ];
  return texts.filter(Boolean).join(' · ') || 'Function, night, IFR, Hobbs and tach';
}
