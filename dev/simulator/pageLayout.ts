/**
 * `framed` shows the app in an iframe beside the panel, so that the app measures a phone-sized window.
 * `inline` runs the app in this window above the panel's handle, and `hidden` without any panel.
 */
export type PageLayout = 'framed' | 'inline' | 'hidden';

export const APP_FRAME_NAME = 'chockmark-app';

/** The same breakpoint as in simulatorPage.css. */
const MIN_FRAMED_WIDTH_PX = 900;
const PANEL_PARAMETER = 'simulator';

export function isAppFrame(): boolean {
  return window.name === APP_FRAME_NAME;
}

/** `?simulator=hidden` holds for the tab until `?simulator=shown`, because the navigator rewrites the URL. */
export function selectPageLayout(): PageLayout {
  const parameterValue = new URLSearchParams(window.location.search).get(PANEL_PARAMETER);
  if (parameterValue !== null) sessionStorage.setItem(PANEL_PARAMETER, parameterValue);
  if (isAppFrame() || sessionStorage.getItem(PANEL_PARAMETER) === 'hidden') return 'hidden';
  return window.innerWidth >= MIN_FRAMED_WIDTH_PX ? 'framed' : 'inline';
}
