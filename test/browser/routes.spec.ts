import AxeBuilder from '@axe-core/playwright';
import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import type { Page } from '@playwright/test';

import { expect, getHeading, launchApp, pressButton, test } from './support/app';
import { getCurrentRouteName, openRoute, ROUTE_NAMES } from './support/routes';

async function expectNoSeriousViolation(page: Page, screenName: string) {
  // A touch screen has no hover state.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
      for (const animation of document.getAnimations())
        if (animation instanceof CSSTransition) animation.finish();
    });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
    expect.soft(seriousViolations, `${screenName} (${colorScheme})`).toEqual([]);
  }
}

test('every route passes axe by day and night, and reaches an emergency checklist in two taps', async ({
  page,
}) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await launchApp(page, {
    aircraft: [createTestAircraft({ lowWing: true })],
    flights: createSampleLog(5, '2026-04-30'),
    settings: { introductionCompleted: false },
  });
  await expectNoSeriousViolation(page, 'Introduction');
  await pressButton(page, 'Emergency');
  await expectNoSeriousViolation(page, 'Emergency picker');
  await pressButton(page, 'Engine fire');
  await expectNoSeriousViolation(page, 'Emergency checklist');
  await pressButton(page, 'Back');
  await pressButton(page, 'Skip');
  await expect(page.getByRole('tablist')).toBeVisible();

  for (const routeName of ROUTE_NAMES) {
    await openRoute(page, routeName);
    await expect.poll(() => getCurrentRouteName(page)).toBe(routeName);
    await expectNoSeriousViolation(page, routeName);
    const title = await page.getByRole('heading', { level: 1 }).innerText();
    await pressButton(page, 'Emergency');
    await pressButton(page, 'Engine fire');
    await expect(getHeading(page, 'Engine fire')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  }
});
