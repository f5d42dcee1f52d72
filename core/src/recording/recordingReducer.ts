import { LEG_TIMEOUT_MS, reduceClockTick, reduceFix } from '@chockmark/core/detection/detector';
import type { DetectorState } from '@chockmark/core/detection/detectorState';
import { endDetection } from '@chockmark/core/detection/endDetection';
import { getLastObservationMs } from '@chockmark/core/detection/gaps';
import { applyManualEvent, type ManualEventType } from '@chockmark/core/detection/manualEvents';
import type { DetectionContext, DetectorEvent, DetectorResult } from '@chockmark/core/detection/transition';
import type { GpsFix } from '@chockmark/core/geo/fix';

import { getEventTimeMs } from './legTimers';
import type { PromptEvent } from './promptEvents';
import type { RecordingState } from './recordingState';

export interface RecordingResult {
  recording: RecordingState;
  events: PromptEvent[];
}

export type RecordingInput =
  | { type: 'fix'; fix: GpsFix }
  | { type: 'tick'; timeMs: number }
  | { type: 'manual-event'; eventType: ManualEventType; timeMs: number };

function convertEvent(event: DetectorEvent, { leg, airborne }: DetectorState): PromptEvent[] {
  const { timeMs } = event;
  switch (event.type) {
    case 'phase-offered':
      return event.phase === 'ground' ? [] : [{ type: event.type, phase: event.phase, timeMs }];
    case 'lift-off':
      return [{ ...event, firstTakeOffMs: getEventTimeMs(leg.events[0]) }];
    case 'take-off-retracted':
      return [{ type: event.type, isFirstTakeOff: !event.flight, timeMs }];
    case 'full-stop':
      return airborne ? [] : [event];
    case 'leg-closed':
      return [{ type: 'block-on', timeMs }];
    case 'leg-reopened':
      return [{ type: 'block-on-retracted', timeMs }];
    case 'stop-requested':
      return [];
    default:
      return [event];
  }
}

function applyDetectorResult(
  recording: RecordingState,
  { state: detector, events }: DetectorResult,
): RecordingState {
  if (detector === recording.detector) return recording;
  const next = { ...recording, detector };
  for (const event of events) {
    if (event.type === 'leg-reopened') next.reopenedMs = detector.motion.movement?.startMs ?? event.timeMs;
    if (event.type === 'stop-requested') next.stopReason = event.reason;
    if (event.type !== 'leg-closed') continue;
    const { legNumber, flight } = event;
    next.unloggedLegs = [...next.unloggedLegs, { legNumber, flight, reopenedMs: next.reopenedMs }];
  }
  return next;
}

function runDetector(state: DetectorState, input: RecordingInput, context: DetectionContext): DetectorResult {
  if (input.type === 'fix') return reduceFix(state, input.fix, context);
  if (input.type === 'tick') return reduceClockTick(state, input.timeMs, context);
  return applyManualEvent(state, input.eventType, input.timeMs, context);
}

export function isRecordingExpired({ startMs, detector }: RecordingState, nowMs: number): boolean {
  return nowMs - Math.max(startMs, getLastObservationMs(detector) ?? startMs) > LEG_TIMEOUT_MS;
}

/** Returns `recording` itself if nothing changed. A recording with a `stopReason` accepts no further input. */
export function reduceRecording(
  recording: RecordingState,
  input: RecordingInput,
  context: DetectionContext,
): RecordingResult {
  if (recording.stopReason) return { recording, events: [] };
  const timeMs = input.type === 'fix' ? input.fix.timestamp : input.timeMs;
  if (isRecordingExpired(recording, timeMs))
    return { recording: { ...recording, stopReason: 'expired' }, events: [] };
  const result = runDetector(recording.detector, input, context);
  const events = result.events.flatMap((event) => convertEvent(event, result.state));
  if (result.state.leg.number !== recording.detector.leg.number)
    events.unshift({ type: 'block-off', isFirstLeg: false, timeMs });
  return { recording: applyDetectorResult(recording, result), events };
}

/** Returns whether ending `recording` leaves a leg without a take-off, which the pilot keeps or discards. */
export function hasUnflownLeg(recording: RecordingState, nowMs: number, context: DetectionContext): boolean {
  return endDetection(recording.detector, nowMs, context).unflownFlight !== null;
}

/** Closes the last leg, so that `unloggedLegs` holds everything that remains to be logged. */
export function endRecording(
  recording: RecordingState,
  nowMs: number,
  keepsUnflownLeg: boolean,
  context: DetectionContext,
): RecordingState {
  const { unflownFlight, ...result } = endDetection(recording.detector, nowMs, context);
  const endedRecording = applyDetectorResult(recording, result);
  if (!unflownFlight || !keepsUnflownLeg) return endedRecording;
  const unflownLeg = { legNumber: result.state.leg.number, flight: unflownFlight, reopenedMs: null };
  return { ...endedRecording, unloggedLegs: [...endedRecording.unloggedLegs, unflownLeg] };
}
