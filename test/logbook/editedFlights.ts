import { applyFlightForm, type FlightFormResult } from '@chockmark/core/logbook/editing/applyFlightForm';
import {
  createFlightForm,
  type FlightFormContext,
  type FlightForm,
} from '@chockmark/core/logbook/editing/flightForm';
import { getEventCounts } from '@chockmark/core/logbook/editing/runwayEvents';
import type { FlightWithTrack } from '@chockmark/core/logbook/editing/splitFlight';
import type { Flight, RunwayEventType } from '@chockmark/core/logbook/flight';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import fc from 'fast-check';

import { AIRFIELD_POSITIONS, createTestFlight, type TestFlightFields } from './testFlights';

const EVENT_INTERVAL_MINUTES = 6;

/** Applies `texts` as if the pilot had typed them into the editor of `flight`, by default in UTC. */
export function editFlight(
  flight: Flight,
  texts: Partial<FlightForm>,
  overrides: Partial<FlightFormContext> = {},
): FlightFormResult {
  const context: FlightFormContext = {
    timeReference: 'utc',
    durationFormat: 'hoursMinutes',
    aircraftList: [],
    getUtcOffsetMinutes: () => 0,
    ...overrides,
  };
  return applyFlightForm(flight, { ...createFlightForm(flight, context), ...texts }, context);
}

/**
 * Returns a local flight at EDMA with one track point per minute. Block-off, the take-off,
 * each of `intermediateTypes`, the last full stop and block-on are six minutes apart.
 */
export function createRecordedFlight(
  blockOff: string | number,
  intermediateTypes: readonly RunwayEventType[] = [],
  fields: TestFlightFields = {},
): FlightWithTrack {
  const blockOffMs = new Date(blockOff).getTime();
  const getInstant = (stepCount: number): string =>
    new Date(blockOffMs + stepCount * EVENT_INTERVAL_MINUTES * MS_PER_MINUTE).toISOString();
  const types: RunwayEventType[] = ['take-off', ...intermediateTypes, 'full-stop'];
  const events = types.map((type, index) => ({
    type,
    time: getInstant(index + 1),
    ident: 'EDMA',
    needsReview: false,
  }));
  const { lat, lon } = AIRFIELD_POSITIONS.EDMA;
  const trackPoints = Array.from(
    { length: (events.length + 1) * EVENT_INTERVAL_MINUTES + 1 },
    (_, minute) => ({
      timestamp: blockOffMs + minute * MS_PER_MINUTE,
      lat,
      lon: minute % 2 === 0 ? lon : 10.94,
      altitudeM: 462,
    }),
  );
  const flight = createTestFlight({
    id: getInstant(0),
    date: getDateAt(blockOffMs),
    depIdent: 'EDMA',
    arrIdent: 'EDMA',
    depPosition: AIRFIELD_POSITIONS.EDMA,
    arrPosition: AIRFIELD_POSITIONS.EDMA,
    blockOff: getInstant(0),
    takeOff: getInstant(1),
    landing: getInstant(events.length),
    blockOn: getInstant(events.length + 1),
    events,
    ...getEventCounts(events),
    ...fields,
  });
  return { flight: applyNightCalculation(flight, trackPoints), trackPoints };
}

/** Any sequence of touch-and-goes, go-arounds and taxi-backs. */
export const intermediateTypesArbitrary = fc
  .array(fc.constantFrom<RunwayEventType[]>(['touch-and-go'], ['go-around'], ['full-stop', 'take-off']), {
    maxLength: 8,
  })
  .map((groups) => groups.flat());

/** Any millisecond of 2026. */
const timeMsArbitrary = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2027, 0, 1) });

export const recordedFlightArbitrary = fc
  .tuple(fc.noBias(timeMsArbitrary), intermediateTypesArbitrary)
  .map(([blockOffMs, types]) => createRecordedFlight(blockOffMs, types));
