/** Finds the block times in the facts of one stay on the ground. A `timeMs` of null was not observed. */
import {
  type Fact,
  type FactOf,
  getFactDurationMs,
  LEG_TIMEOUT_MS,
  MIN_CIRCUIT_DURATION_MS,
  MIN_PARKING_DURATION_MS,
} from '@chockmark/core/detection/timeline';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

/** Taxiing before a standstill of this duration is no block time. The longest recorded hold before a take-off is 702 s. */
const MIN_BREAK_DURATION_MS = 30 * MS_PER_MINUTE;
/** Getting from a car into a taxiing aircraft takes longer than this, and a stop at the gate does not. */
const MIN_BOARDING_DURATION_MS = 5 * MS_PER_MINUTE;
/** Lining up and the take-off roll alone take this long. */
const MIN_TAXI_OUT_DURATION_MS = MS_PER_MINUTE;

export interface BlockOff {
  timeMs: number | null;
}

export interface BlockOn {
  timeMs: number | null;
  /** The index of the first fact that belongs to the next leg, or null while taxiing can continue this one. */
  nextLegIndex: number | null;
}

function getStopTimeMs(standstill: FactOf<'standstill'> | null): number | null {
  return standstill?.isObserved ? standstill.timeMs : null;
}

/** `facts` follow a full stop. Returns null while the aircraft is taxiing. */
export function findBlockOn(facts: readonly Fact[]): BlockOn | null {
  let current: FactOf<'standstill'> | null = null;
  let longest: FactOf<'standstill'> | null = null;
  for (const [index, fact] of facts.entries()) {
    if (fact.type === 'standstill') {
      current = fact;
      if (!longest || getFactDurationMs(fact) > getFactDurationMs(longest)) longest = fact;
    }
    if (fact.type === 'tap' && fact.tapType === 'block-on')
      return { timeMs: fact.timeMs, nextLegIndex: index + 1 };
    // Of the stops between the runway and the road, the pilot changed vehicles in the longest.
    if (fact.type === 'road') return { timeMs: getStopTimeMs(longest), nextLegIndex: index };

    const isFinal =
      fact.type === 'standstill' || fact.type === 'gap'
        ? current?.isFinal || fact.endMs - (current ?? fact).timeMs >= MIN_PARKING_DURATION_MS
        : fact.type !== 'movement';
    if (isFinal) return { timeMs: getStopTimeMs(current), nextLegIndex: index };
    if (fact.type !== 'standstill') current = null;
  }
  return current && { timeMs: getStopTimeMs(current), nextLegIndex: null };
}

/** `facts` precede a leg's first take-off. Returns null until the aircraft taxis. */
export function findBlockOff(facts: readonly Fact[], takeOffMs = Infinity): BlockOff | null {
  let detected: BlockOff | null = null;
  let tapped: BlockOff | null = null;
  let minBreakMs = MIN_BREAK_DURATION_MS;
  for (const [index, fact] of facts.entries()) {
    if (fact.type === 'movement') {
      detected ??= { timeMs: fact.isObserved ? fact.timeMs : null };
    } else if (fact.type === 'tap' && fact.tapType === 'block-off') {
      tapped = { timeMs: fact.timeMs };
    } else if (fact.type === 'road') {
      [detected, tapped, minBreakMs] = [null, null, MIN_BOARDING_DURATION_MS];
    } else if (fact.type === 'standstill' || fact.type === 'gap') {
      const durationMs = getFactDurationMs(fact);
      const mayHideTakeOff = fact.type === 'gap' && index === facts.length - 1;
      if (durationMs > LEG_TIMEOUT_MS) [detected, tapped] = [null, null];
      if (durationMs >= minBreakMs && !mayHideTakeOff) [detected, minBreakMs] = [null, MIN_BREAK_DURATION_MS];
    }
  }
  // The taxi to the holding point lies in a gap, or before a jump of the clock that looks like a break.
  const startMs = detected?.timeMs ?? -Infinity;
  const isLineUp =
    takeOffMs - startMs < MIN_TAXI_OUT_DURATION_MS &&
    facts.some(({ type, timeMs }) => (type === 'gap' || type === 'movement') && timeMs < startMs);
  return tapped ?? (isLineUp ? { timeMs: null } : detected);
}

/** Returns a gap in `facts` that began on the way to the runway, and is long enough to hide a whole flight. */
export function findTaxiOutGap(facts: readonly Fact[]): FactOf<'gap'> | undefined {
  let isTaxiing = false;
  for (const fact of facts) {
    if (fact.type === 'movement' || fact.type === 'road') isTaxiing = fact.type === 'movement';
    if (fact.type !== 'gap' && fact.type !== 'standstill') continue;
    const durationMs = getFactDurationMs(fact);
    if (fact.type === 'gap' && fact.mayHideLanding && isTaxiing && durationMs >= MIN_CIRCUIT_DURATION_MS)
      return fact;
    if (durationMs >= MIN_BREAK_DURATION_MS) isTaxiing = false;
  }
  return undefined;
}
