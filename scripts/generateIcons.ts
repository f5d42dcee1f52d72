// `npm run generate:icons`: renders app/assets/logo.svg as the app's icons and splash image.
import { getChromiumLaunchOptions } from '@chockmark/test/browser/support/chromium';
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.join(__dirname, '../app/assets');
const BRAND_BACKGROUND = 'background: #0077CC;';

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** Width of the logo as a percentage of the image. */
  logoPercent: number;
  style: string;
}

const ICON_VARIANTS: IconVariant[] = [
  // iOS requires an opaque square, and rounds the corners itself.
  { fileName: 'icon.png', sizePx: 1024, logoPercent: 76, style: BRAND_BACKGROUND },
  // A launcher's mask leaves only a central circle of 61 % for certain.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoPercent: 44, style: '' },
  // Android uses only the alpha channel, and expects white.
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    logoPercent: 96,
    style: 'filter: brightness(0) invert(1);',
  },
  { fileName: 'favicon.png', sizePx: 96, logoPercent: 84, style: `${BRAND_BACKGROUND} border-radius: 22%;` },
  // Android 12 and later mask the splash image to a circle.
  {
    fileName: 'splash-icon.png',
    sizePx: 1024,
    logoPercent: 68,
    style: `${BRAND_BACKGROUND} border-radius: 50%;`,
  },
];

function renderIconHtml(logoSvg: string, { logoPercent, style }: IconVariant): string {
  return `<div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
    <div style="display: grid; width: ${logoPercent}%">${logoSvg}</div>
  </div>`;
}

async function generateIcons(): Promise<void> {
  const logoSvg = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const variant of ICON_VARIANTS) {
      const page = await browser.newPage({ viewport: { width: variant.sizePx, height: variant.sizePx } });
      await page.setContent(renderIconHtml(logoSvg, variant));
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, variant.fileName), omitBackground: true });
      console.log(`Wrote app/assets/${variant.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
