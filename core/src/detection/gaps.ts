import { getDistanceNm } from '@chockmark/core/geo/position';

import type { DetectorState, Sample } from './detectorState';
import { MAX_SAMPLE_INTERVAL_MS } from './sampleHistory';

/** An interval without usable fixes in which the aircraft may have moved. */
export interface Gap {
  startMs: number;
  endMs: number;
  /** The last sample before the gap; undefined if only manual events preceded it. */
  previous: Sample | undefined;
}

/** Some sources omit fixes while stationary. Reacquisition then displaces the position by less than this. */
const MAX_STATIONARY_DISPLACEMENT_NM = 0.1;

/** Returns the time of the newest sample or manual event, or null before the first one. */
export function getLastObservationMs({ samples, lastManualEventMs }: DetectorState): number | null {
  const sampleMs = samples.at(-1)?.timeMs;
  return sampleMs === undefined ? lastManualEventMs : Math.max(sampleMs, lastManualEventMs ?? sampleMs);
}

/** Returns the newest sample if it still describes the aircraft at `nowMs`. */
export function getCurrentSample({ samples }: DetectorState, nowMs: number): Sample | null {
  const sample = samples.at(-1);
  return sample && nowMs - sample.timeMs <= MAX_SAMPLE_INTERVAL_MS ? sample : null;
}

/** Returns the gap that the new `sample` ends. On the ground, an interval without displacement is a stop. */
export function findGap(state: DetectorState, sample: Sample): Gap | null {
  const startMs = getLastObservationMs(state);
  if (startMs === null || sample.timeMs - startMs <= MAX_SAMPLE_INTERVAL_MS) return null;
  const previous = state.samples.at(-1);
  const isStop =
    !state.airborne && previous && getDistanceNm(previous, sample) <= MAX_STATIONARY_DISPLACEMENT_NM;
  return isStop ? null : { startMs, endMs: sample.timeMs, previous };
}
