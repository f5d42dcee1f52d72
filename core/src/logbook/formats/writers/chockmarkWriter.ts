import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import type { LogColumn } from '@chockmark/core/logbook/formats/logColumns';
import { PILOT_FUNCTION_LABELS } from '@chockmark/core/logbook/logbookDetails';
import {
  getFunctionMinutes,
  getPilotFullStopCount,
  getPilotLandingCount,
  getPilotTakeOffCount,
} from '@chockmark/core/logbook/logbookDetailsValues';
import { AIRCRAFT_CLASS_LABELS } from '@chockmark/core/logbook/recency/recencyText';
import type { DurationFormat } from '@chockmark/core/time/duration';

import {
  type Columns,
  formatDistanceNm,
  formatOptionalClockTime,
  formatOptionalDuration,
  getArrivalText,
  getDepartureText,
} from './columns';

export function createChockmarkColumns(format: DurationFormat): Record<LogColumn, Columns[string]> {
  return {
    Date: (flight) => flight.date,
    'Tail number': (flight) => flight.tailNumber,
    From: getDepartureText,
    To: getArrivalText,
    'Off block': (flight) => formatOptionalClockTime(flight.blockOff),
    'Take-off': (flight) => formatOptionalClockTime(flight.takeOff),
    Landing: (flight) => formatOptionalClockTime(flight.landing),
    'On block': (flight) => formatOptionalClockTime(flight.blockOn),
    'Block time': (flight) => formatOptionalDuration(getBlockMinutes(flight), format),
    'Flight time': (flight) => formatOptionalDuration(getFlightMinutes(flight), format),
    Landings: (flight) => flight.landingCount,
    'Time zone': () => 'UTC',
    'Aircraft type': (flight) => flight.aircraftType,
    Via: (flight) => flight.viaIdents.join(' '),
    'Go-arounds': (flight) => flight.goAroundCount,
    'Distance (nm)': formatDistanceNm,
    Remarks: (flight) => flight.remarks,
    Function: ({ details }) => details.pilotFunction && PILOT_FUNCTION_LABELS[details.pilotFunction],
    'PIC name': ({ details }) => details.picName,
    'PIC time': (flight) => formatOptionalDuration(getFunctionMinutes(flight, 'pic'), format),
    'Dual time': (flight) => formatOptionalDuration(getFunctionMinutes(flight, 'dual'), format),
    'Instructor time': (flight) => formatOptionalDuration(getFunctionMinutes(flight, 'instructor'), format),
    'Co-pilot time': (flight) => formatOptionalDuration(getFunctionMinutes(flight, 'co-pilot'), format),
    'IFR time': ({ details }) => formatOptionalDuration(details.ifrMinutes, format),
    'Night time': (_, night) => formatOptionalDuration(night.minutes, format),
    'Landings by other pilot': (flight) => flight.landingCount - getPilotLandingCount(flight),
    'Take-offs': getPilotTakeOffCount,
    'Full stops': getPilotFullStopCount,
    'Night take-offs': (_, night) => night.takeOffCount,
    'Night landings': (_, night) => night.landingCount,
    'Night full stops': (_, night) => night.fullStopCount,
    'FAA night take-offs': (_, night) => night.faaTakeOffCount,
    'FAA night full stops': (_, night) => night.faaFullStopCount,
    'Hobbs start': ({ details }) => details.hobbsStart,
    'Hobbs end': ({ details }) => details.hobbsEnd,
    'Tach start': ({ details }) => details.tachStart,
    'Tach end': ({ details }) => details.tachEnd,
    'From name': (flight) => flight.depName,
    'To name': (flight) => flight.arrName,
    'Aircraft class': ({ aircraftClass }) => aircraftClass && AIRCRAFT_CLASS_LABELS[aircraftClass],
    Tailwheel: (flight) => (flight.tailwheel ? 'Yes' : 'No'),
    'Local offset (minutes)': (flight) => flight.utcOffsetMinutes,
  };
}
