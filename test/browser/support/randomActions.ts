import { MS_PER_SECOND } from '@chockmark/core/time/units';
import type { Page } from '@playwright/test';
import fc from 'fast-check';

import { expect, getButton } from './app';
import { callSimulator } from './simulator';

/** `choice` is a random non-negative integer. Returns a description of what was done. */
export type Action = (page: Page, choice: number) => Promise<string>;

const TYPED_TEXTS = [
  '',
  '0',
  '3',
  '942',
  '23:59',
  '1,5',
  '-1',
  '31.4.2026',
  '1 Mar 2026',
  'EDMA',
  'd-efgh',
  'pilot@example.org',
  'Fuel - BOTH',
  '=1+1 "ä" <b>✈',
  'Long '.repeat(60),
];
/** A control that was never used is this many times as probable as one that was used once. */
const UNUSED_CONTROL_WEIGHT = 8;

/** Runs in the page. Scrolls a random control into view, and returns its centre and the control that is on top there. */
function locateRandomControl({ choice, unusedWeight }) {
  const selector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  const getName = (element) =>
    (element?.ariaLabel ?? element?.innerText ?? '').replace(/[\s\p{Private_Use}]+/gu, ' ').trim();
  const controls = [...document.querySelectorAll(selector)].filter(
    (element) =>
      element.checkVisibility() && !element.closest('[inert], [aria-hidden=true], [aria-disabled=true]'),
  );
  // Kept in sessionStorage across reloads. Numbered rows and check boxes each count as one control.
  const getKey = (element) =>
    `use-count ${element.role === 'checkbox' ? element.role : getName(element).replace(/\d.*/, '')}`;
  const keys = controls.map(getKey);
  const weights = keys.map(
    (key) => (sessionStorage[key] ? 1 : unusedWeight) / keys.filter((other) => other === key).length,
  );
  let remainingWeight = ((choice % 10_000) / 10_000) * weights.reduce((sum, weight) => sum + weight);
  const control = controls.find((_control, index) => (remainingWeight -= weights[index]) < 0);
  sessionStorage[getKey(control)] = true;

  control.scrollIntoView({ block: 'center', behavior: 'instant' });
  const { left, top, width, height } = control.getBoundingClientRect();
  const [x, y] = [left + width / 2, top + height / 2];
  const target = document.elementFromPoint(x, y)?.closest(selector);
  return { x, y, name: getName(target), isTextField: target?.matches(':read-write') };
}

const tapControl: Action = async (page, choice) => {
  const { x, y, name, isTextField } = await page.evaluate(locateRandomControl, {
    choice,
    unusedWeight: UNUSED_CONTROL_WEIGHT,
  });
  await page.touchscreen.tap(x, y);
  if (!isTextField) return `tap ${name}`;
  const text = TYPED_TEXTS[choice % TYPED_TEXTS.length];
  await page.keyboard.press('ControlOrMeta+A');
  await (text ? page.keyboard.insertText(text) : page.keyboard.press('Delete'));
  return `type "${text.slice(0, 20)}" in ${name}`;
};

const goBack: Action = async (page) => {
  await page.evaluate(async () => {
    if (navigation.canGoBack) await navigation.back().finished.catch(() => null);
  });
  return 'back';
};

export const reloadApp: Action = async (page) => {
  await page.reload();
  // An open emergency is restored, and has no Emergency button.
  await expect(getButton(page, /^(Emergency|Back)$/).first()).toBeVisible();
  return 'reload';
};

const advanceTrack: Action = async (page, choice) => {
  const { playback } = await callSimulator(page, 'getState');
  if (playback.elapsedMs === playback.durationMs) await callSimulator(page, 'loadScenario', 'circuits');
  const durationS = 5 + (choice % 400);
  await callSimulator(page, 'advance', durationS * MS_PER_SECOND);
  return `advance ${durationS} s`;
};

const setFailures: Action = async (page, choice) => {
  const switches = { isGpsLost: choice % 3 === 0, isConnected: choice % 2 === 0 };
  await callSimulator(page, 'setSwitches', switches);
  return `set ${JSON.stringify(switches)}`;
};

const ACTION_WEIGHTS: [Action, number][] = [
  [tapControl, 80],
  [advanceTrack, 6],
  [goBack, 8],
  [setFailures, 4],
  [reloadApp, 2],
];

export function generateActions(seed: number, actionCount: number) {
  const actionArbitrary = fc.oneof(
    ...ACTION_WEIGHTS.map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  );
  return fc.sample(fc.noBias(fc.tuple(actionArbitrary, fc.nat())), { seed, numRuns: actionCount });
}
