import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 500;
const COMPACT_SCALED_WIDTH = 330;
const LARGE_TEXT_SCALED_WIDTH = 250;

/** Returns the window width that would hold as much text at font scale 1. */
export function useScaledWidth(maxFontScale = Infinity): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, maxFontScale);
}

/** True on a small phone, and on any phone with enlarged text. */
export function useIsCompactWidth(maxFontScale?: number): boolean {
  return useScaledWidth(maxFontScale) < COMPACT_SCALED_WIDTH;
}

/** True if a line holds so few words that rows have no room for decorative icons. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < LARGE_TEXT_SCALED_WIDTH;
}

/** True on a phone in landscape. */
export function useIsCompactHeight(): boolean {
  const { width, height } = useWindowDimensions();
  return height < COMPACT_WINDOW_HEIGHT && width >= COMPACT_WINDOW_HEIGHT;
}
