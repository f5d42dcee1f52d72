import type { ChecklistContent, ChecklistPhase } from '@chockmark/core/checklists/checklist';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import type { Locator, Page } from '@playwright/test';

import { expect, launchApp, pressButton } from './app';

const DRAG_STEP_COUNT = 12;

export function createContent(title: string, phase: ChecklistPhase, challenges = ['Fuel']): ChecklistContent {
  return {
    title,
    phase,
    items: challenges.map((challenge) => ({ kind: 'check', challenge, response: 'Set' })),
  };
}

/** Opens the library of D-ABCD, which has the single-engine template if `checklists` is omitted. */
export async function launchLibrary(page: Page, checklists?: ChecklistContent[]) {
  await launchApp(page, { aircraft: [{ ...createTestAircraft(), checklists }] });
  await pressButton(page, 'Checklists');
}

export async function selectOption(page: Page, rowName: string, actionName: string | RegExp) {
  await pressButton(page, `Options for ${rowName}`);
  await pressButton(page.getByRole('dialog'), actionName);
}

export async function expectTitles(page: Page, group: 'Normal' | 'Emergency', expectedTitles: string[]) {
  const rows = page.getByRole('region', { name: `${group} checklists` }).getByRole('group');
  await expect
    .poll(() => rows.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(expectedTitles);
}

/** Drags `sourceRow` by its handle onto `targetRow` with touch events, one per frame. */
export async function dragRowByTouch(page: Page, sourceRow: Locator, targetRow: Locator) {
  await sourceRow.getByTestId('drag-handle').tap({ trial: true });
  const source = (await sourceRow.getByTestId('drag-handle').boundingBox())!;
  const target = (await targetRow.getByTestId('drag-handle').boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const y = source.y + source.height / 2 + ((target.y - source.y) * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: source.x + source.width / 2, y }],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await expect
    .poll(async () => (await targetRow.getByTestId('drag-handle').boundingBox())!.y)
    .not.toBe(target.y);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
