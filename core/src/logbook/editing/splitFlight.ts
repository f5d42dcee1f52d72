/**
 * A split starts from a partition: the two flights of a merge, or else what the recording shows on each side
 * of a full stop. Every value in which the flight differs from that partition is then assigned to the parts.
 */
import { InputError } from '@chockmark/core/errors';
import { getDistanceNm } from '@chockmark/core/geo/position';
import { getStoredValue } from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES } from '@chockmark/core/logbook/fields/logbookFields';
import { splitField } from '@chockmark/core/logbook/fields/splitDetails';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getEndTime, getStartTime } from '@chockmark/core/logbook/flightTimes';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';
import isEqual from 'fast-deep-equal';

import { cutFlight, type CutOptions, type Partition } from './cutFlight';
import { distributeChanges } from './distributeChanges';
import { type FlightPair, getMergedParts } from './mergedParts';
import { getMergedEvents, joinFlights } from './mergeFlights';
import { clearResolvedReasons } from './review';
import { findTimeOrderError } from './timeOrder';

export interface FlightWithTrack {
  flight: Flight;
  trackPoints: readonly TrackPoint[];
}

export interface SplitOptions extends Omit<CutOptions, 'eventIndex'> {
  /** Index of the full stop that ends the first part. Null splits a merged flight where it was merged. */
  eventIndex: number | null;
  /** The pilot's choice of how many of the landings the first part gets. */
  firstLandingCount?: number;
}

/** True if the event at `eventIndex` is a full stop that a take-off follows. */
export function canSplitAt({ events }: Flight, eventIndex: number): boolean {
  return events[eventIndex]?.type === 'full-stop' && events[eventIndex + 1]?.type === 'take-off';
}

/** Returns how many events of the merged `flight` belong to `first`. Edits since may have changed their number. */
function countFirstEvents({ events }: Flight, [first, second]: FlightPair): number {
  const [secondTakeOff] = getMergedEvents(second);
  const index = events.findIndex(
    ({ type, time }) => type === 'take-off' && time && time === secondTakeOff?.time,
  );
  if (index >= 0) return index;
  return secondTakeOff ? getMergedEvents(first).length : events.length;
}

function findPartition(flight: Flight, trackPoints: readonly TrackPoint[], options: SplitOptions): Partition {
  const { eventIndex } = options;
  const parts = getMergedParts(flight);
  if (eventIndex === null ? !parts : !canSplitAt(flight, eventIndex))
    throw new InputError('An entry can be split only at a full stop before another take-off.');
  const cutAtEvent = (): Partition =>
    cutFlight(flight, trackPoints, { ...options, eventIndex: eventIndex ?? 0 });
  if (!parts) return cutAtEvent();

  const joinPair = (pair: FlightPair): Flight =>
    joinFlights(pair, trackPoints, { includesStop: flight.mergedFrom?.includesStop ?? false });
  const whole = joinPair(parts);
  const firstEventCount = countFirstEvents(flight, parts);
  if (eventIndex === null || eventIndex + 1 === firstEventCount) return { parts, whole };

  // The full stop lies within one of the merged flights: split that, and merge the adjacent half again.
  const isInFirst = eventIndex < firstEventCount;
  const [first, second] = parts;
  const part = isInFirst ? first : second;
  const stopEvents = flight.events.slice(eventIndex, eventIndex + 2);
  const partIndexes = [isInFirst ? eventIndex : eventIndex - firstEventCount, ...part.events.keys()];
  const partIndex = partIndexes.find((index) => isEqual(part.events.slice(index, index + 2), stopEvents));
  if (partIndex === undefined) return cutAtEvent();
  const partPoints = divideTrack({ flight, trackPoints }, parts)[isInFirst ? 0 : 1];
  const [earlier, later] = splitFlight(
    { flight: part, trackPoints: partPoints },
    { ...options, eventIndex: partIndex, firstLandingCount: undefined },
  );
  return {
    parts: isInFirst
      ? [earlier.flight, joinPair([later.flight, second])]
      : [joinPair([first, earlier.flight]), later.flight],
    whole,
  };
}

/**
 * Drops the points of the standstill between the parts. A merged flight has none there, except for those
 * that lay outside the corrected times of a part, so it is divided halfway.
 */
function divideTrack(
  { flight, trackPoints }: FlightWithTrack,
  [first, second]: FlightPair,
): [TrackPoint[], TrackPoint[]] {
  const secondStart = getStartTime(second);
  if (secondStart === null) return [[...trackPoints], []];
  const [firstEndMs, secondStartMs] = [Date.parse(getEndTime(first) ?? secondStart), Date.parse(secondStart)];
  const marginMs = flight.mergedFrom ? (secondStartMs - firstEndMs) / 2 : 0;
  return [
    trackPoints.filter(({ timestamp }) => timestamp <= firstEndMs + marginMs),
    trackPoints.filter(({ timestamp }) => timestamp >= secondStartMs - marginMs),
  ];
}

function getTrackLengthNm(points: readonly TrackPoint[]): number {
  return points.reduce((sumNm, point, index) => sumNm + getDistanceNm(points[index - 1] ?? point, point), 0);
}

/**
 * Splits a flight in two. A merged flight that is split where it was merged gives the two flights back, with
 * the edits made since. The caller replaces each `trackPath`. Throws an InputError if it cannot be split there.
 */
export function splitFlight(
  { flight, trackPoints }: FlightWithTrack,
  options: SplitOptions,
): [FlightWithTrack, FlightWithTrack] {
  const { eventIndex, firstLandingCount } = options;
  const partition = findPartition(flight, trackPoints, options);
  const tracks = divideTrack({ flight, trackPoints }, partition.parts);
  const [firstLengthNm, secondLengthNm] = [getTrackLengthNm(tracks[0]), getTrackLengthNm(tracks[1])];
  const [first, second] = distributeChanges(partition, {
    flight,
    firstEventCount: eventIndex === null ? countFirstEvents(flight, partition.parts) : eventIndex + 1,
    firstTrackFraction:
      firstLengthNm === secondLengthNm ? 0.5 : firstLengthNm / (firstLengthNm + secondLengthNm),
  });
  if (findTimeOrderError(first) || findTimeOrderError(second))
    throw new InputError('This stop lies outside the times of the entry.');

  const landingCount = Math.min(firstLandingCount ?? first.landingCount, flight.landingCount);
  let parts: FlightPair = [
    applyNightCalculation({ ...first, landingCount }, tracks[0]),
    applyNightCalculation({ ...second, landingCount: flight.landingCount - landingCount }, tracks[1]),
  ];
  for (const name of FIELD_NAMES) {
    const value = getStoredValue(flight.details, name);
    if (value !== getStoredValue(partition.whole.details, name)) parts = splitField(parts, name, value);
  }
  const completePart = (index: 0 | 1): FlightWithTrack => {
    const part = parts[index];
    const isChanged = !isEqual(part, partition.parts[index]);
    return {
      flight: isChanged ? clearResolvedReasons({ ...part, editedByHand: true }) : part,
      trackPoints: tracks[index],
    };
  };
  return [completePart(0), completePart(1)];
}
