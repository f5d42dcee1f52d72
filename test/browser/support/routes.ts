import type { Page } from '@playwright/test';

import type { StackRoutes, TabRoutes } from '@/routes/routes';
import { openTab, pressButton } from './app';

/** `Landings` needs a stored track, so afterFlight.spec.ts opens it. */
export type RouteName = keyof TabRoutes | Exclude<keyof StackRoutes, 'Tabs' | 'Landings'>;

/**
 * The tab and the buttons that lead to each route in an app with an aircraft and a flight.
 * The type requires an entry for every registered route. The last two start a flight.
 */
const ROUTE_PATHS: Record<RouteName, [tab: keyof TabRoutes, ...buttonNames: (string | RegExp)[]]> = {
  Aircraft: ['Aircraft'],
  AircraftEditor: ['Aircraft', 'Add aircraft'],
  ChecklistLibrary: ['Aircraft', 'Checklists'],
  ChecklistEditor: ['Aircraft', 'Checklists', /^Before landing/],
  ChecklistImport: ['Aircraft', 'Checklists', 'Import', /^Import text or a file/],
  ImportByCode: ['Aircraft', 'Checklists', 'Import', /^Import by code/],
  Nav: ['Nav'],
  Log: ['Log'],
  FlightEditor: ['Log', 'Add entry'],
  Currency: ['Log', /[Pp]assenger/],
  DaySheet: ['Log', 'Day sheet for 30 Apr 2026'],
  TrackImport: ['Log', 'Send, export or import', /^Track files/],
  SendLog: ['Log', 'Send, export or import', /^Send/],
  LogbookImport: ['Log', 'Send, export or import', /^Import/],
  Settings: ['Settings'],
  TimerSettings: ['Settings', /^Tank timer/],
  MovingMapSettings: ['Settings', /^Moving map/],
  DetectionSettings: ['Settings', /^Flight detection/],
  StartingTotals: ['Settings', /^Starting totals/],
  UserAirfields: ['Settings', 'My airfields'],
  Outbox: ['Settings', 'Outbox'],
  Backup: ['Settings', 'Back up and restore'],
  Privacy: ['Settings', 'Privacy'],
  About: ['Settings', /^About/],
  Flight: ['Aircraft', /^(Start|Open) flight/],
  NavPanel: ['Aircraft', /^(Start|Open) flight/, /^Nearest airfield/],
};

export const ROUTE_NAMES = Object.keys(ROUTE_PATHS) as RouteName[];

/** Returns the focused route, which the navigator writes to the URL. */
export function getCurrentRouteName(page: Page) {
  const segment = new URL(page.url()).pathname.split('/').filter(Boolean).at(-1);
  return segment === 'import' ? 'ImportByCode' : segment;
}

export async function openRoute(page: Page, routeName: RouteName) {
  while (!(await page.getByRole('tablist').isVisible()))
    await pressButton(page, /^(Back|Leave flight view)$/);
  const [tab, ...buttonNames] = ROUTE_PATHS[routeName];
  await openTab(page, tab);
  for (const buttonName of buttonNames) await pressButton(page, buttonName);
}
