import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes } from '@chockmark/core/logbook/flightTimes';
import {
  type LogbookDetails,
  PILOT_FUNCTIONS,
  setPilotFunction,
} from '@chockmark/core/logbook/logbookDetails';
import { getPilotLandingCount, getPilotTakeOffCount } from '@chockmark/core/logbook/logbookDetailsValues';

import type { DetailsField } from './flightForm';
import type { FormReader } from './formReader';

export function readDetails(reader: FormReader, storedDetails: LogbookDetails): LogbookDetails {
  return {
    ...setPilotFunction(storedDetails, reader.readChoice('pilotFunction', PILOT_FUNCTIONS)),
    picName: reader.readText('picName'),
    ifrMinutes: reader.readDuration('ifrMinutes'),
    hobbsStart: reader.readMeter('hobbsStart'),
    hobbsEnd: reader.readMeter('hobbsEnd'),
    tachStart: reader.readMeter('tachStart'),
    tachEnd: reader.readMeter('tachEnd'),
    otherPilotLandingCount: reader.readCount('otherPilotLandingCount') ?? 0,
    manualTakeOffCount: reader.readCount('manualTakeOffCount'),
    manualFullStopCount: reader.readCount('manualFullStopCount'),
    manualNight: {
      minutes: reader.readDuration('nightMinutes'),
      takeOffCount: reader.readCount('nightTakeOffCount'),
      landingCount: reader.readCount('nightLandingCount'),
      fullStopCount: reader.readCount('nightFullStopCount'),
      faaTakeOffCount: reader.readCount('faaTakeOffCount'),
      faaFullStopCount: reader.readCount('faaFullStopCount'),
    },
  };
}

/** Rejects each detail of `flight` that exceeds the value of which it is a part. */
export function validateDetails(reader: FormReader, flight: Flight): void {
  const { details } = flight;
  const night = details.manualNight;
  const rejectAbove = (
    limit: number | null,
    message: string,
    values: Partial<Record<DetailsField, number | null>>,
  ): void => {
    for (const [field, value] of Object.entries(values)) {
      if (value !== null && limit !== null && value > limit)
        reader.rejectField(field as DetailsField, message);
    }
  };
  rejectAbove(getBlockMinutes(flight), 'That is longer than the block time.', {
    ifrMinutes: details.ifrMinutes,
    nightMinutes: night.minutes,
  });
  rejectAbove(flight.landingCount, 'That is more than the landings of this entry.', {
    otherPilotLandingCount: details.otherPilotLandingCount,
  });
  rejectAbove(getPilotLandingCount(flight), 'That is more than your own landings.', {
    manualFullStopCount: details.manualFullStopCount,
    nightLandingCount: night.landingCount,
    nightFullStopCount: night.fullStopCount,
    faaFullStopCount: night.faaFullStopCount,
  });
  rejectAbove(getPilotTakeOffCount(flight), 'That is more than your own take-offs.', {
    nightTakeOffCount: night.takeOffCount,
    faaTakeOffCount: night.faaTakeOffCount,
  });
  rejectAbove(details.hobbsEnd, 'The end reading is below the start reading.', {
    hobbsEnd: details.hobbsStart,
  });
  rejectAbove(details.tachEnd, 'The end reading is below the start reading.', { tachEnd: details.tachStart });
}
