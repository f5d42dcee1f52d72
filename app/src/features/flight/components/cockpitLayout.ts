import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

export const COCKPIT_GAP = 8;

/** For text whose height must not depend on its content, because the checklist would move under a finger. */
export const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
