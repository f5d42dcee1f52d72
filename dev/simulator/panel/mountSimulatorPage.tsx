import './simulatorPage.css';

import { createRoot } from 'react-dom/client';

import { SimulatorPage } from './SimulatorPage';

/**
 * `framed` shows the app in an iframe beside the panel, so that the app measures a phone-sized window.
 * `inline` runs the app in this window above the panel's handle, and `hidden` without any panel.
 */
export type PageLayout = 'framed' | 'inline' | 'hidden';

/** The same breakpoint as in simulatorPage.css. */
const MIN_FRAMED_WIDTH_PX = 900;

export function selectPageLayout(): PageLayout {
  if (new URLSearchParams(window.location.search).get('simulator') === 'hidden') return 'hidden';
  return window.innerWidth >= MIN_FRAMED_WIDTH_PX ? 'framed' : 'inline';
}

export function mountSimulatorPage(layout: Exclude<PageLayout, 'hidden'>): void {
  const frameUrl = new URL(window.location.href);
  frameUrl.searchParams.set('simulator', 'hidden');
  document.body.classList.add(`layout-${layout}`);
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(<SimulatorPage frameUrl={layout === 'framed' ? frameUrl.href : null} />);
}
