import type { FieldKind } from '@chockmark/core/logbook/fields/fieldDefinition';
import { mapFields } from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES, getField } from '@chockmark/core/logbook/fields/logbookFields';

export type CellKind =
  | FieldKind
  | 'date'
  | 'clockTime'
  | 'utcOffset'
  | 'flag'
  | 'approaches'
  | 'aircraftClass'
  /** Unlike `text`, it may be a number. */
  | 'any';

interface TargetDefinition {
  label: string;
  kind: CellKind;
}

const FLIGHT_TARGETS = {
  date: { label: 'Date', kind: 'date' },
  tailNumber: { label: 'Tail number', kind: 'any' },
  aircraftType: { label: 'Aircraft type', kind: 'any' },
  departure: { label: 'From', kind: 'text' },
  arrival: { label: 'To', kind: 'text' },
  route: { label: 'Route', kind: 'text' },
  blockOff: { label: 'Off block', kind: 'clockTime' },
  takeOff: { label: 'Take-off', kind: 'clockTime' },
  landing: { label: 'Landing', kind: 'clockTime' },
  blockOn: { label: 'On block', kind: 'clockTime' },
  blockMinutes: { label: 'Block time (total)', kind: 'duration' },
  flightMinutes: { label: 'Flight time (airborne)', kind: 'duration' },
  landingCount: { label: 'Landings', kind: 'count' },
  dayLandingCount: { label: 'Day landings', kind: 'count' },
  remarks: { label: 'Remarks', kind: 'any' },
} satisfies Record<string, TargetDefinition>;

const SECONDARY_TARGETS = {
  dayTakeOffCount: { label: 'Day take-offs', kind: 'count' },
  dayFullStopCount: { label: 'Day full stops', kind: 'count' },
  dayTouchAndGoCount: { label: 'Day touch-and-goes', kind: 'count' },
  nightTouchAndGoCount: { label: 'Night touch-and-goes', kind: 'count' },
  goAroundCount: { label: 'Go-arounds', kind: 'count' },
  isPilotFlying: { label: 'Pilot flying', kind: 'flag' },
  isPilotMonitoring: { label: 'Pilot monitoring', kind: 'flag' },
  dayMinutes: { label: 'Day time', kind: 'duration' },
  dayPicMinutes: { label: 'Day PIC time', kind: 'duration' },
  nightPicMinutes: { label: 'Night PIC time', kind: 'duration' },
  dayDualMinutes: { label: 'Day dual time', kind: 'duration' },
  nightDualMinutes: { label: 'Night dual time', kind: 'duration' },
  singleEngineMinutes: { label: 'Single-engine time', kind: 'duration' },
  multiEngineMinutes: { label: 'Multi-engine time', kind: 'duration' },
  engineStart: { label: 'Engine start', kind: 'clockTime' },
  engineStop: { label: 'Engine stop', kind: 'clockTime' },
  instructorName: { label: 'Instructor’s name', kind: 'text' },
  personWithRole: { label: 'Person (name;role)', kind: 'text' },
  distanceNm: { label: 'Distance (nm)', kind: 'meter' },
  via: { label: 'Via', kind: 'text' },
  departureName: { label: 'From name', kind: 'text' },
  arrivalName: { label: 'To name', kind: 'text' },
  airfieldKeys: { label: 'Airfield keys', kind: 'text' },
  aircraftClass: { label: 'Aircraft class', kind: 'aircraftClass' },
  engineType: { label: 'Engine type', kind: 'any' },
  isTailwheel: { label: 'Tailwheel', kind: 'flag' },
  isComplex: { label: 'Complex aircraft', kind: 'flag' },
  isSimulator: { label: 'Simulator (yes or no)', kind: 'flag' },
  simulatorType: { label: 'Simulator type', kind: 'text' },
  simulatorDate: { label: 'Simulator date', kind: 'date' },
  year: { label: 'Year', kind: 'any' },
  month: { label: 'Month', kind: 'any' },
  timeZone: { label: 'Time zone', kind: 'text' },
  utcOffsetMinutes: { label: 'Local offset (minutes)', kind: 'utcOffset' },
} satisfies Record<string, TargetDefinition>;

const DEFINITIONS = {
  ...FLIGHT_TARGETS,
  ...mapFields(FIELD_NAMES, (name): TargetDefinition => {
    const { column, kind } = getField(name);
    return { label: column, kind: name === 'approachCount' ? 'approaches' : kind };
  }),
  ...SECONDARY_TARGETS,
};

/** A value that a column can supply. */
export type Target = keyof typeof DEFINITIONS;

/** In the order of the matching screen's menu. */
export const TARGET_DEFINITIONS: Record<Target, TargetDefinition> = DEFINITIONS;
export const TARGETS = Object.keys(DEFINITIONS) as Target[];

/** `extra` stores a column's cells as extra fields, and `omitted` discards them. */
export type ColumnTarget = Target | 'extra' | 'omitted';

export function getCellKind(target: ColumnTarget = 'extra'): CellKind {
  return target === 'extra' || target === 'omitted' ? 'any' : TARGET_DEFINITIONS[target].kind;
}
