import { normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import { AIRCRAFT_CLASS_DEFINITIONS, type AircraftClass } from '@chockmark/core/aircraft/aircraftClasses';
import type { TimeReference } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import {
  compareFlightsNewestFirst,
  getStartTime,
  isSimulatorSession,
} from '@chockmark/core/logbook/flightTimes';
import { hasUnconfirmedLandings } from '@chockmark/core/logbook/logbookDetailsValues';
import type { Settings } from '@chockmark/core/settings/settings';
import { addDays, getDateAt, getDaysBetween } from '@chockmark/core/time/calendarDate';

import {
  EASA_NIGHT_RULE,
  FAA_NIGHT_RULE,
  FAA_TAILWHEEL_RULE,
  GENERAL_RULE,
  getQualifyingCounts,
  type RecencyRule,
} from './qualifyingCounts';

export const RECENCY_WINDOW_DAYS = 90;

/** A result stays in the summary for this long after its last flight, which is at least one window after it lapsed. */
export const SUMMARY_HISTORY_DAYS = 2 * RECENCY_WINDOW_DAYS;

export type RecencyRules = Settings['recencyRules'];

export interface RecencyStatus extends RecencyRule {
  /** The last date on which the requirement is met, or null if it is not met. */
  validUntil: string | null;
  /** Days from today to `validUntil`, in 0..RECENCY_WINDOW_DAYS, or null if the requirement is not met. */
  remainingDayCount: number | null;
  /** The last date on which an unmet requirement was met, if the latest flights ever met it. */
  lapsedAfter: string | null;
  /** Both counts are 0 in an unmet night status if only the day requirement is outstanding. */
  missingTakeOffCount: number;
  missingLandingCount: number;
}

export interface ClassRecency {
  /** The class, the turbine type, or the tailwheel aeroplanes of either, in the pilot's words. */
  title: string;
  daysSinceLastFlight: number;
  day: RecencyStatus;
  /** Met only while `day` is met too. */
  night: RecencyStatus;
}

export interface Recency {
  /** The most recently flown class comes first. */
  classes: ClassRecency[];
  /** Flights in the window that count for no class, because their aircraft is unknown or unconfirmed. */
  uncountedFlights: Flight[];
  /** Flights in the window that count once the pilot confirms their landings, newest first. */
  unconfirmedFlights: Flight[];
}

/** Returns the earliest date whose flights still count on `today`. */
export function getRecencyStartDate(today: string): string {
  return addDays(today, -RECENCY_WINDOW_DAYS);
}

export interface RecencyClock {
  nowMs: number;
  /** The device's current offset. */
  utcOffsetMinutes: number;
  timeReference: TimeReference;
}

/**
 * Returns the local date from which `flight` counts. In a log that is kept in UTC, it is early enough that
 * the last valid local day ends before the last valid UTC day does, so that no result lapses during a day.
 */
export function getRecencyDate(
  flight: Flight,
  { nowMs, utcOffsetMinutes, timeReference }: RecencyClock,
): string {
  const startTime = getStartTime(flight);
  if (startTime === null) {
    // The UTC date of this evening can be the local date of tomorrow.
    return flight.date === getDateAt(nowMs) ? getDateAt(nowMs, Math.min(0, utcOffsetMinutes)) : flight.date;
  }
  const localDate = getDateAt(startTime, flight.utcOffsetMinutes);
  const latestDate =
    timeReference === 'utc' ? addDays(getDateAt(startTime), utcOffsetMinutes < 0 ? -1 : 0) : localDate;
  return localDate < latestDate ? localDate : latestDate;
}

interface AircraftGroup {
  title: string;
  /** Newest first. */
  flights: Flight[];
}

/** A turbine aircraft may need a type rating, so it counts per type. Without a type, it counts alone. */
function getGroupTitle(flight: Flight, aircraftClass: AircraftClass, rules: RecencyRules): string {
  const { engineKind, recencyClass } = AIRCRAFT_CLASS_DEFINITIONS[aircraftClass];
  const typeTitle = engineKind === 'turbine' ? flight.aircraftType || flight.tailNumber : '';
  return typeTitle || AIRCRAFT_CLASS_DEFINITIONS[recencyClass[rules]].label;
}

function groupByAircraft(flightsNewestFirst: readonly Flight[], rules: RecencyRules): AircraftGroup[] {
  const groups = new Map<string, AircraftGroup>();
  for (const flight of flightsNewestFirst) {
    if (flight.aircraftClass === null) continue;
    const title = getGroupTitle(flight, flight.aircraftClass, rules);
    // Types compare like tail numbers: `PC-12` equals `pc12`.
    const key = normalizeTailNumber(title);
    const group = groups.get(key) ?? { title, flights: [] };
    group.flights.push(flight);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function hasKnownAircraft(flight: Flight): boolean {
  return flight.aircraftClass !== null && !flight.reviewReasons.includes('aircraft-unconfirmed');
}

function evaluateRule(
  flightsNewestFirst: readonly Flight[],
  rule: RecencyRule,
  today: string,
): RecencyStatus {
  const startDate = getRecencyStartDate(today);
  const missing = { missingTakeOffCount: rule.requiredCount, missingLandingCount: rule.requiredCount };
  let status: RecencyStatus = {
    ...rule,
    ...missing,
    validUntil: null,
    remainingDayCount: null,
    lapsedAfter: null,
  };
  let newestDate: string | undefined;
  for (const flight of flightsNewestFirst) {
    if (!hasKnownAircraft(flight) || hasUnconfirmedLandings(flight)) continue;
    const { takeOffCount, landingCount } = getQualifyingCounts(flight, rule);
    if (takeOffCount + landingCount === 0) continue;
    newestDate ??= flight.date;
    missing.missingTakeOffCount = Math.max(0, missing.missingTakeOffCount - takeOffCount);
    missing.missingLandingCount = Math.max(0, missing.missingLandingCount - landingCount);
    if (flight.date >= startDate) status = { ...status, ...missing };
    if (missing.missingTakeOffCount + missing.missingLandingCount > 0) continue;
    const lastValidDate = addDays(flight.date, RECENCY_WINDOW_DAYS);
    return lastValidDate >= today
      ? { ...status, validUntil: lastValidDate, remainingDayCount: getDaysBetween(today, lastValidDate) }
      : { ...status, lapsedAfter: lastValidDate >= newestDate ? lastValidDate : null };
  }
  return status;
}

function limitToDayStatus(night: RecencyStatus, day: RecencyStatus): RecencyStatus {
  const { validUntil, remainingDayCount, lapsedAfter } = day;
  const dayExpiresFirst = (validUntil ?? lapsedAfter ?? '') < (night.validUntil ?? night.lapsedAfter ?? '');
  return dayExpiresFirst ? { ...night, validUntil, remainingDayCount, lapsedAfter } : night;
}

function evaluateGroup(
  { title, flights }: AircraftGroup,
  rules: RecencyRules,
  today: string,
): ClassRecency[] {
  const night = evaluateRule(flights, rules === 'faa' ? FAA_NIGHT_RULE : EASA_NIGHT_RULE, today);
  const createResults = (group: AircraftGroup, dayRule: RecencyRule): ClassRecency[] => {
    const [lastFlight] = group.flights;
    if (!lastFlight) return [];
    const day = evaluateRule(group.flights, dayRule, today);
    const daysSinceLastFlight = getDaysBetween(lastFlight.date, today);
    return [{ title: group.title, daysSinceLastFlight, day, night: limitToDayStatus(night, day) }];
  };
  const tailwheelFlights = rules === 'faa' ? flights.filter(({ tailwheel }) => tailwheel) : [];
  return [
    ...createResults({ title, flights }, GENERAL_RULE),
    ...createResults({ title: `${title}, tailwheel`, flights: tailwheelFlights }, FAA_TAILWHEEL_RULE),
  ];
}

/**
 * Returns passenger recency on the date `today` for each class or turbine type that occurs in `flights`,
 * which may be in any order. Flights before the window add their lapsed results.
 */
export function getRecency(flights: readonly Flight[], rules: RecencyRules, today: string): Recency {
  const startDate = getRecencyStartDate(today);
  const pastFlights = flights
    .filter((flight) => flight.date <= today && !isSimulatorSession(flight))
    .sort(compareFlightsNewestFirst);
  const recentFlights = pastFlights.filter(({ date }) => date >= startDate);
  return {
    classes: groupByAircraft(pastFlights, rules).flatMap((group) => evaluateGroup(group, rules, today)),
    uncountedFlights: recentFlights.filter((flight) => !hasKnownAircraft(flight)),
    unconfirmedFlights: recentFlights.filter(hasUnconfirmedLandings),
  };
}

/** Returns the result whose day recency ends first, of those flown last or within `SUMMARY_HISTORY_DAYS`. */
export function findMostRestrictiveResult({ classes }: Recency): ClassRecency | undefined {
  const maxDayCount = Math.max(SUMMARY_HISTORY_DAYS, classes[0]?.daysSinceLastFlight ?? 0);
  return classes
    .filter(({ daysSinceLastFlight }) => daysSinceLastFlight <= maxDayCount)
    .sort((first, second) => (first.day.remainingDayCount ?? -1) - (second.day.remainingDayCount ?? -1))[0];
}
