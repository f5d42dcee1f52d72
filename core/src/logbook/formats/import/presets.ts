import { type CsvColumns, hasColumn } from '@chockmark/core/csv/csvColumns';
import { FIELD_NAMES, getField } from '@chockmark/core/logbook/fields/logbookFields';
import type { LogColumn } from '@chockmark/core/logbook/formats/logColumns';
import type { DateOrder } from '@chockmark/core/time/parseDate';

import type { DurationUnit } from './cellValues';
import type { ColumnTarget, Target } from './targets';

/** What is known about one program's export. Columns that it does not list are matched by their names. */
export interface Preset {
  label: string;
  /** The preset applies if the header has every column of one of these sets. */
  signatures: string[][];
  columns: Record<string, ColumnTarget>;
  /** Columns that repeat or replace others. They are read only where those state nothing, and never added to them. */
  fallbackColumns?: Record<string, Target>;
  /** Matches the columns that state more than their target holds, and so are stored as extra fields too. */
  retainedColumnPattern?: RegExp;
  durationUnit: DurationUnit;
  /** Proposed if the dates do not show their order. */
  dateOrder?: DateOrder;
  /** True if the export encloses comments in a second, literal pair of quotation marks. */
  quotesComments?: boolean;
}

const LOG_COLUMN_TARGETS: Record<LogColumn, Target> = {
  Date: 'date',
  'Tail number': 'tailNumber',
  From: 'departure',
  To: 'arrival',
  'Off block': 'blockOff',
  'Take-off': 'takeOff',
  Landing: 'landing',
  'On block': 'blockOn',
  'Block time': 'blockMinutes',
  'Flight time': 'flightMinutes',
  Landings: 'landingCount',
  'Time zone': 'timeZone',
  'Aircraft type': 'aircraftType',
  Via: 'via',
  'Go-arounds': 'goAroundCount',
  'Distance (nm)': 'distanceNm',
  Remarks: 'remarks',
  'From name': 'departureName',
  'To name': 'arrivalName',
  'Airfield keys': 'airfieldKeys',
  'Aircraft class': 'aircraftClass',
  Tailwheel: 'isTailwheel',
  'Local offset (minutes)': 'utcOffsetMinutes',
};

export const CHOCKMARK_PRESET: Preset = {
  label: 'Chockmark',
  signatures: [['Date', 'Tail number', 'Off block', 'Take-off', 'Block time', 'Flight time']],
  columns: {
    ...LOG_COLUMN_TARGETS,
    ...Object.fromEntries(FIELD_NAMES.map((name) => [getField(name).column, name])),
  },
  durationUnit: 'hours',
};

const PRESETS: readonly Preset[] = [
  CHOCKMARK_PRESET,
  {
    label: 'ForeFlight',
    signatures: [
      ['AircraftID', 'AllLandings'],
      ['AircraftID', 'DayLandingsFullStop'],
      ['AircraftID', 'Landing Full-Stop Day'],
      ['AircraftID', 'TotalTime', 'PilotComments'],
    ],
    columns: {
      AircraftID: 'tailNumber',
      TimeOut: 'blockOff',
      TimeOff: 'takeOff',
      TimeOn: 'landing',
      TimeIn: 'blockOn',
      TotalTime: 'blockMinutes',
      '[Hours]Airborne Time': 'flightMinutes',
      SimulatedFlight: 'simulatorMinutes',
      Distance: 'distanceNm',
      DayTakeoffs: 'dayTakeOffCount',
      NightTakeoffs: 'faaTakeOffCount',
      DayLandingsFullStop: 'dayFullStopCount',
      NightLandingsFullStop: 'faaFullStopCount',
      ...numberColumns('Person', 6, 'personWithRole'),
    },
    fallbackColumns: {
      'Takeoff Day': 'dayTakeOffCount',
      'Takeoff Day Towered': 'dayTakeOffCount',
      'Takeoff Night': 'faaTakeOffCount',
      'Takeoff Night Towered': 'faaTakeOffCount',
      'Landing Full-Stop Day': 'dayFullStopCount',
      'Landing Full-Stop Day Towered': 'dayFullStopCount',
      'Landing Full-Stop Night': 'faaFullStopCount',
      'Landing Full-Stop Night Towered': 'faaFullStopCount',
      'Landing Touch-and-Go Day': 'dayTouchAndGoCount',
      'Landing Touch-and-Go Day Towered': 'dayTouchAndGoCount',
      'Landing Touch-and-Go Night': 'nightTouchAndGoCount',
      'Landing Touch-and-Go Night Towered': 'nightTouchAndGoCount',
    },
    retainedColumnPattern: /towered/i,
    durationUnit: 'hours',
    dateOrder: 'month-first',
    quotesComments: true,
  },
  {
    label: 'MyFlightbook',
    signatures: [
      'FS Day Landings',
      'FS Night Landings',
      'Category/Class',
      'Aircraft ID',
      'Ground Simulator',
    ].map((column) => ['Tail Number', 'Total Flight Time', column]),
    columns: {
      'Tail Number': 'tailNumber',
      'Aircraft ID': 'extra',
      'ICAO Model': 'aircraftType',
      'Category/Class': 'aircraftClass',
      Turbine: 'engineType',
      'Total Flight Time': 'blockMinutes',
      'Flying Time': 'flightMinutes',
      SIC: 'coPilotMinutes',
      'FS Night Landings': 'faaFullStopCount',
      'Takeoffs - Night': 'faaTakeOffCount',
      'Takeoffs (any)': 'manualTakeOffCount',
      'Supervised PIC Time (PICUS)': 'picusMinutes',
      'Pilot Monitoring (Whole Flight)': 'isPilotMonitoring',
      'Pilot Flying Time': 'extra',
      'Passenger Names': 'otherPersonName',
      'Student Name': 'otherPersonName',
      'Safety-Pilot Name': 'otherPersonName',
      'Name of SIC': 'otherPersonName',
    },
    fallbackColumns: {
      Model: 'aircraftType',
      'Co-Pilot Time': 'coPilotMinutes',
      'Total Flight Time (HH:MM)': 'blockMinutes',
      'PIC (HH:MM)': 'picMinutes',
      'CFI Time (HH:MM)': 'instructorMinutes',
      'Day Landings': 'dayFullStopCount',
      'Night Landings': 'faaFullStopCount',
    },
    durationUnit: 'hours',
  },
  {
    label: 'Garmin Pilot',
    signatures: [['Aircraft ID', 'Time Out', 'Total Duration', 'PIC Duration']],
    columns: {
      'Time Out': 'blockOff',
      'Time Off': 'takeOff',
      'Time On': 'landing',
      'Time In': 'blockOn',
      'Total Duration': 'blockMinutes',
      'Flight Duration': 'flightMinutes',
      Departure: 'departure',
      Destination: 'arrival',
      Distance: 'distanceNm',
    },
    durationUnit: 'hours',
    dateOrder: 'month-first',
  },
  {
    label: 'LogTen',
    signatures: [
      ['Aircraft ID', 'PIC/P1 Crew'],
      ['Aircraft ID', 'Total Time', 'Day T/O', 'Day Ldg'],
      ['flight_flightDate'],
    ],
    columns: {
      Out: 'blockOff',
      Off: 'takeOff',
      On: 'landing',
      In: 'blockOn',
      Distance: 'distanceNm',
      aircraft_aircraftID: 'tailNumber',
      aircraft_tailwheel: 'isTailwheel',
      aircraftType_type: 'aircraftType',
      aircraftType_selectedAircraftClass: 'aircraftClass',
      aircraftType_selectedEngineType: 'engineType',
      flight_flightDate: 'date',
      flight_from: 'departure',
      flight_to: 'arrival',
      flight_route: 'route',
      flight_actualDepartureTime: 'blockOff',
      flight_takeoffTime: 'takeOff',
      flight_landingTime: 'landing',
      flight_actualArrivalTime: 'blockOn',
      flight_totalTime: 'blockMinutes',
      flight_duration: 'flightMinutes',
      flight_pic: 'picMinutes',
      flight_sic: 'coPilotMinutes',
      flight_p1us: 'picusMinutes',
      flight_solo: 'soloMinutes',
      flight_dualReceived: 'dualMinutes',
      flight_dualGiven: 'instructorMinutes',
      flight_multiPilot: 'multiPilotMinutes',
      flight_night: 'nightMinutes',
      flight_ifr: 'ifrMinutes',
      flight_crossCountry: 'crossCountryMinutes',
      flight_actualInstrument: 'actualInstrumentMinutes',
      flight_simulatedInstrument: 'simulatedInstrumentMinutes',
      flight_simulator: 'simulatorMinutes',
      flight_dayTakeoffs: 'dayTakeOffCount',
      flight_nightTakeoffs: 'nightTakeOffCount',
      flight_totalLandings: 'landingCount',
      flight_dayLandings: 'dayLandingCount',
      flight_nightLandings: 'nightLandingCount',
      flight_fullStops: 'manualFullStopCount',
      flight_goArounds: 'goAroundCount',
      flight_hobbsStart: 'hobbsStart',
      flight_hobbsStop: 'hobbsEnd',
      flight_tachStart: 'tachStart',
      flight_tachStop: 'tachEnd',
      flight_distance: 'distanceNm',
      flight_selectedCrewPIC: 'picName',
      flight_selectedCrewInstructor: 'instructorName',
      flight_selectedCrewSIC: 'otherPersonName',
      flight_selectedCrewStudent: 'otherPersonName',
      flight_remarks: 'remarks',
      'PIC/P1 Crew': 'picName',
      'SIC/P2 Crew': 'otherPersonName',
      Student: 'otherPersonName',
      ...numberColumns('flight_selectedApproach', 10, 'approachCount'),
    },
    durationUnit: 'hours',
  },
  {
    label: 'SkyDemon',
    signatures: [
      [
        'Departure Time',
        'Departure Place',
        'Aircraft Reg',
        'PIC Time',
        'Dual Time',
        'Instructor Time',
        'Day Landings',
        'Comments',
      ],
    ],
    columns: { 'Departure Time': 'blockOff', 'Arrival Time': 'blockOn' },
    durationUnit: 'minutes',
    dateOrder: 'day-first',
  },
  {
    label: 'Vereinsflieger',
    signatures: [['Datum', 'Lfz.', 'Start', 'Landung', 'Startort', 'Landeort']],
    columns: {
      Start: 'takeOff',
      Landung: 'landing',
      Flugzeit: 'flightMinutes',
      Landungen: 'landingCount',
      'Begleiter/FI': 'otherPersonName',
    },
    fallbackColumns: { Pilot: 'picName', Zeit: 'flightMinutes' },
    durationUnit: 'minutes',
    dateOrder: 'day-first',
  },
  {
    label: 'capzlog',
    signatures: [['Off Block', 'Block', 'Airborne', 'Pilot Function', 'Copi']],
    columns: { Block: 'blockMinutes', Airborne: 'flightMinutes', Takeoff: 'takeOff', Landing: 'landing' },
    durationUnit: 'hours',
    dateOrder: 'month-first',
  },
  {
    label: 'FLYLOG',
    signatures: [['DEPARTURE_AIRPORT', 'DURATION_BLOCK', 'LDGS_DAY']],
    columns: {
      APPROACH_NR: 'approachCount',
      APPROACH_TYPE: 'extra',
      NAME_COPILOT: 'otherPersonName',
      NAME_STUDENT: 'otherPersonName',
    },
    durationUnit: 'hours',
    dateOrder: 'day-first',
  },
  {
    label: 'web-logbook',
    signatures: [['Departure Place', 'Time Total', 'Time MCC']],
    columns: { 'Departure Time': 'blockOff', 'Arrival Time': 'blockOn' },
    durationUnit: 'hours',
    dateOrder: 'day-first',
  },
];

function numberColumns(prefix: string, columnCount: number, target: Target): Record<string, Target> {
  return Object.fromEntries(
    Array.from({ length: columnCount }, (_, index) => [`${prefix}${index + 1}`, target]),
  );
}

/** `title` is the file's first cell, with which ForeFlight marks its files whatever columns they have. */
export function findPreset(columns: CsvColumns, title = ''): Preset | null {
  const isMatch = ({ label, signatures }: Preset): boolean =>
    title.startsWith(`${label} Logbook Import`) ||
    signatures.some((signature) => signature.every((name) => hasColumn(columns, name)));
  return PRESETS.find(isMatch) ?? null;
}
