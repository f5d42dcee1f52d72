import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

export const COCKPIT_GAP = 8;

/** Two lines of a button label fit `COCKPIT_TOUCH_SIZE` up to this scale. */
export const MAX_CONTROL_FONT_SCALE = 1.15;

/** A window whose shorter side exceeds this is a tablet, which is read from the knee. */
const MAX_PHONE_WIDTH = 500;
const MAX_TABLET_SCALE = 1.6;
const MIN_REGULAR_HEIGHT = 640;

/** Enlarges the buttons, badges and banners below it. */
export const ControlScaleContext = createContext(1);

interface CockpitMetrics {
  /** 1 on a phone. On a tablet, checklist text and controls grow by this factor. */
  scale: number;
  /** True on a small phone, in landscape and in a split screen. */
  isShort: boolean;
  /** Height of the Check button and its neighbours. */
  checkButtonHeight: number;
}

export function useCockpitMetrics(): CockpitMetrics {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(MAX_TABLET_SCALE, Math.max(1, Math.min(width, height) / MAX_PHONE_WIDTH));
  const isShort = height < MIN_REGULAR_HEIGHT;
  return { scale, isShort, checkButtonHeight: Math.round((isShort ? 64 : 84) * scale) };
}

/** Whole pixels, so that the heights of rows add up to their offsets. */
export function getTextSize(fontSize: number, scale: number): { fontSize: number; lineHeight: number } {
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(fontSize * scale * 1.28) };
}
