import { MS_PER_SECOND } from '@chockmark/core/time/units';

import { type GpsFix, isFixAccurate } from './fix';
import { getAngleDifferenceDeg, getDistanceNm, getTrueBearingDeg } from './position';
import { METERS_PER_NM, MPS_PER_KT } from './units';

/** Over a shorter interval, position noise dominates. Over a longer one, the aircraft may have turned. */
const MIN_INTERVAL_MS = 900;
const PREFERRED_INTERVAL_MS = 3000;
const MAX_INTERVAL_MS = 15_000;
/** Assumed for a fix that states no accuracy. */
const DEFAULT_HORIZONTAL_ERROR_M = 5;
/** Android reports a missing speed or course as 0. Beyond these bounds, the positions contradict that 0. */
const MAX_JITTER_SPEED_MPS = 15 * MPS_PER_KT;
const MAX_COURSE_DIFFERENCE_DEG = 15;

function fillMotion(fix: GpsFix, origin: GpsFix): GpsFix {
  const distanceM = getDistanceNm(origin, fix) * METERS_PER_NM;
  if (distanceM <= (fix.hAccM ?? DEFAULT_HORIZONTAL_ERROR_M)) return { ...fix, speedMps: fix.speedMps ?? 0 };
  const speedMps = (distanceM * MS_PER_SECOND) / (fix.timestamp - origin.timestamp);
  const courseDegTrue = getTrueBearingDeg(origin, fix);
  const lacksSpeed = fix.speedMps === null || (fix.speedMps === 0 && speedMps > MAX_JITTER_SPEED_MPS);
  const lacksCourse =
    fix.courseDegTrue === null ||
    (fix.courseDegTrue === 0 &&
      Math.abs(getAngleDifferenceDeg(0, courseDegTrue)) > MAX_COURSE_DIFFERENCE_DEG);
  return { ...fix, ...(lacksSpeed && { speedMps }), ...(lacksCourse && { courseDegTrue }) };
}

/** Returns a function that takes every fix in turn, and derives a missing speed and course from the earlier positions. */
export function createMotionEstimator(): (fix: GpsFix) => GpsFix {
  let recentFixes: GpsFix[] = [];
  return (fix) => {
    if (!isFixAccurate(fix)) return fix;
    const getAgeMs = ({ timestamp }: GpsFix): number => fix.timestamp - timestamp;
    const earlierFixes = recentFixes.filter(
      (earlierFix) => getAgeMs(earlierFix) > 0 && getAgeMs(earlierFix) <= MAX_INTERVAL_MS,
    );
    recentFixes = [fix, ...earlierFixes];
    const origin =
      earlierFixes.find((earlierFix) => getAgeMs(earlierFix) >= PREFERRED_INTERVAL_MS) ?? earlierFixes.at(-1);
    return origin && getAgeMs(origin) >= MIN_INTERVAL_MS ? fillMotion(fix, origin) : fix;
  };
}
