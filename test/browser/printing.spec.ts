import { renderKneeboardCard } from '@chockmark/core/checklists/formats/card/renderKneeboardCard';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { renderLogbookHtml } from '@chockmark/core/logbook/formats/print/logbookHtml';
import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';
import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import { expect, test } from '@playwright/test';

/** WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt. */
const WEBKIT_PRINT_SCALE = 0.8 / 0.75;

test("both printouts keep their page count at WebKit's scale", async ({ page }) => {
  const flights = createSampleLog(50);
  const { checklists } = getTemplateOrDefault('turboprop');
  for (const html of [
    renderKneeboardCard({ aircraft: createTestAircraft(), checklists, printDate: '2 May 2026' }),
    await renderLogbookHtml(flights, {
      ...DEFAULT_SETTINGS,
      allFlights: flights,
      startingTotals: DEFAULT_SETTINGS,
    }),
  ]) {
    await page.setContent(html);
    const pdf = await page.pdf({ preferCSSPageSize: true, scale: WEBKIT_PRINT_SCALE });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
      await page.locator('section').count(),
    );
  }
});
