import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each window would otherwise load the address bar's popups, which takes about a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own, which disables these background requests and paint holding.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'PaintHolding',
];

/** Selects the Chromium at `CHROMIUM_PATH`, else the one on `PATH`. Throws if there is none. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return {
    executablePath,
    args: [
      // Phones do not hint fonts, and hinting changes the width of text.
      '--font-render-hinting=none',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}
