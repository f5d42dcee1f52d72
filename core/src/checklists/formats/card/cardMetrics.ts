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

/** With the bottom margin, absorbs estimation errors and font differences between iOS and Android. */
const RESERVE_HEIGHT_PT = lineHeight;
export const COLUMN_HEIGHT_PT =
  CARD_PAGE_SIZE.height - 2 * pageMargin - headerHeight - footerHeight - RESERVE_HEIGHT_PT;
export const MIN_LEADER_WIDTH_PT = 8;
const TEXT_WIDTH_PT =
  (CARD_PAGE_SIZE.width - 2 * pageMargin - columnGap) / 2 - 2 * (blockBorder + horizontalPadding);
const BOLD_FONT_SIZE_PT = fontSize * 1.06;

/** Returns the height of a checklist's frame and title bar, including the gap above it. */
export function estimateTitleHeight(title: string): number {
  return (
    blockGap +
    2 * (blockBorder + titlePadding) +
    countLines(title.toUpperCase(), BOLD_FONT_SIZE_PT) * lineHeight
  );
}

export function estimateItemHeight({ kind, challenge, response }: ItemContent): number {
  const challengeFontSize = kind === 'check' || kind === 'note' ? fontSize : BOLD_FONT_SIZE_PT;
  const challengeText = {
    check: challenge,
    note: challenge,
    link: challenge,
    heading: challenge.toUpperCase(),
    warning: `WARNING ${challenge}`,
  }[kind];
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
    else if (/[mMW%@\u2E80-\uFFFF]/.test(character)) widthEm += 0.92;
    else widthEm += character === character.toLowerCase() ? 0.56 : 0.68;
  }
  return widthEm * fontSizePt;
}
