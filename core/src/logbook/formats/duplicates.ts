import { normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import { groupItems } from '@chockmark/core/groupItems';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getEndTime, getLoggedMinutes, getStartTime } from '@chockmark/core/logbook/flightTimes';
import { getPilotLandingCount } from '@chockmark/core/logbook/logbookDetailsValues';
import type { ReportProgress } from '@chockmark/core/progress';
import { addDays } from '@chockmark/core/time/calendarDate';

import { LOCAL_FLIGHT_PATTERN } from './import/readRoute';
import { getArrivalText, getDepartureText } from './writers/columns';

const MINUTES_PER_TENTH_OF_HOUR = 6;
/** Two records of one flight differ by at most this much, for example by its taxi time. */
const MAX_DURATION_DIFFERENCE_MINUTES = 20;

/** Returns null for a flight to which the rule does not apply. */
type GetKey = (flight: Flight) => string | null;

interface MatchRule {
  getExistingKey: GetKey;
  getImportedKey: GetKey;
}

function getMinuteKey({ tailNumber }: Flight, instant: string | null): string | null {
  return instant && instant.slice(0, 'YYYY-MM-DDTHH:MM'.length) + normalizeTailNumber(tailNumber);
}

/** An aircraft cannot begin or end two flights in the same minute, whatever else was edited since. */
function createClockTimeRule(field: 'blockOff' | 'takeOff' | 'landing' | 'blockOn'): MatchRule {
  const getKey: GetKey = (flight) => getMinuteKey(flight, flight[field]);
  return { getExistingKey: getKey, getImportedKey: getKey };
}

function getSummaryKey(flight: Flight, resolutionMinutes = 1): string {
  const minutes = getLoggedMinutes(flight);
  return [
    flight.date,
    normalizeTailNumber(flight.tailNumber),
    getDepartureText(flight),
    getArrivalText(flight).replace(
      LOCAL_FLIGHT_PATTERN,
      () => getDepartureText(flight) || getArrivalText(flight),
    ),
    minutes && Math.round(minutes / resolutionMinutes) * resolutionMinutes,
    getPilotLandingCount(flight),
  ]
    .join('|')
    .toUpperCase();
}

/** Identifies the row that `flight` was read from, also in a later export with other columns or remarks. */
export function getSourceKey(flight: Flight): string {
  return `${getSummaryKey(flight)}|${getStartTime(flight)?.slice(11, 16) ?? ''}`;
}

/** A row with bare clock times cannot say that they belong to the UTC day after its local date. */
const getTimeOfDayKey: GetKey = (flight) => getStartTime(flight) && getSourceKey(flight);

const getUntimedKey: GetKey = (flight) => (getStartTime(flight) === null ? getSummaryKey(flight) : null);
const getRoundedTimedKey: GetKey = (flight) =>
  getStartTime(flight) === null ? null : getSummaryKey(flight, MINUTES_PER_TENTH_OF_HOUR);

/** Strongest evidence first. Two flights that both have clock times match only by those. */
const MATCH_RULES: readonly MatchRule[] = [
  {
    getExistingKey: (flight) => flight.sourceKeys[0] ?? null,
    getImportedKey: (flight) => flight.sourceKeys[0] ?? getSourceKey(flight),
  },
  createClockTimeRule('blockOff'),
  createClockTimeRule('takeOff'),
  createClockTimeRule('landing'),
  createClockTimeRule('blockOn'),
  { getExistingKey: getTimeOfDayKey, getImportedKey: getTimeOfDayKey },
  { getExistingKey: getUntimedKey, getImportedKey: getUntimedKey },
  { getExistingKey: getSummaryKey, getImportedKey: getUntimedKey },
  { getExistingKey: getUntimedKey, getImportedKey: getSummaryKey },
  // A recorded flight that the pilot copied into a logbook that is kept in tenths of an hour.
  { getExistingKey: getRoundedTimedKey, getImportedKey: getUntimedKey },
];

/** Moves the pairs that satisfy `rule` from `existing` and `imported` to `matches`. */
function applyRule(
  rule: MatchRule,
  existing: Set<Flight>,
  imported: Set<Flight>,
  matches: Map<Flight, Flight>,
): void {
  if (![...imported].some((flight) => rule.getImportedKey(flight) !== null)) return;
  const candidatesByKey = groupItems(existing, rule.getExistingKey);
  candidatesByKey.delete(null);
  if (candidatesByKey.size === 0) return;
  for (const flight of imported) {
    const match = candidatesByKey.get(rule.getImportedKey(flight))?.pop();
    if (!match) continue;
    matches.set(flight, match);
    existing.delete(match);
    imported.delete(flight);
  }
}

/**
 * Maps each of `importedFlights` that the log already has to the stored flight. Each existing flight matches at most one,
 * so two identical rows are two flights, and importing them again adds none.
 */
export async function matchFlights(
  importedFlights: readonly Flight[],
  existingFlights: readonly Flight[],
  reportProgress?: ReportProgress,
): Promise<Map<Flight, Flight>> {
  const matches = new Map<Flight, Flight>();
  const unmatchedImported = new Set(importedFlights);
  const unmatchedExisting = new Set(existingFlights);
  for (const rule of MATCH_RULES) {
    if (unmatchedImported.size === 0 || unmatchedExisting.size === 0) break;
    await reportProgress?.(0);
    applyRule(rule, unmatchedExisting, unmatchedImported, matches);
  }
  return matches;
}

/** Returns a predicate for the later legs of `existingFlights`, which a file from before a merge lists separately. */
export function createLaterLegPredicate(existingFlights: readonly Flight[]): (flight: Flight) => boolean {
  const takeOffKeys = new Set<string | null>();
  const blockOnKeys = new Set<string | null>();
  for (const flight of existingFlights) {
    for (const { type, time } of flight.events.slice(1)) {
      if (type !== 'take-off') continue;
      if (time) takeOffKeys.add(getMinuteKey(flight, time));
      if (flight.blockOn) blockOnKeys.add(getMinuteKey(flight, flight.blockOn));
    }
  }
  return (flight) =>
    takeOffKeys.has(getMinuteKey(flight, flight.takeOff)) ||
    blockOnKeys.has(getMinuteKey(flight, flight.blockOn));
}

/** Maps each of `importedFlights` to the stored flight that came from the same row. A merged flight has several rows. */
export function matchSourceRows(
  importedFlights: readonly Flight[],
  existingFlights: readonly Flight[],
): Map<Flight, Flight> {
  const sources = existingFlights.flatMap((flight) => flight.sourceKeys.map((key) => ({ key, flight })));
  const sourcesByKey = groupItems(sources, ({ key }) => key);
  const matches = new Map<Flight, Flight>();
  for (const flight of importedFlights) {
    const source = sourcesByKey.get(flight.sourceKeys[0] ?? '')?.pop();
    if (source) matches.set(flight, source.flight);
  }
  return matches;
}

function isOverlapping(first: Flight, second: Flight): boolean {
  const [firstStart, firstEnd] = [getStartTime(first), getEndTime(first)];
  const [secondStart, secondEnd] = [getStartTime(second), getEndTime(second)];
  return Boolean(
    firstStart && firstEnd && secondStart && secondEnd && firstStart < secondEnd && secondStart < firstEnd,
  );
}

function isSimilar(first: Flight, second: Flight): boolean {
  const isCompatible = (getText: (flight: Flight) => string): boolean =>
    !getText(first) || !getText(second) || getText(first) === getText(second);
  const [firstStart, secondStart] = [getStartTime(first), getStartTime(second)];
  const [firstMinutes, secondMinutes] = [getLoggedMinutes(first), getLoggedMinutes(second)];
  const differenceMinutes = firstMinutes && secondMinutes ? Math.abs(firstMinutes - secondMinutes) : 0;
  // Start times that differ by whole hours may be one time in two zones.
  const hasSimilarTimes =
    firstStart && secondStart
      ? differenceMinutes === 0 && firstStart.slice(14, 16) === secondStart.slice(14, 16)
      : differenceMinutes <= MAX_DURATION_DIFFERENCE_MINUTES;
  return (
    first.date === second.date &&
    hasSimilarTimes &&
    [({ tailNumber }: Flight) => normalizeTailNumber(tailNumber), getDepartureText, getArrivalText].every(
      isCompatible,
    )
  );
}

/** True if `leg` may be a part of `merged`, whose parts neither clock times nor source keys identify. */
export function mayBeMergedLeg(leg: Flight, merged: Flight): boolean {
  const idents = [null, merged.depIdent, ...merged.viaIdents, merged.arrIdent];
  return (
    merged.mergedIds.length >= Math.max(1, merged.sourceKeys.length) &&
    (getStartTime(leg) === null || getStartTime(merged) === null) &&
    leg.date === merged.date &&
    normalizeTailNumber(leg.tailNumber) === normalizeTailNumber(merged.tailNumber) &&
    (getLoggedMinutes(leg) ?? 0) <= (getLoggedMinutes(merged) ?? Infinity) &&
    (idents.includes(leg.depIdent) || idents.includes(leg.arrIdent))
  );
}

/** Bounds the comparisons per row in a log with an unrealistic number of flights on one date. */
const MAX_CANDIDATE_COUNT = 100;

/** Returns a function that finds the one of `existingFlights` that a flight probably duplicates. */
export function createLikelyDuplicateFinder(
  existingFlights: readonly Flight[],
): (flight: Flight) => Flight | undefined {
  const flightsByDate = groupItems(existingFlights, ({ date }) => date);
  const claimedFlights = new Set<Flight>();
  return (flight) => {
    if (existingFlights.length === 0) return undefined;
    const candidates = [0, -1, 1].flatMap(
      (dayCount) => flightsByDate.get(addDays(flight.date, dayCount))?.slice(0, MAX_CANDIDATE_COUNT) ?? [],
    );
    const match =
      candidates.find((candidate) => isOverlapping(flight, candidate)) ??
      candidates.find((candidate) => !claimedFlights.has(candidate) && isSimilar(flight, candidate)) ??
      candidates.find((candidate) => mayBeMergedLeg(flight, candidate));
    if (match) claimedFlights.add(match);
    return match;
  };
}
