import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import { expect, getButton, openTab, pressButton, test } from './support/app';
import { launchFlight } from './support/flight';
import { callSimulator } from './support/simulator';

test('a forced alternating timer notifies behind another app, flashes on Nav, and can be switched off', async ({
  page,
}) => {
  await launchFlight(page);
  await expect(getButton(page, 'Start timer')).toBeHidden();
  await pressButton(page, 'Leave flight view');
  await openTab(page, 'Settings');
  await pressButton(page, /^Tank timer/);
  await page.getByRole('radio', { name: 'Alternating' }).click();
  await pressButton(page, 'Decrease: First switch after');
  await page.getByRole('switch', { name: 'Show for all aircraft' }).click();
  await expect(page.getByText('Reminders after 10, 40, 70 min')).toBeVisible();

  await pressButton(page, /^Flight in progress/);
  await pressButton(page, 'Start timer');
  await callSimulator(page, 'setSwitches', { isAppVisible: false });
  await callSimulator(page, 'advance', 10 * MS_PER_MINUTE);
  expect((await callSimulator(page, 'getState')).notifications.displayed).toContainEqual(
    expect.objectContaining({ title: 'Switch tank' }),
  );

  await callSimulator(page, 'setSwitches', { isAppVisible: true });
  await pressButton(page, /^Nearest airfield/);
  await expect(page.getByTestId('reminder-flash')).toBeVisible();
  await getButton(page, 'Switch tank').dblclick();
  await pressButton(page, 'Undo');
  await pressButton(page, 'Switch tank');
  await pressButton(page, 'Back');

  await callSimulator(page, 'advance', 1000);
  await getButton(page, 'Tank 29:59').dblclick();
  await expect(page.getByText('Tank 29:59')).toBeVisible();
  await pressButton(page, 'Timer settings');
  await page.getByRole('radio', { name: 'Off' }).click();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Tank/)).toBeHidden();
  expect((await callSimulator(page, 'getState')).notifications).toMatchObject({ pending: [], displayed: [] });
});
