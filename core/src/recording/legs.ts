/** Derives the legs of a recording from its timeline, so that a later fact corrects an earlier conclusion. */
import type { FlightState } from '@chockmark/core/detection/detectorState';
import {
  type Fact,
  findLastFact,
  findLastMotionFact,
  getFactDurationMs,
  MIN_PARKING_DURATION_MS,
} from '@chockmark/core/detection/timeline';
import { type DetectedFlight, needsReview } from '@chockmark/core/logbook/flight';

import { type BlockOn, findBlockOff, findBlockOn, findTaxiOutGap } from './blockTimes';
import { buildEventSequence, type SequenceEvent } from './eventSequence';
import { createLegFlight, getFlownDistanceNm, type LegFacts } from './legFlight';

export interface Leg {
  /** The number of flown legs before this one. */
  index: number;
  flightState: FlightState;
  flight: DetectedFlight;
  /** Timeline time minus the times in `flight`, which follow the fixes' clock at the start of the leg. */
  timeOffsetMs: number;
  /** Earlier track points belong to another leg or to road travel. */
  trackStartMs: number;
  /** In flight, the odometer minus the distance flown. Otherwise null. */
  baseOdometerNm: number | null;
  /** True once further taxiing would start the next leg. */
  isFinal: boolean;
}

export interface Legs {
  flownLegs: Leg[];
  /** The last flown leg, or a following one without a take-off. */
  currentLeg: Leg;
}

function getFlightState({ events, blockOff, blockOn }: LegFacts): FlightState {
  if (events.length === 0) return blockOff ? 'taxiOut' : 'idle';
  if (blockOn) return 'closed';
  return events.at(-1)?.type === 'full-stop' ? 'taxiIn' : 'airborne';
}

function createLeg(
  timeline: readonly Fact[],
  index: number,
  parts: Omit<LegFacts, 'blockOff' | 'taxiOutGap'>,
): Leg {
  const taxiOutGap = findTaxiOutGap(parts.departureFacts);
  const facts = {
    ...parts,
    taxiOutGap,
    blockOff: findBlockOff(parts.departureFacts, parts.events[0]?.timeMs),
  };
  const { events, blockOff, blockOn } = facts;
  const lastEvent = events.at(-1);
  const startMs = blockOff?.timeMs ?? (events[0] ?? taxiOutGap ?? timeline.at(-1))?.timeMs ?? 0;
  const endMs = blockOn ? (blockOn.timeMs ?? lastEvent?.timeMs ?? startMs) : Infinity;
  const clockChanges = timeline.filter((fact) => fact.type === 'clock-change');
  const timeOffsetMs = clockChanges.filter(({ timeMs }) => timeMs <= startMs).at(-1)?.offsetMs ?? 0;
  const hasClockChange = clockChanges.some(({ timeMs }) => timeMs > startMs && timeMs <= endMs);
  const flightState = getFlightState(facts);
  const lastFact = parts.departureFacts.at(-1);
  return {
    index,
    flightState,
    flight: createLegFlight(facts, { startMs, timeOffsetMs, hasClockChange }),
    timeOffsetMs,
    trackStartMs:
      blockOff?.timeMs ?? (lastFact && 'endMs' in lastFact ? lastFact.endMs : (lastFact?.timeMs ?? 0)),
    baseOdometerNm:
      lastEvent && flightState === 'airborne' ? lastEvent.odometerNm - getFlownDistanceNm(events) : null,
    isFinal: blockOn !== null && blockOn.nextLegIndex !== null,
  };
}

/** Returns how the leg ends after `event`, or null if it has not ended there. */
function findLegEnd(
  event: SequenceEvent,
  previous: SequenceEvent | undefined,
  isLast: boolean,
): BlockOn | null {
  const { laterFacts } = event;
  if (event.type !== 'full-stop')
    return laterFacts.at(-1)?.type === 'end' ? { timeMs: null, nextLegIndex: laterFacts.length - 1 } : null;
  const blockOn = findBlockOn(laterFacts);
  if (isLast || (blockOn && blockOn.nextLegIndex !== null)) return blockOn;
  // A gap that hid the landing may have hidden the parking too, and then the taxiing belongs to the next leg.
  const gap = event.isObserved ? undefined : findLastFact(previous?.laterFacts ?? [], 'gap');
  return gap && getFactDurationMs(gap) >= MIN_PARKING_DURATION_MS ? { timeMs: null, nextLegIndex: 0 } : null;
}

/** A leg without a take-off ends only with the recording. */
function findUnflownLegEnd(facts: readonly Fact[]): BlockOn | null {
  if (facts.at(-1)?.type !== 'end') return null;
  const lastFact = findLastMotionFact(facts);
  return {
    timeMs:
      lastFact?.type === 'standstill' && lastFact.isObserved && findBlockOff(facts) ? lastFact.timeMs : null,
    nextLegIndex: null,
  };
}

function buildLegs(timeline: readonly Fact[]): Legs {
  const { initialFacts, events } = buildEventSequence(timeline);
  const flownLegs: Leg[] = [];
  let departureFacts = initialFacts;
  let firstIndex = 0;
  for (const [index, event] of events.entries()) {
    const isLast = index === events.length - 1;
    const blockOn = findLegEnd(event, events[index - 1], isLast);
    if (!blockOn && !isLast) continue;
    const nextLegIndex = blockOn?.nextLegIndex ?? event.laterFacts.length;
    const arrivalFacts = event.laterFacts.slice(0, nextLegIndex + 1);
    const legEvents = events.slice(firstIndex, index + 1);
    flownLegs.push(
      createLeg(timeline, flownLegs.length, { departureFacts, events: legEvents, arrivalFacts, blockOn }),
    );
    departureFacts = event.laterFacts.slice(nextLegIndex);
    firstIndex = index + 1;
  }
  const blockOn = findUnflownLegEnd(departureFacts);
  const unflownLeg = createLeg(timeline, flownLegs.length, {
    departureFacts,
    events: [],
    arrivalFacts: [],
    blockOn,
  });
  const mayHaveFlown = blockOn !== null && needsReview(unflownLeg.flight);
  return {
    flownLegs,
    currentLeg:
      unflownLeg.flightState === 'idle' && !mayHaveFlown ? (flownLegs.at(-1) ?? unflownLeg) : unflownLeg,
  };
}

const legsByTimeline = new WeakMap<readonly Fact[], Legs>();

/** Memoised, so a fix that adds no fact costs nothing here. */
export function getLegs({ detector: { timeline } }: { detector: { timeline: readonly Fact[] } }): Legs {
  let legs = legsByTimeline.get(timeline);
  if (!legs) legsByTimeline.set(timeline, (legs = buildLegs(timeline)));
  return legs;
}
