import type { GpsFix } from '@chockmark/core/geo/fix';
import { getDestination, type Position } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT, MPS_PER_KT } from '@chockmark/core/geo/units';
import { EDMA } from '@chockmark/test/scenarios/scenarioAirfields';
import type { Locator, Page } from '@playwright/test';

import { expect, openTab } from './app';
import { callSimulator } from './simulator';

/** A small phone, landscape and a split screen. */
export const SMALL_WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 740, height: 360 },
  { width: 390, height: 420 },
];

interface StraightLeg {
  courseDeg: number;
  speedKt: number;
  altitudeFt: number;
  descentFpm?: number;
}

/** Loads a leg of four minutes, and stops the clock when the latest fix is at `position`. */
async function flyToPosition(page: Page, position: Position, leg: StraightLeg, overrides?: Partial<GpsFix>) {
  const { courseDeg, speedKt, altitudeFt, descentFpm = 0 } = leg;
  const fixes = Array.from({ length: 240 }, (_, index) => ({
    ...getDestination(position, courseDeg, ((index - 2) * speedKt) / 3600),
    timestamp: index * 1000,
    altitudeM: (altitudeFt - ((index - 2) * descentFpm) / 60) * METERS_PER_FOOT,
    speedMps: speedKt * MPS_PER_KT,
    courseDegTrue: courseDeg,
    hAccM: 5,
    vAccM: 8,
    ...overrides,
  }));
  await callSimulator(page, 'loadFixes', fixes);
  await expect.poll(() => getLocationMode(page)).not.toBe('off');
  await callSimulator(page, 'advance', 3000);
}

/** Opens Nav 2 nm east of Augsburg, flying due east at 100 kt and 3,150 ft. */
export async function flyEastOfAugsburg(page: Page, overrides?: Partial<GpsFix>) {
  await openTab(page, 'Nav');
  await flyToPosition(
    page,
    getDestination(EDMA, 90, 2),
    { courseDeg: 90, speedKt: 100, altitudeFt: 3150 },
    overrides,
  );
}

/** Glides due west at 76 kt, 3,100 ft and 700 ft/min, 6.6 nm east of Landshut. */
export function glideEastOfLandshut(page: Page) {
  return flyToPosition(
    page,
    { lat: 48.5033, lon: 12.2 },
    { courseDeg: 270, speedKt: 76, altitudeFt: 3100, descentFpm: 700 },
  );
}

export async function getLocationMode(page: Page) {
  return (await callSimulator(page, 'getState')).locationMode;
}

/** Expects that all of `element` is in view, and that no floating bar covers its lower edge. */
export async function expectUncovered(element: Locator) {
  await expect(element).toBeInViewport({ ratio: 0.99 });
  const isUncovered = () =>
    element.evaluate((node) => {
      const { left, width, bottom } = node.getBoundingClientRect();
      return node.contains(document.elementFromPoint(left + width / 2, bottom - 2));
    });
  await expect.poll(isUncovered).toBe(true);
}
