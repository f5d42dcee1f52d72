import { SPEED_NAMES } from '@chockmark/core/aircraft/speeds';
import { CHECKLIST_PHASES, copyItemContent, type ItemContent } from '@chockmark/core/checklists/checklist';
import {
  CARD_METRICS,
  CARD_SPEED_COLORS,
  CARD_TEXT_COLORS,
} from '@chockmark/core/checklists/formats/card/cardMetrics';
import type { ParsedChecklist, ParsedFile } from '@chockmark/core/checklists/formats/checklistImport';
import { recognizePhase } from '@chockmark/core/checklists/formats/proposePhase';
import { appendText } from '@chockmark/core/checklists/formats/text/joinWrappedLines';
import { expandLigatures } from '@chockmark/core/checklists/formats/text/parseLine';
import { PHASE_LABELS } from '@chockmark/core/checklists/phaseLabels';
import { groupItems } from '@chockmark/core/groupItems';
import { getQuantile } from '@chockmark/core/statistics';

import { groupRows, type Row } from './layout/rows';
import { getExtent, type PdfPage } from './pdfPage';

/** The text of one title bar or item, by colour. */
type CardEntry = Map<string, string>;

const ITEM_PITCH_EM = (CARD_METRICS.lineHeight + CARD_METRICS.itemPadding) / CARD_METRICS.fontSize;

/** Cards of version 1 have bold black responses instead of a colour per role, and are read like any other PDF. */
export function isKneeboardCard(pages: readonly PdfPage[]): boolean {
  const phrases = pages.flatMap((page) => page.phrases);
  return (
    phrases.some(({ text }) => text.endsWith('with Chockmark.')) &&
    !phrases.some(({ style }) => style.font.isBold && style.color === CARD_TEXT_COLORS.challenge)
  );
}

/** Reads Chockmark's own kneeboard card exactly, from the colour that each role has. */
export function readCard(pages: readonly PdfPage[]): ParsedFile {
  const checklists: ParsedChecklist[] = [];
  pages.flatMap(readEntries).forEach((entry, entryIndex) => {
    const lineNumber = entryIndex + 1;
    const title = entry.get(CARD_TEXT_COLORS.title);
    const item = readItem(entry);
    if (title !== undefined && !entry.has(CARD_TEXT_COLORS.label)) {
      const phase = CHECKLIST_PHASES.find(
        (candidate) => PHASE_LABELS[candidate] === entry.get(CARD_TEXT_COLORS.phase),
      );
      checklists.push({
        lineNumber,
        title,
        groupTitle: '',
        phase: phase ?? recognizePhase(title) ?? undefined,
        items: [],
      });
    } else if (item.challenge + item.response !== '') {
      checklists.at(-1)?.items.push({ lineNumber, ...item });
    }
  });
  return { checklists, skippedLines: [] };
}

function readEntries({ phrases }: PdfPage): CardEntry[] {
  const { left, right } = getExtent(phrases);
  // The header and the footer are set in other sizes than the checklists.
  const bodySize = getQuantile(
    phrases.map(({ style }) => style.size),
    0.5,
  );
  const bodyPhrases = phrases.filter(({ style }) => Math.abs(style.size / bodySize - 1) < 0.05);
  const columns = groupItems(bodyPhrases, (phrase) => phrase.left < (left + right) / 2);
  return [true, false].flatMap((isLeftColumn) => {
    const entries: CardEntry[] = [];
    let previousRow: Row | undefined;
    for (const row of groupRows(columns.get(isLeftColumn) ?? [])) {
      if (!previousRow || row.baseline - previousRow.baseline > ITEM_PITCH_EM * row.size)
        entries.push(new Map());
      const entry = entries.at(-1);
      for (const [color, text] of getTextsByColor(row))
        entry?.set(color, appendText(entry.get(color) ?? '', expandLigatures(text.trim())));
      previousRow = row;
    }
    return entries;
  });
}

function getTextsByColor({ phrases, size }: Row): CardEntry {
  const texts: CardEntry = new Map();
  phrases.forEach(({ runs, left }, phraseIndex) => {
    const followsSpace = left - (phrases[phraseIndex - 1]?.right ?? left) > size / 10;
    runs.forEach(({ text, style: { color } }, runIndex) => {
      texts.set(color, `${texts.get(color) ?? ''}${followsSpace && runIndex === 0 ? ' ' : ''}${text}`);
    });
  });
  return texts;
}

function readItem(entry: CardEntry): ItemContent {
  const kind =
    (['heading', 'note', 'warning', 'link'] as const).find((role) => entry.has(CARD_TEXT_COLORS[role])) ??
    'check';
  const speedName = SPEED_NAMES.find((name) => entry.has(CARD_SPEED_COLORS[name]));
  const challengeRole = kind === 'check' || kind === 'link' ? 'challenge' : kind;
  return copyItemContent({
    kind,
    challenge: entry.get(speedName ? CARD_SPEED_COLORS[speedName] : CARD_TEXT_COLORS[challengeRole]) ?? '',
    response: entry.get(CARD_TEXT_COLORS[kind === 'link' ? 'link' : 'response']) ?? '',
    isStarred: entry.has(CARD_TEXT_COLORS.star),
    speedName,
  });
}
