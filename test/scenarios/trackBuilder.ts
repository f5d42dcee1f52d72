import type { GpsFix } from '@chockmark/core/geo/fix';
import {
  getDestination,
  getDistanceNm,
  getTrueBearingDeg,
  normalizeDegrees,
  type Position,
} from '@chockmark/core/geo/position';
import { METERS_PER_FOOT, MPS_PER_KT } from '@chockmark/core/geo/units';
import { MS_PER_HOUR, MS_PER_SECOND } from '@chockmark/core/time/units';

export interface TrackPoint extends Position {
  timeMs: number;
  altitudeFt: number;
  speedKt: number;
  courseDeg: number;
}

/** Omitted values stay as they are. */
export type SegmentTarget = Partial<Pick<TrackPoint, 'altitudeFt' | 'speedKt' | 'courseDeg'>>;

const SECONDS_PER_HOUR = MS_PER_HOUR / MS_PER_SECOND;

/** Builds an exact 1 Hz track from straight segments with linear changes of speed and altitude. */
export class TrackBuilder {
  readonly fixes: GpsFix[] = [];
  current: TrackPoint;

  constructor(start: Position & Pick<TrackPoint, 'timeMs' | 'altitudeFt'> & SegmentTarget) {
    const { lat, lon, timeMs, altitudeFt, speedKt = 0, courseDeg = 0 } = start;
    this.current = { lat, lon, timeMs, altitudeFt, speedKt, courseDeg };
    this.addFix();
  }

  /** Applies `target` as a step change. */
  setMotion(target: SegmentTarget): this {
    this.current = { ...this.current, ...target };
    return this;
  }

  /** Turns to the target course at once, and reaches the target speed and altitude after `durationS`. */
  moveFor(durationS: number, target: SegmentTarget = {}): this {
    const start = this.current;
    const end = { ...start, ...target };
    const stepCount = Math.max(1, Math.round(durationS));
    for (let step = 1; step <= stepCount; step++) {
      const speedKt = start.speedKt + ((end.speedKt - start.speedKt) * step) / stepCount;
      this.current = {
        ...getDestination(start, end.courseDeg, (((start.speedKt + speedKt) / 2) * step) / SECONDS_PER_HOUR),
        timeMs: start.timeMs + step * MS_PER_SECOND,
        altitudeFt: start.altitudeFt + ((end.altitudeFt - start.altitudeFt) * step) / stepCount,
        speedKt: Math.max(0, speedKt),
        courseDeg: end.courseDeg,
      };
      this.addFix();
    }
    return this;
  }

  moveTo(destination: Position, target: Omit<SegmentTarget, 'courseDeg'> = {}): this {
    const meanSpeedKt = (this.current.speedKt + (target.speedKt ?? this.current.speedKt)) / 2;
    if (!(meanSpeedKt > 0)) throw new RangeError(`moveTo needs a positive mean speed, got ${meanSpeedKt} kt`);
    const durationS = (getDistanceNm(this.current, destination) / meanSpeedKt) * SECONDS_PER_HOUR;
    return this.moveFor(durationS, { ...target, courseDeg: getTrueBearingDeg(this.current, destination) });
  }

  stopFor(durationS: number): this {
    return this.setMotion({ speedKt: 0 }).moveFor(durationS);
  }

  private addFix(): void {
    const { lat, lon, timeMs, altitudeFt, speedKt, courseDeg } = this.current;
    this.fixes.push({
      timestamp: timeMs,
      lat,
      lon,
      altitudeM: altitudeFt * METERS_PER_FOOT,
      speedMps: speedKt * MPS_PER_KT,
      courseDegTrue: speedKt > 0 ? normalizeDegrees(courseDeg) : null,
      hAccM: 5,
      vAccM: 8,
    });
  }
}
