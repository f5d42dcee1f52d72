import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useCockpitMetrics } from '@/theme/useCockpitMetrics';

const MIN_REGULAR_HEIGHT = 700;
const MIN_COMPACT_HEIGHT = 500;
const MIN_LANDSCAPE_WIDTH = 500;
/** On a tablet, the text grows only as far as the window is taller than this. */
const TABLET_SCALED_HEIGHT = 620;
/** The window size that the figures fill at font scale 1. */
const MIN_SCALED_WIDTH = 320;
const MIN_SCALED_HEIGHT = 400;

export interface InstrumentLayout {
  /** `compact` is a small phone, and `dense` a split screen or a phone in landscape. */
  density: 'regular' | 'compact' | 'dense';
  isLandscape: boolean;
  /** Enlarges the text on a tablet. */
  textScale: number;
  /** The largest system font scale at which all figures still fit without scrolling. */
  maxFontScale: number;
  /** The system font scale, limited to `maxFontScale`. */
  fontScale: number;
}

export function useInstrumentLayout(): InstrumentLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(useCockpitMetrics().scale, Math.max(1, height / TABLET_SCALED_HEIGHT));
  const fittingScale = Math.min(width / MIN_SCALED_WIDTH, height / MIN_SCALED_HEIGHT, MAX_BAR_FONT_SCALE);
  const maxFontScale = Math.max(1, fittingScale / textScale);
  const lowDensity = height >= MIN_COMPACT_HEIGHT ? 'compact' : 'dense';
  return {
    density: height >= MIN_REGULAR_HEIGHT ? 'regular' : lowDensity,
    isLandscape: width > height && width >= MIN_LANDSCAPE_WIDTH,
    textScale,
    maxFontScale,
    fontScale: Math.max(1, Math.min(fontScale, maxFontScale)),
  };
}
