import type { DetectorState } from '@chockmark/core/detection/detectorState';
import type { RunwayEvent } from '@chockmark/core/logbook/flight';
import { MISSING_VALUE } from '@chockmark/core/text/formatValues';
import { formatDuration, getElapsedMinutes } from '@chockmark/core/time/duration';

/** Epoch milliseconds, `pending` before the event, or null if the event was not observed. */
type TimerBound = number | 'pending' | null;

export interface TimerBounds {
  start: TimerBound;
  end: TimerBound;
}

export type GetTimerBounds = (detector: DetectorState) => TimerBounds;

export function getEventTimeMs(event: RunwayEvent | undefined): number | null {
  return event?.time ? Date.parse(event.time) : null;
}

export function getBlockTimerBounds({ flightState, leg }: DetectorState): TimerBounds {
  return {
    start: flightState === 'idle' ? 'pending' : leg.blockOffMs,
    end: flightState === 'closed' ? leg.blockOnMs : 'pending',
  };
}

export function getFlightTimerBounds({ airborne, leg }: DetectorState): TimerBounds {
  return {
    start: leg.events.length === 0 ? 'pending' : getEventTimeMs(leg.events[0]),
    end: airborne ? 'pending' : getEventTimeMs(leg.events.at(-1)),
  };
}

/** Block time until the take-off, and flight time from then on. */
export function getMainTimerBounds(detector: DetectorState): TimerBounds {
  const flightBounds = getFlightTimerBounds(detector);
  return typeof flightBounds.start === 'number' ? flightBounds : getBlockTimerBounds(detector);
}

export function formatTimer({ start, end }: TimerBounds, nowMs: number): string {
  if (start === 'pending') return formatDuration(0);
  if (start === null || end === null) return MISSING_VALUE;
  return formatDuration(Math.max(0, getElapsedMinutes(start, end === 'pending' ? nowMs : end)));
}
