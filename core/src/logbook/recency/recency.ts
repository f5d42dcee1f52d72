import type { AircraftClass } from '@chockmark/core/aircraft/aircraftClasses';
import type { Flight } from '@chockmark/core/logbook/flight';
import { compareFlightsNewestFirst } from '@chockmark/core/logbook/flightTimes';
import type { Settings } from '@chockmark/core/settings/settings';
import { addDays, getDaysBetween } from '@chockmark/core/time/calendarDate';

import {
  EASA_NIGHT_RULE,
  FAA_NIGHT_RULE,
  FAA_TAILWHEEL_RULE,
  GENERAL_RULE,
  getQualifyingCounts,
  type RecencyRule,
} from './qualifyingCounts';

export const RECENCY_WINDOW_DAYS = 90;

export type RecencyRules = Settings['recencyRules'];

export interface RecencyStatus extends RecencyRule {
  /** The last date on which the requirement is met, or null if it is not met. */
  validUntil: string | null;
  /** Days from today to `validUntil`, in 0..RECENCY_WINDOW_DAYS, or null if the requirement is not met. */
  remainingDayCount: number | null;
  /** Both counts are 0 in an unmet night status if only the day requirement is outstanding. */
  missingTakeOffCount: number;
  missingLandingCount: number;
}

export interface ClassRecency {
  aircraftClass: AircraftClass;
  /** True for the additional FAA result that applies to the tailwheel aeroplanes of the class. */
  tailwheel: boolean;
  day: RecencyStatus;
  /** Met only while `day` is met too. */
  night: RecencyStatus;
}

export interface Recency {
  /** The most recently flown class comes first. */
  classes: ClassRecency[];
  /** Flights in the window that count for no class, because their aircraft is unknown or unconfirmed. */
  uncountedFlightCount: number;
}

/** Returns the earliest date whose flights still count on `today`. */
export function getRecencyStartDate(today: string): string {
  return addDays(today, -RECENCY_WINDOW_DAYS);
}

function getCountedClass(flight: Flight): AircraftClass | null {
  return flight.reviewReasons.includes('aircraft-unconfirmed') ? null : flight.aircraftClass;
}

function evaluateRule(
  flightsNewestFirst: readonly Flight[],
  rule: RecencyRule,
  today: string,
): RecencyStatus {
  let missingTakeOffCount = rule.requiredCount;
  let missingLandingCount = rule.requiredCount;
  let validUntil: string | null = null;
  for (const flight of flightsNewestFirst) {
    const { takeOffCount, landingCount } = getQualifyingCounts(flight, rule);
    missingTakeOffCount = Math.max(0, missingTakeOffCount - takeOffCount);
    missingLandingCount = Math.max(0, missingLandingCount - landingCount);
    if (missingTakeOffCount + missingLandingCount > 0) continue;
    validUntil = addDays(flight.date, RECENCY_WINDOW_DAYS);
    break;
  }
  const remainingDayCount = validUntil === null ? null : getDaysBetween(today, validUntil);
  return { ...rule, validUntil, remainingDayCount, missingTakeOffCount, missingLandingCount };
}

function limitToDayStatus(night: RecencyStatus, day: RecencyStatus): RecencyStatus {
  const dayExpiresFirst = (day.validUntil ?? '') < (night.validUntil ?? '');
  return dayExpiresFirst
    ? { ...night, validUntil: day.validUntil, remainingDayCount: day.remainingDayCount }
    : night;
}

interface FlownClass {
  aircraftClass: AircraftClass;
  lastDate: string;
  includesTailwheel: boolean;
}

function findFlownClasses(flights: readonly Flight[]): FlownClass[] {
  const flownClasses = new Map<AircraftClass, FlownClass>();
  for (const { aircraftClass, date, tailwheel } of flights) {
    if (aircraftClass === null) continue;
    const flownClass = flownClasses.get(aircraftClass);
    if (flownClass) {
      if (date > flownClass.lastDate) flownClass.lastDate = date;
      flownClass.includesTailwheel ||= tailwheel;
    } else {
      flownClasses.set(aircraftClass, { aircraftClass, lastDate: date, includesTailwheel: tailwheel });
    }
  }
  return [...flownClasses.values()].sort((first, second) => getDaysBetween(first.lastDate, second.lastDate));
}

/**
 * Returns passenger recency on the date `today` for each class that occurs in `flights`, in any order.
 * `flights` needs to reach back only to `getRecencyStartDate(today)`; older ones add their lapsed classes.
 */
export function getRecency(flights: readonly Flight[], rules: RecencyRules, today: string): Recency {
  const startDate = getRecencyStartDate(today);
  const recentFlights = flights
    .filter(({ date }) => date >= startDate && date <= today)
    .sort(compareFlightsNewestFirst);
  const classes: ClassRecency[] = [];
  for (const { aircraftClass, includesTailwheel } of findFlownClasses(flights)) {
    const classFlights = recentFlights.filter((flight) => getCountedClass(flight) === aircraftClass);
    const night = evaluateRule(classFlights, rules === 'faa' ? FAA_NIGHT_RULE : EASA_NIGHT_RULE, today);
    const addResult = (tailwheel: boolean, day: RecencyStatus): void => {
      classes.push({ aircraftClass, tailwheel, day, night: limitToDayStatus(night, day) });
    };
    addResult(false, evaluateRule(classFlights, GENERAL_RULE, today));
    if (rules === 'faa' && includesTailwheel) {
      const tailwheelFlights = classFlights.filter((flight) => flight.tailwheel);
      addResult(true, evaluateRule(tailwheelFlights, FAA_TAILWHEEL_RULE, today));
    }
  }
  return {
    classes,
    uncountedFlightCount: recentFlights.filter((flight) => getCountedClass(flight) === null).length,
  };
}
