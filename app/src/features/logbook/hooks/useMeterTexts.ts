import { applyFlightForm } from '@chockmark/core/logbook/editing/applyFlightForm';
import {
  findAircraftByTailNumber,
  type FlightForm,
  type FlightFormContext,
} from '@chockmark/core/logbook/editing/flightForm';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import {
  formatMeterHours,
  getMeterHours,
  parseMeterReadings,
} from '@chockmark/core/logbook/meters/meterIntervals';
import { formatDuration } from '@chockmark/core/time/duration';
import { MINUTES_PER_HOUR } from '@chockmark/core/time/units';

import { findPreviousMeterEnd } from '@/features/logbook/services/meters';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';

interface MeterInputs {
  base: Flight;
  form: FlightForm;
  typedTexts: Partial<FlightForm>;
  context: FlightFormContext;
}

/**
 * Returns the texts that follow from a typed reading of the aircraft's meter: an empty start is the previous
 * flight's end, and the difference is the block time if the aircraft logs it as the total.
 */
export function useMeterTexts({ base, form, typedTexts, context }: MeterInputs): Partial<FlightForm> {
  const aircraft = findAircraftByTailNumber(context.aircraftList, form.tailNumber);
  const meter = aircraft && aircraft.meter !== 'none' ? aircraft.meter : null;
  const flight = meter ? applyFlightForm(base, form, context).flight : base;
  const previousEnd = useFlightQuery(
    ['previousMeterEnd', meter, flight.tailNumber, flight.date, getStartTime(flight)],
    async (reader) => meter && findPreviousMeterEnd(reader, flight, meter),
  );
  if (!meter) return {};
  const [startField, endField] = [`${meter}Start`, `${meter}End`] as const;
  if (!(startField in typedTexts || endField in typedTexts)) return {};

  const startTexts = base.details[startField] === null ? { [startField]: formatMeterHours(previousEnd) } : {};
  const start = { ...form, ...startTexts, ...typedTexts }[startField];
  const hours = getMeterHours(parseMeterReadings({ start, end: form[endField] }));
  if (hours === null || !aircraft?.isMeterLoggedTotal) return startTexts;
  return {
    ...startTexts,
    manualBlockMinutes: formatDuration(Math.round(hours * MINUTES_PER_HOUR), context.durationFormat),
  };
}
