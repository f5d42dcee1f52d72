import { groupItems } from '@chockmark/core/groupItems';
import { CLOCK_TIME_FIELDS, getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import {
  getEndTime,
  getLoggedMinutes,
  getStartTime,
  isSimulatorSession,
} from '@chockmark/core/logbook/flightTimes';
import { addDays } from '@chockmark/core/time/calendarDate';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

/** No two legs begin, or end, closer together. */
const SAME_TIME_TOLERANCE_MINUTES = 3;
/** Typed times are rounded, and a meter runs longer than the aircraft moves. */
export const TYPED_TIME_TOLERANCE_MINUTES = 20;

/** Returns the differences between the clock times that both flights have. */
export function getClockDifferencesMinutes(first: Flight, second: Flight): number[] {
  return CLOCK_TIME_FIELDS.map(
    (field) => (Date.parse(first[field] ?? '') - Date.parse(second[field] ?? '')) / MS_PER_MINUTE,
  ).filter(Number.isFinite);
}

function getPeriodMs(flight: Flight): [start: number, end: number] {
  return [Date.parse(getStartTime(flight) ?? ''), Date.parse(getEndTime(flight) ?? '')];
}

/** The aircraft is not compared, because a pilot flies one at a time and few files name it. */
export function isSimultaneous(first: Flight, second: Flight): boolean {
  const [[firstStart, firstEnd], [secondStart, secondEnd]] = [getPeriodMs(first), getPeriodMs(second)];
  const overlapMs = Math.min(firstEnd, secondEnd) - Math.max(firstStart, secondStart);
  return (
    overlapMs >= Math.min(firstEnd - firstStart, secondEnd - secondStart) / 2 ||
    getClockDifferencesMinutes(first, second).some(
      (minutes) => Math.abs(minutes) <= SAME_TIME_TOLERANCE_MINUTES,
    )
  );
}

export function hasSameRoute(first: Flight, second: Flight): boolean {
  return first.depIdent === second.depIdent && first.arrIdent === second.arrIdent;
}

/** Returns a function that gives the `flights` dated within a day of a flight. */
export function indexByDate(flights: readonly Flight[]): (flight: Flight) => Flight[] {
  const flightsByDate = groupItems(flights, ({ date }) => date);
  return ({ date }) => [-1, 0, 1].flatMap((dayCount) => flightsByDate.get(addDays(date, dayCount)) ?? []);
}

/** An entry without clock times has a local or a UTC date, and may leave out a stop. */
function canContain(untimed: Flight, leg: Flight): boolean {
  const idents = [untimed.depIdent, ...untimed.viaIdents, untimed.arrIdent].filter(Boolean);
  return (
    getStartTime(untimed) === null &&
    !isSimulatorSession(untimed) &&
    [leg.date, getDisplayedDate(leg, 'local')].includes(untimed.date) &&
    (idents.length === 0 || idents.includes(leg.depIdent) || idents.includes(leg.arrIdent))
  );
}

/** Returns the stored flights that each of `legs` is logged in. Several legs can be in one. */
export function matchTrackedFlights(
  legs: readonly Flight[],
  storedFlights: readonly Flight[],
): Map<Flight, Flight[]> {
  const getNearbyFlights = indexByDate(storedFlights);
  const matches = new Map(
    legs.map((leg) => [leg, getNearbyFlights(leg).filter((stored) => isSimultaneous(stored, leg))]),
  );

  // An entry without clock times takes legs, best fit first, until its duration is used up.
  const remainingMinutes = new Map<Flight, number>();
  const pairs = legs.flatMap((leg) =>
    getNearbyFlights(leg)
      .filter((stored) => canContain(stored, leg))
      .map((stored) => {
        const legMinutes = getLoggedMinutes(leg) ?? 0;
        const storedMinutes = getLoggedMinutes(stored) || legMinutes;
        return { leg, stored, legMinutes, storedMinutes, errorMinutes: Math.abs(storedMinutes - legMinutes) };
      }),
  );
  pairs.sort(
    (first, second) =>
      Number(hasSameRoute(second.stored, second.leg)) - Number(hasSameRoute(first.stored, first.leg)) ||
      first.errorMinutes - second.errorMinutes,
  );
  for (const { leg, stored, legMinutes, storedMinutes } of pairs) {
    const availableMinutes = remainingMinutes.get(stored) ?? storedMinutes;
    if (matches.get(leg)?.length || availableMinutes < (legMinutes * 2) / 3) continue;
    matches.set(leg, [stored]);
    remainingMinutes.set(stored, availableMinutes - legMinutes);
  }
  return matches;
}
