import { getDestination } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT, MPS_PER_KT } from '@chockmark/core/geo/units';
import { EDMA } from '@chockmark/test/scenarios/scenarioAirfields';
import type { Page } from '@playwright/test';

import { expect, openTab } from './app';
import { callSimulator } from './simulator';

/** Flies due east at 100 kt and 3,150 ft, and stops the clock 2 nm east of Augsburg. */
export async function flyEastOfAugsburg(page: Page) {
  const fixes = Array.from({ length: 60 }, (_, index) => ({
    ...getDestination(EDMA, 90, 2 + ((index - 2) * 100) / 3600),
    timestamp: index * 1000,
    altitudeM: 3150 * METERS_PER_FOOT,
    speedMps: 100 * MPS_PER_KT,
    courseDegTrue: 90,
    hAccM: 5,
    vAccM: 8,
  }));
  await callSimulator(page, 'loadFixes', fixes);
  await openTab(page, 'Nav');
  await expect.poll(() => getLocationMode(page)).toBe('foreground');
  await callSimulator(page, 'advance', 3000);
}

export async function getLocationMode(page: Page) {
  return (await callSimulator(page, 'getState')).locationMode;
}
