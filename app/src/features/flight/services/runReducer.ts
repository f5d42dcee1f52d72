import type { Checklist } from '@chockmark/core/checklists/checklist';
import { MAX_LEG_SILENCE_MS, reduceClockTick, reduceFix } from '@chockmark/core/detection/detector';
import type { DetectorState } from '@chockmark/core/detection/detectorState';
import { endDetection } from '@chockmark/core/detection/endDetection';
import { getLastObservationMs } from '@chockmark/core/detection/gaps';
import { applyManualEvent, type ManualEventType } from '@chockmark/core/detection/manualEvents';
import type { DetectionContext, DetectorEvent, DetectorResult } from '@chockmark/core/detection/transition';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { startTankTimer } from '@chockmark/core/timer/tankTimer';

import type { RunState } from '@/features/flight/store/runState';
import { applyChecklistRules, type DetectorStep } from './checklistRules';
import { getEventTimeMs } from './flightTimers';

export interface RunContext extends DetectionContext {
  /** Called only when a detector event needs the checklists. */
  getSequence: () => readonly Checklist[];
}

export type RunInput =
  | { type: 'fix'; fix: GpsFix }
  | { type: 'tick'; timeMs: number }
  | { type: 'manual-event'; eventType: ManualEventType; timeMs: number };

function getFirstTakeOffMs({ leg }: DetectorState): number | null {
  return getEventTimeMs(leg.events[0]);
}

function applyEvent(run: RunState, event: DetectorEvent, { previousState, state }: DetectorStep): RunState {
  switch (event.type) {
    case 'lift-off':
      return { ...run, tankTimer: run.tankTimer ?? startTankTimer(getFirstTakeOffMs(state) ?? event.timeMs) };
    case 'take-off-retracted': {
      const hasStartedTimer = !event.flight && run.tankTimer?.startMs === getFirstTakeOffMs(previousState);
      return hasStartedTimer ? { ...run, tankTimer: null } : run;
    }
    case 'leg-closed': {
      const { legNumber, flight } = event;
      return {
        ...run,
        tankTimer: null,
        suspendedTankTimer: run.tankTimer ?? run.suspendedTankTimer,
        unloggedLegs: [...run.unloggedLegs, { legNumber, flight, reopenedMs: run.reopenedMs }],
      };
    }
    case 'leg-reopened':
      return {
        ...run,
        tankTimer: run.tankTimer ?? run.suspendedTankTimer,
        reopenedMs: state.motion.movement?.startMs ?? event.timeMs,
      };
    case 'stop-requested':
      return { ...run, stopReason: event.reason };
    default:
      return run;
  }
}

function applyDetectorResult(run: RunState, result: DetectorResult, context: RunContext): RunState {
  const { state: detector, events } = result;
  if (detector === run.detector) return run;
  if (events.length === 0 && detector.leg.number === run.detector.leg.number) return { ...run, detector };
  const step = { ...result, previousState: run.detector };
  const progress = applyChecklistRules(run.progress, context.getSequence(), step);
  return events.reduce((nextRun, event) => applyEvent(nextRun, event, step), { ...run, detector, progress });
}

function runDetector(state: DetectorState, input: RunInput, context: RunContext): DetectorResult {
  if (input.type === 'fix') return reduceFix(state, input.fix, context);
  if (input.type === 'tick') return reduceClockTick(state, input.timeMs, context);
  return applyManualEvent(state, input.eventType, input.timeMs, context);
}

export function isRunExpired({ startMs, detector }: RunState, nowMs: number): boolean {
  return nowMs - Math.max(startMs, getLastObservationMs(detector) ?? startMs) > MAX_LEG_SILENCE_MS;
}

/** Returns `run` itself if nothing changed. A run with a `stopReason` accepts no further input. */
export function reduceRun(run: RunState, input: RunInput, context: RunContext): RunState {
  if (run.stopReason) return run;
  const timeMs = input.type === 'fix' ? input.fix.timestamp : input.timeMs;
  if (isRunExpired(run, timeMs)) return { ...run, stopReason: 'expired' };
  return applyDetectorResult(run, runDetector(run.detector, input, context), context);
}

/** Returns whether ending `run` leaves a leg without a take-off, which the pilot keeps or discards. */
export function hasUnflownLeg(run: RunState, nowMs: number, context: RunContext): boolean {
  return endDetection(run.detector, nowMs, context).unflownFlight !== null;
}

/** Closes the last leg, so that `unloggedLegs` holds everything that remains to be logged. */
export function endRun(
  run: RunState,
  nowMs: number,
  keepsUnflownLeg: boolean,
  context: RunContext,
): RunState {
  const { unflownFlight, ...result } = endDetection(run.detector, nowMs, context);
  const endedRun = applyDetectorResult(run, result, context);
  if (!unflownFlight || !keepsUnflownLeg) return endedRun;
  const unflownLeg = { legNumber: result.state.leg.number, flight: unflownFlight, reopenedMs: null };
  return { ...endedRun, unloggedLegs: [...endedRun.unloggedLegs, unflownLeg] };
}
