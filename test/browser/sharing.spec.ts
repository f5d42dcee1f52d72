import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import type { Page } from '@playwright/test';

import { expect, getButton, getField, getGroup, getHeading, pressButton } from './support/app';
import { blockBackend, launchAppWithBackend, test } from './support/backend';

const checklists: ChecklistContent[] = [
  {
    title: 'Downwind',
    phase: 'before-landing',
    items: [
      { kind: 'check', challenge: 'Fuel', response: 'Fullest tank' },
      { kind: 'warning', challenge: 'Flaps 40° only below 85 kt', response: '' },
    ],
  },
  {
    title: 'Door open',
    phase: 'emergency',
    items: [{ kind: 'check', challenge: 'Speed', response: '80 kt' }],
  },
];
const senderSeed = { aircraft: [{ ...createTestAircraft(), checklists }] };

async function readShareCode(page: Page) {
  const code = await getGroup(page, 'Share code').innerText();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  return code;
}

async function shareDownwindChecklist(page: Page) {
  await pressButton(page, 'Options for Downwind');
  await pressButton(page, 'Share');
  return readShareCode(page);
}

async function submitCode(page: Page, text: string) {
  await getField(page, 'Share code').fill(text);
  await pressButton(page, 'Show checklists');
}

test('a checklist shared on one phone is imported on another as an independent copy', async ({
  page,
  browser,
  backend,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await launchAppWithBackend(page, backend, senderSeed);
  await pressButton(page, 'Checklists');
  const code = await shareDownwindChecklist(page);
  await pressButton(page, 'Copy');
  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await pressButton(page, 'Done');
  expect(await shareDownwindChecklist(page)).toBe(code);
  await pressButton(page, 'Done');
  await pressButton(page, /^Downwind/);
  await getField(page, 'Response 1').fill('Both');
  await pressButton(page, 'Save');
  expect(await shareDownwindChecklist(page)).not.toBe(code);

  const recipientPage = await browser.newPage();
  await launchAppWithBackend(recipientPage, backend, {
    aircraft: ['D-EFGH', 'G-WXYZ'].map((tailNumber) => ({
      ...createTestAircraft({ tailNumber }),
      checklists: [],
    })),
  });
  await pressButton(recipientPage, 'Checklists');
  await pressButton(recipientPage, /^Import by code/);
  await submitCode(recipientPage, ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await pressButton(recipientPage, /^Aircraft D-EFGH/);
  await recipientPage.getByRole('radio', { name: 'G-WXYZ' }).click();
  await pressButton(recipientPage, 'Import 1 checklist');
  await expect(getHeading(recipientPage, 'Checklists').locator('..')).toContainText('G-WXYZ');
  await pressButton(recipientPage, /^Downwind Before landing · 2 items/);
  await expect(getField(recipientPage, 'Response 1')).toHaveValue('Fullest tank');
  await expect(getField(recipientPage, 'Warning 2')).toHaveValue('Flaps 40° only below 85 kt');
  await recipientPage.close();
});

test('a link to all checklists keeps its code while a new pilot adds an aircraft', async ({
  page,
  browser,
  backend,
}) => {
  await launchAppWithBackend(page, backend, senderSeed);
  const unblockBackend = await blockBackend(page, backend);
  await pressButton(page, 'Checklists');
  await pressButton(page, 'Share or print');
  await pressButton(page, /^Share by code/);
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await unblockBackend();
  await pressButton(page, 'Try again');
  const code = await readShareCode(page);

  const recipientPage = await browser.newPage();
  await launchAppWithBackend(recipientPage, backend);
  await recipientPage.goto(`/import/${code}?simulator=hidden&aircraftId=unknown`);
  await expect(recipientPage.getByText(`Code ${code} · 2 checklists`)).toBeVisible();
  await pressButton(recipientPage, 'Add aircraft');
  await getField(recipientPage, 'Tail number').fill('N123AB');
  await pressButton(recipientPage, 'Save');
  await pressButton(recipientPage, 'Import 2 checklists');
  await expect(recipientPage.getByRole('region', { name: 'Normal checklists' })).toContainText('Downwind');
  await expect(recipientPage.getByRole('region', { name: 'Emergency checklists' })).toContainText(
    'Door open',
  );
  await recipientPage.close();
});

test('a malformed link, an unknown code and an unreachable server change nothing', async ({
  page,
  backend,
}) => {
  await launchAppWithBackend(page, backend, { aircraft: [{ ...createTestAircraft(), checklists: [] }] });
  await page.goto('/import/no-such-code?simulator=hidden');
  await expect(page.getByRole('alert')).toContainText('Not found. A code has 8 letters and digits');

  const unblockBackend = await blockBackend(page, backend);
  await submitCode(page, 'K7M2Q9XA');
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await unblockBackend();
  await pressButton(page, 'Try again');
  await expect(page.getByText('Not found', { exact: true })).toBeVisible();
  await getField(page, 'Share code').fill('K7M2Q9XB');
  await expect(page.getByRole('alert')).toBeHidden();

  await pressButton(page, 'Back');
  await pressButton(page, 'Checklists');
  await expect(getHeading(page, 'No checklists yet')).toBeVisible();
});
