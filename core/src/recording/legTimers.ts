import { MISSING_VALUE } from '@chockmark/core/text/formatValues';
import { formatDuration, getElapsedMinutes } from '@chockmark/core/time/duration';

import { getSystemTimeMs } from './fixClock';
import { getLegs } from './legs';
import type { RecordingCore } from './recordingCore';

/** A system time, `pending` before the event, or null if the event was not observed. */
type TimerBound = number | 'pending' | null;

export interface TimerBounds {
  start: TimerBound;
  end: TimerBound;
}

export type GetTimerBounds = (recording: RecordingCore) => TimerBounds;

/** Converts an `instant` of the current leg to a system time. */
export function getLegSystemTimeMs(recording: RecordingCore, instant: string | null): number | null {
  const { timeOffsetMs } = getLegs(recording).currentLeg;
  return instant === null ? null : getSystemTimeMs(recording.clock, Date.parse(instant) + timeOffsetMs);
}

export function getBlockTimerBounds(recording: RecordingCore): TimerBounds {
  const { flightState, flight } = getLegs(recording).currentLeg;
  return {
    start: flightState === 'idle' ? 'pending' : getLegSystemTimeMs(recording, flight.blockOff),
    end: flightState === 'closed' ? getLegSystemTimeMs(recording, flight.blockOn) : 'pending',
  };
}

export function getFlightTimerBounds(recording: RecordingCore): TimerBounds {
  const { flightState, flight } = getLegs(recording).currentLeg;
  return {
    start: flight.events.length === 0 ? 'pending' : getLegSystemTimeMs(recording, flight.takeOff),
    end: flightState === 'airborne' ? 'pending' : getLegSystemTimeMs(recording, flight.landing),
  };
}

/** Block time until the take-off, and flight time from then on. */
export function getMainTimerBounds(recording: RecordingCore): TimerBounds {
  const flightBounds = getFlightTimerBounds(recording);
  return typeof flightBounds.start === 'number' ? flightBounds : getBlockTimerBounds(recording);
}

export function formatTimer({ start, end }: TimerBounds, nowMs: number): string {
  if (start === 'pending') return formatDuration(0);
  if (start === null || end === null) return MISSING_VALUE;
  return formatDuration(Math.max(0, getElapsedMinutes(start, end === 'pending' ? nowMs : end)));
}

/** Returns the distance since the current leg's first take-off, or null before it. */
export function getDistanceFlownNm(recording: RecordingCore): number | null {
  const { flight, baseOdometerNm } = getLegs(recording).currentLeg;
  if (flight.events.length === 0) return null;
  return baseOdometerNm === null
    ? flight.distanceNm
    : Math.max(0, recording.detector.odometerNm - baseOdometerNm);
}
