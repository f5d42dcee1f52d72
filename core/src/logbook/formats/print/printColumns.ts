import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes } from '@chockmark/core/logbook/flightTimes';
import {
  formatOptionalClockTime,
  getArrivalText,
  getDepartureText,
} from '@chockmark/core/logbook/formats/writers/columns';
import type { PilotFunction } from '@chockmark/core/logbook/logbookDetails';
import {
  getFunctionMinutes,
  getNightValues,
  getPilotLandingCount,
  isLoggedAs,
} from '@chockmark/core/logbook/logbookDetailsValues';
import type { StartingTotals } from '@chockmark/core/logbook/totals';
import { getDateAt } from '@chockmark/core/time/calendarDate';

interface ColumnLayout {
  title: string;
  widthMm: number;
}

export interface TextColumn extends ColumnLayout {
  kind: 'text';
  getText: (flight: Flight) => string;
}

export interface SummedColumn extends ColumnLayout {
  kind: 'duration' | 'count';
  getValue: (flight: Flight) => number | null;
  startingField?: keyof StartingTotals;
}

export type PrintColumn = TextColumn | SummedColumn;

export interface ColumnGroup {
  title: string;
  columns: PrintColumn[];
}

const DURATION_WIDTH_MM = 11;

function createTextColumn(
  title: string,
  widthMm: number,
  getText: TextColumn['getText'] = () => '',
): TextColumn {
  return { kind: 'text', title, widthMm, getText };
}

function createDurationColumn(title: string, getValue: SummedColumn['getValue']): SummedColumn {
  return { kind: 'duration', title, widthMm: DURATION_WIDTH_MM, getValue };
}

function createFunctionColumn(title: string, pilotFunction: PilotFunction): SummedColumn {
  return createDurationColumn(title, (flight) => getFunctionMinutes(flight, pilotFunction));
}

type Operation = 'single-engine' | 'multi-engine' | 'multi-pilot';

/** Co-pilot time exists only in multi-pilot operations. */
function getOperation({ aircraftClass, details }: Flight): Operation | null {
  if (details.pilotFunction === 'co-pilot') return 'multi-pilot';
  return aircraftClass && AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].printColumn;
}

function createOperationColumn(title: string, operation: Operation): SummedColumn {
  return createDurationColumn(title, (flight) =>
    getOperation(flight) === operation ? getBlockMinutes(flight) : null,
  );
}

function formatLogbookDate({ date }: Flight): string {
  return date.slice(2).split('-').reverse().join('/');
}

function formatArrivalTime({ blockOff, blockOn }: Flight): string {
  const isNextDay = blockOff !== null && blockOn !== null && getDateAt(blockOn) > getDateAt(blockOff);
  return formatOptionalClockTime(blockOn) + (isNextDay ? ' +1' : '');
}

function getPicName({ details }: Flight): string {
  return details.picName || (isLoggedAs(details.pilotFunction, 'pic') ? 'SELF' : '');
}

function formatRemarks({ viaIdents, remarks }: Flight): string {
  return viaIdents.length > 0 ? `Via ${viaIdents.join(', ')}. ${remarks}`.trim() : remarks;
}

/** Includes landings whose time of day is unknown, so that day and night add up to all landings. */
export const DAY_LANDINGS_COLUMN: SummedColumn = {
  kind: 'count',
  title: 'Day',
  widthMm: 8.5,
  getValue: (flight) => getPilotLandingCount(flight) - (getNightValues(flight).landingCount ?? 0),
  startingField: 'baseLandingCount',
};

export const REMARKS_COLUMN = createTextColumn('', 36, formatRemarks);

/** The columns of AMC1 FCL.050. Their widths add up to the printable width of A4 landscape. */
export const COLUMN_GROUPS: readonly ColumnGroup[] = [
  { title: 'Date', columns: [createTextColumn('dd/mm/yy', 12, formatLogbookDate)] },
  {
    title: 'Departure',
    columns: [
      createTextColumn('Place', 13, getDepartureText),
      createTextColumn('Time UTC', 8, (flight) => formatOptionalClockTime(flight.blockOff)),
    ],
  },
  {
    title: 'Arrival',
    columns: [
      createTextColumn('Place', 13, getArrivalText),
      createTextColumn('Time UTC', 8, formatArrivalTime),
    ],
  },
  {
    title: 'Aircraft',
    columns: [
      createTextColumn('Make, model, variant', 15, (flight) => flight.aircraftType),
      createTextColumn('Registration', 13.5, (flight) => flight.tailNumber),
    ],
  },
  {
    title: 'Single-pilot time',
    columns: [createOperationColumn('SE', 'single-engine'), createOperationColumn('ME', 'multi-engine')],
  },
  { title: 'Multi-pilot time', columns: [createOperationColumn('', 'multi-pilot')] },
  {
    title: 'Total time of flight',
    columns: [{ ...createDurationColumn('', getBlockMinutes), startingField: 'baseBlockMinutes' }],
  },
  { title: 'Name(s) PIC', columns: [createTextColumn('', 16, getPicName)] },
  {
    title: 'Landings',
    columns: [
      DAY_LANDINGS_COLUMN,
      {
        kind: 'count',
        title: 'Night',
        widthMm: 7.5,
        getValue: (flight) => getNightValues(flight).landingCount,
      },
    ],
  },
  {
    title: 'Operational condition time',
    columns: [
      createDurationColumn('Night', (flight) => getNightValues(flight).minutes),
      createDurationColumn('IFR', (flight) => flight.details.ifrMinutes),
    ],
  },
  {
    title: 'Pilot function time',
    columns: [
      createFunctionColumn('PIC', 'pic'),
      createFunctionColumn('Co-pilot', 'co-pilot'),
      createFunctionColumn('Dual', 'dual'),
      createFunctionColumn('Instructor', 'instructor'),
    ],
  },
  // The app logs no simulator sessions; the empty columns complete the form.
  { title: 'FSTD session', columns: ['Date', 'Type', 'Time'].map((title) => createTextColumn(title, 6.5)) },
  { title: 'Remarks and endorsements', columns: [REMARKS_COLUMN] },
];

export const PRINT_COLUMNS = COLUMN_GROUPS.flatMap((group) => group.columns);
