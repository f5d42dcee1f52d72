import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';
import type { Page } from '@playwright/test';

import { expect, getGroup, openTab, pressButton } from './app';

export const HOME_EMAIL = 'home@example.com';
export const MAIL_FLIGHTS = [
  createDuskCircuits({ id: 'circuits', remarks: '=1+1, über "Nord"' }),
  createTestFlight({
    id: 'april',
    date: '2026-04-12',
    depIdent: 'EDMA',
    arrIdent: 'LOWI',
    manualBlockMinutes: 75,
    manualFlightMinutes: 60,
  }),
];

export async function openSendLog(page: Page) {
  await openTab(page, 'Log');
  await pressButton(page, 'Send, export or import');
  await pressButton(page.getByRole('dialog'), /^Send/);
}

export async function expectMailStatus(page: Page, to: string, status: string) {
  await expect(getGroup(page, `E-mail to ${to}`).getByText(status, { exact: true })).toBeVisible();
}
