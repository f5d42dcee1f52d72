import type { GpsFix } from '@chockmark/core/geo/fix';
import type { OfferedPhase, PromptEvent } from '@chockmark/core/recording/promptEvents';
import { Replay, replayFixes } from '@chockmark/core/recording/replayFixes';
import { MS_PER_SECOND } from '@chockmark/core/time/units';

import * as SCENARIO_AIRFIELDS from './scenarioAirfields';
import { createScenarioContext } from './scenarioContext';

/** Default settings, and all scenario airfields. */
export const SCENARIO_CONTEXT = createScenarioContext({ ...SCENARIO_AIRFIELDS });

/** Returns a recording in memory that has received `fixes` and is still running. */
export function startReplay(fixes: readonly GpsFix[], context = SCENARIO_CONTEXT): Replay {
  const replay = new Replay(context);
  for (const fix of fixes) replay.addFix(fix);
  return replay;
}

export function listPromptEvents(fixes: readonly GpsFix[]): PromptEvent[] {
  return replayFixes(fixes, SCENARIO_CONTEXT).events;
}

/** Works on a flight, a scenario and a replay. */
export function getEventTypes<Type>(source: { events: readonly { type: Type }[] }): Type[] {
  return source.events.map(({ type }) => type);
}

export function getOfferedPhases(result: { events: readonly PromptEvent[] }): OfferedPhase[] {
  return result.events.flatMap((event) => (event.type === 'phase-offered' ? [event.phase] : []));
}

/** Returns the absolute error of a logged `instant`, which is infinite if it is null. */
export function getTimeErrorS(instant: string | null, expectedMs: number): number {
  return instant === null ? Infinity : Math.abs(Date.parse(instant) - expectedMs) / MS_PER_SECOND;
}
