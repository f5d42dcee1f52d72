import type { SpeedName } from '@chockmark/core/aircraft/speeds';
import type { ItemContent } from '@chockmark/core/checklists/checklist';

/** A5 portrait in points. The card draws its own margin. */
export const CARD_PAGE_SIZE = { width: 420, height: 595, margin: 0 } as const;

/** Dimensions in points, shared by the style sheet and the height estimates. */
export const CARD_METRICS = {
  pageMargin: 16,
  headerHeight: 30,
  footerHeight: 12,
  columnGap: 9,
  blockGap: 4.5,
  blockBorder: 0.75,
  horizontalPadding: 4,
  titlePadding: 1.5,
  itemPadding: 0.75,
  fontSize: 8,
  lineHeight: 9.75,
} as const;

/**
 * Each role has a colour of its own, from which the import reconstructs a card: fonts differ between
 * phones, and iOS prints no metadata. `label` marks text that is not content.
 */
export const CARD_TEXT_COLORS = {
  title: '#ffffff',
  phase: '#e8e8e8',
  challenge: '#000000',
  response: '#101010',
  heading: '#14284b',
  note: '#202020',
  warning: '#301800',
  label: '#282838',
  star: '#a04000',
  link: '#102060',
} as const;

/** Replaces `CARD_TEXT_COLORS.challenge` in a check that shows a speed. */
export const CARD_SPEED_COLORS: Record<SpeedName, string> = {
  rotate: '#100000',
  climb: '#001000',
  approach: '#000010',
  flapLimit: '#101000',
  bestGlide: '#001010',
};

export const CARD_LABELS = {
  warning: 'WARNING',
  link: '»',
  star: '★',
  continuation: '(continued)',
  continuationNote: 'Continues in the next column',
} as const;

export interface CardItem extends ItemContent {
  /** The text that the aircraft's speed adds to the response, or ''. */
  responseSuffix: string;
}

const {
  pageMargin,
  headerHeight,
  footerHeight,
  columnGap,
  blockGap,
  blockBorder,
  horizontalPadding,
  titlePadding,
  itemPadding,
  fontSize,
  lineHeight,
} = CARD_METRICS;

/** The layout must also fit at this scale, because a fallback font can be larger. */
const MAX_PRINT_SCALE = 1.07;
/** The unused height is the bottom margin. */
export const COLUMN_HEIGHT_PT = Math.floor(
  CARD_PAGE_SIZE.height / MAX_PRINT_SCALE - pageMargin - headerHeight - footerHeight - lineHeight / 2,
);
export const MIN_LEADER_WIDTH_PT = 8;
const TEXT_WIDTH_PT =
  (CARD_PAGE_SIZE.width / MAX_PRINT_SCALE - 2 * pageMargin - columnGap) / 2 -
  2 * (blockBorder + horizontalPadding);
const BOLD_FONT_SIZE_PT = fontSize * 1.06;

/** Returns the height of a checklist's frame and title bar, including the gap above it. */
export function estimateTitleHeight(title: string): number {
  return blockGap + 2 * (blockBorder + titlePadding) + countLines(title, BOLD_FONT_SIZE_PT) * lineHeight;
}

export function estimateItemHeight(item: CardItem): number {
  const { kind, challenge, isStarred } = item;
  const response = item.response + item.responseSuffix;
  const challengeFontSize = kind === 'heading' || kind === 'warning' ? BOLD_FONT_SIZE_PT : fontSize;
  const prefix = kind === 'warning' || kind === 'link' ? `${CARD_LABELS[kind]} ` : '';
  const challengeText = prefix + challenge + (isStarred ? ` ${CARD_LABELS.star}` : '');
  const width =
    estimateWidth(challengeText, challengeFontSize) +
    MIN_LEADER_WIDTH_PT +
    estimateWidth(response, BOLD_FONT_SIZE_PT);
  const responseLineCount =
    response === '' || width <= TEXT_WIDTH_PT
      ? 0
      : countLines(response, BOLD_FONT_SIZE_PT, TEXT_WIDTH_PT - MIN_LEADER_WIDTH_PT);
  return (countLines(challengeText, challengeFontSize) + responseLineCount) * lineHeight + 2 * itemPadding;
}

function countLines(text: string, fontSizePt: number, lineWidthPt = TEXT_WIDTH_PT): number {
  let lineCount = 0;
  let remainingWidth = -1;
  for (const word of text.split(/\s+/)) {
    const wordWidth = estimateWidth(word, fontSizePt);
    if (wordWidth > remainingWidth) {
      const wordLineCount = Math.max(1, Math.ceil(wordWidth / lineWidthPt));
      lineCount += wordLineCount;
      remainingWidth = wordLineCount * lineWidthPt;
    }
    remainingWidth -= wordWidth + estimateWidth(' ', fontSizePt);
  }
  return lineCount;
}

/** Approximates Helvetica's advance widths by character class. Roboto is slightly narrower. */
function estimateWidth(text: string, fontSizePt: number): number {
  let widthEm = 0;
  for (const character of text) {
    if (/[ fijlrtI.,:;/()'!-]/.test(character)) widthEm += 0.28;
    else if (/[mMW%@★\u2E80-\uFFFF]/.test(character)) widthEm += 0.92;
    else widthEm += character === character.toLowerCase() ? 0.56 : 0.68;
  }
  return widthEm * fontSizePt;
}
