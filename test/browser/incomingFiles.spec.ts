import { writeChecklistCsv } from '@chockmark/core/checklists/formats/csv/writeChecklistCsv';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import { readFileSync } from 'node:fs';

import { expect, getField, getGroup, launchApp, pressButton, test } from './support/app';
import { expectTitles } from './support/checklists';
import { openFilesInApp } from './support/files';
import { getCurrentRouteName } from './support/routes';

const CLUB_TEXT = `SHUTDOWN
Master ..... OFF
Key ..... OUT

CRUISE
Power ..... SET
Mixture ..... LEAN
Wing fire
Strobes ..... OFF
Pitot heat ..... OFF`;
const LOGBOOK_CSV = 'Date,Registration,From,To,Total time\n2026-04-01,D-ABCD,EDMA,EDML,1:00\n';
const EMPTY_GPX = '<?xml version="1.0"?><gpx version="1.1"><trk><trkseg/></trk></gpx>';

test('a new pilot opens a file during the introduction, answers its question and flies with it', async ({
  page,
}) => {
  await launchApp(page, { settings: { introductionCompleted: false } });
  await openFilesInApp(page, { 'club.txt': CLUB_TEXT });
  await pressButton(page, 'Skip');
  await pressButton(page, 'Answer 1 emergency question');
  await pressButton(getGroup(page, 'Wing fire'), 'Start a checklist');
  await pressButton(page, 'Add aircraft');
  await getField(page, 'Tail number').fill('G-CLUB');
  await pressButton(page, 'Save');
  await pressButton(page, 'Import 3 checklists');
  await expectTitles(page, 'Normal', ['CRUISE', 'SHUTDOWN']);
  await expectTitles(page, 'Emergency', ['Wing fire']);
  await pressButton(page, 'Back');
  await pressButton(page, 'Start flight');
  await expect(page.getByRole('checkbox', { name: /Mixture/ })).toBeVisible();
});

test('opens each file in the import for its content, whatever its name', async ({ page }) => {
  await launchApp(page, { aircraft: [createTestAircraft()] });
  const cases = [
    [{ 'checklists.csv': LOGBOOK_CSV }, 'LogbookImport', /EDMA/],
    [{ 'first.bin': EMPTY_GPX, 'second.bin': EMPTY_GPX }, 'TrackImport', /second\.bin/],
    [{ attachment: readFileSync('test/storage/fixtures/backup-v1.zip') }, 'Backup', /The backup is intact/],
    [
      { 'flights.csv': writeChecklistCsv(getTemplateOrDefault().checklists) },
      'ChecklistImport',
      /Removes nothing/,
    ],
    [{ 'log.csv': Buffer.from('\xFF\xD8\xFF\xE0', 'latin1') }, 'ChecklistImport', /This file is a photo/],
  ] as const;
  for (const [files, expectedRouteName, expectedText] of cases) {
    await openFilesInApp(page, files);
    await expect.poll(() => getCurrentRouteName(page)).toBe(expectedRouteName);
    await expect(page.getByText(expectedText).last()).toBeVisible();
  }
});
