import type { Checklist } from '@chockmark/core/checklists/checklist';
import { LEG_TIMEOUT_MS, reduceClockTick, reduceFix } from '@chockmark/core/detection/detector';
import type { DetectorState } from '@chockmark/core/detection/detectorState';
import { endDetection } from '@chockmark/core/detection/endDetection';
import { getLastObservationMs } from '@chockmark/core/detection/gaps';
import { applyManualEvent, type ManualEventType } from '@chockmark/core/detection/manualEvents';
import type { DetectionContext, DetectorEvent, DetectorResult } from '@chockmark/core/detection/transition';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { startTankTimer } from '@chockmark/core/timer/tankTimer';

import { applyChecklistRules, type DetectorStep } from './checklistRules';
import { getEventTimeMs } from './legTimers';
import type { RecordingState } from './recordingState';

export interface RecordingContext extends DetectionContext {
  /** Called only when a detector event needs the checklists. */
  getSequence: () => readonly Checklist[];
}

export type RecordingInput =
  | { type: 'fix'; fix: GpsFix }
  | { type: 'tick'; timeMs: number }
  | { type: 'manual-event'; eventType: ManualEventType; timeMs: number };

function getFirstTakeOffMs({ leg }: DetectorState): number | null {
  return getEventTimeMs(leg.events[0]);
}

function applyEvent(
  recording: RecordingState,
  event: DetectorEvent,
  { previousState, state }: DetectorStep,
): RecordingState {
  switch (event.type) {
    case 'lift-off':
      return {
        ...recording,
        tankTimer: recording.tankTimer ?? startTankTimer(getFirstTakeOffMs(state) ?? event.timeMs),
      };
    case 'take-off-retracted': {
      const hasStartedTimer =
        !event.flight && recording.tankTimer?.startMs === getFirstTakeOffMs(previousState);
      return hasStartedTimer ? { ...recording, tankTimer: null } : recording;
    }
    case 'leg-closed': {
      const { legNumber, flight } = event;
      return {
        ...recording,
        tankTimer: null,
        suspendedTankTimer: recording.tankTimer ?? recording.suspendedTankTimer,
        unloggedLegs: [...recording.unloggedLegs, { legNumber, flight, reopenedMs: recording.reopenedMs }],
      };
    }
    case 'leg-reopened':
      return {
        ...recording,
        tankTimer: recording.tankTimer ?? recording.suspendedTankTimer,
        reopenedMs: state.motion.movement?.startMs ?? event.timeMs,
      };
    case 'stop-requested':
      return { ...recording, stopReason: event.reason };
    default:
      return recording;
  }
}

function applyDetectorResult(
  recording: RecordingState,
  result: DetectorResult,
  context: RecordingContext,
): RecordingState {
  const { state: detector, events } = result;
  if (detector === recording.detector) return recording;
  if (events.length === 0 && detector.leg.number === recording.detector.leg.number)
    return { ...recording, detector };
  const step = { ...result, previousState: recording.detector };
  const progress = applyChecklistRules(recording.progress, context.getSequence(), step);
  return events.reduce((nextRecording, event) => applyEvent(nextRecording, event, step), {
    ...recording,
    detector,
    progress,
  });
}

function runDetector(state: DetectorState, input: RecordingInput, context: RecordingContext): DetectorResult {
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
  context: RecordingContext,
): RecordingState {
  if (recording.stopReason) return recording;
  const timeMs = input.type === 'fix' ? input.fix.timestamp : input.timeMs;
  if (isRecordingExpired(recording, timeMs)) return { ...recording, stopReason: 'expired' };
  return applyDetectorResult(recording, runDetector(recording.detector, input, context), context);
}

/** Returns whether ending `recording` leaves a leg without a take-off, which the pilot keeps or discards. */
export function hasUnflownLeg(recording: RecordingState, nowMs: number, context: RecordingContext): boolean {
  return endDetection(recording.detector, nowMs, context).unflownFlight !== null;
}

/** Closes the last leg, so that `unloggedLegs` holds everything that remains to be logged. */
export function endRecording(
  recording: RecordingState,
  nowMs: number,
  keepsUnflownLeg: boolean,
  context: RecordingContext,
): RecordingState {
  const { unflownFlight, ...result } = endDetection(recording.detector, nowMs, context);
  const endedRecording = applyDetectorResult(recording, result, context);
  if (!unflownFlight || !keepsUnflownLeg) return endedRecording;
  const unflownLeg = { legNumber: result.state.leg.number, flight: unflownFlight, reopenedMs: null };
  return { ...endedRecording, unloggedLegs: [...endedRecording.unloggedLegs, unflownLeg] };
}
