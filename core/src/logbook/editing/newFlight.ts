import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { createAircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';
import { createFlight, type Flight } from '@chockmark/core/logbook/flight';

import { getNoonMs, type TimeZoneContext } from './typedTimes';

interface NewFlightOptions extends Pick<TimeZoneContext, 'getUtcOffsetMinutes'> {
  id: string;
  date: string;
  nowMs?: number;
  aircraft: Aircraft | undefined;
}

/** Returns the flight that the editor starts from: one landing, no times, and the device's time zone. */
export function createNewFlight({
  id,
  date,
  nowMs,
  aircraft,
  getUtcOffsetMinutes,
}: NewFlightOptions): Flight {
  return createFlight({
    id,
    date,
    tailNumber: '',
    ...(aircraft && createAircraftSnapshot(aircraft)),
    utcOffsetMinutes: getUtcOffsetMinutes(getNoonMs(date)),
    // Without clock times, it then follows the flights of its date that were added before it.
    sequenceNumber: nowMs,
    landingCount: 1,
    editedByHand: true,
  });
}
