import { expect, getButton, getField, getGroup, getHeading, openTab, pressButton } from './support/app';
import { blockBackend, launchAppWithBackend, test } from './support/backend';
import { receiveSharedFile } from './support/files';
import { expectMailStatus, HOME_EMAIL, MAIL_FLIGHTS, openSendLog } from './support/mail';
import { callSimulator } from './support/simulator';

test('a rejected recipient fails with the reason, and a changed address is sent', async ({
  page,
  backend,
}) => {
  await launchAppWithBackend(page, backend, { flights: MAIL_FLIGHTS });
  await backend.setFailureMode('recipient-rejected');
  await openTab(page, 'Log');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: '17 Oct 2026' }).click();
  await pressButton(page, 'Send');
  await getField(page, 'E-mail address').fill('typo@example');
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toContainText('Enter one e-mail address');
  await getField(page, 'E-mail address').fill('typo@example.com');
  await page.getByRole('switch', { name: 'Keep as home address' }).click();
  await pressButton(page, 'Send');
  await expectMailStatus(page, 'typo@example.com', 'Failed');
  await expect(page.getByText('The mail server refused this address.')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page.getByRole('alert').filter({ hasText: '1 e-mail failed' }), 'Outbox');
  await backend.setFailureMode('none');
  await pressButton(page, 'Change address');
  await getField(page, 'E-mail address').fill('club@example.com');
  await pressButton(page, 'Save');
  await expectMailStatus(page, 'club@example.com', 'Sent');
  expect(await backend.getReceivedMail()).toMatchObject([
    { to: 'club@example.com', text: expect.stringMatching(/^Flight log 17 Oct 2026\s+Flights: 1\s/) },
  ]);
  await pressButton(page, 'Change');

  await pressButton(page, 'Options');
  await pressButton(page, 'Send again');
  await expect.poll(() => backend.getReceivedMail()).toHaveLength(2);
  await pressButton(page, 'Options');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete this e-mail?' }), 'Delete');
  await expect(getHeading(page, 'Nothing in the outbox')).toBeVisible();
  await pressButton(page, 'Send log');
  await expect(getField(page, 'E-mail address')).toHaveValue('club@example.com');
});

test('a date range is retried until the server recovers, and equals the shared CSV', async ({
  page,
  backend,
}) => {
  await launchAppWithBackend(page, backend, { flights: MAIL_FLIGHTS });
  await openSendLog(page);
  await page.getByRole('radio', { name: 'This month' }).click();
  await expect(page.getByText('No flights to send')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(getGroup(page, 'Block')).toContainText('1:15');
  const sharedCsv = (await receiveSharedFile(getButton(page, 'Share CSV'))).content.toString();
  expect(sharedCsv.match(/^2026-\d\d-\d\d/gm)).toEqual(['2026-04-12']);

  const unblockBackend = await blockBackend(page, backend);
  await getField(page, 'E-mail address').fill(HOME_EMAIL);
  await page.getByRole('switch', { name: 'Keep as home address' }).click();
  await pressButton(page, 'Send');
  await expect(page.getByText(/could not be reached.*1 attempt/)).toBeVisible();
  await unblockBackend();
  await backend.setFailureMode('outage');
  await callSimulator(page, 'advance', 15_000);
  await expect(page.getByText(/cannot send mail right now.*2 attempts/)).toBeVisible();
  await backend.setFailureMode('none');
  await callSimulator(page, 'advance', 30_000);
  await expectMailStatus(page, HOME_EMAIL, 'Sent');
  expect(await backend.getReceivedMail()).toMatchObject([{ attachment: { content: sharedCsv } }]);

  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await expect(getButton(page, /^Home e-mail/)).toContainText(HOME_EMAIL);
});
