import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import { InputError } from '@chockmark/core/errors';
import escapeHtml from 'escape-html';

import { CARD_LABELS, CARD_SPEED_COLORS, type CardItem } from './cardMetrics';
import { CARD_STYLES } from './cardStyles';
import { type CardBlock, type CardPage, paginateCard } from './paginateCard';

export interface KneeboardCard {
  aircraft: Pick<Aircraft, 'tailNumber' | 'type' | 'speeds' | 'speedUnit'>;
  checklists: readonly ChecklistContent[];
  /** Printed on each page, so that an outdated card can be told from the current one. */
  printDate: string;
}

/** Returns a self-contained HTML document of `CARD_PAGE_SIZE` pages. Throws an InputError if there is no item. */
export function renderKneeboardCard(card: KneeboardCard): string {
  const pages = paginateCard(card.checklists, card.aircraft);
  if (pages.length === 0)
    throw new InputError('There is nothing to print yet. Add a checklist with items first.');
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(card.aircraft.tailNumber)} checklists</title>
<style>${CARD_STYLES}</style>
</head>
<body>
${pages.map((page, pageIndex) => renderPage(page, card, `${pageIndex + 1} of ${pages.length}`)).join('\n')}
</body>
</html>`;
}

function renderPage(
  { isEmergency, columns }: CardPage,
  { aircraft, printDate }: KneeboardCard,
  pageLabel: string,
): string {
  return `<section class="page${isEmergency ? ' emergency' : ''}">
<header>
<h1>${escapeHtml(aircraft.tailNumber)}</h1>
<span>${escapeHtml(aircraft.type)}</span>
<strong>${isEmergency ? 'Emergency' : 'Normal procedures'}</strong>
</header>
<div class="columns">
${columns.map((blocks) => `<div class="column">${blocks.map(renderBlock).join('\n')}</div>`).join('\n')}
</div>
<footer>
<span>The flight manual takes precedence. Printed ${escapeHtml(printDate)} with Chockmark.</span>
<span>Page ${pageLabel}</span>
</footer>
</section>`;
}

function renderSpan(className: string, text: string): string {
  return text && `<span class="${className}">${escapeHtml(text)}</span>`;
}

function renderBlock({ title, phaseLabel, items, hasPreviousPart, hasNextPart }: CardBlock): string {
  const titleSuffix = hasPreviousPart
    ? renderSpan('label', CARD_LABELS.continuation)
    : renderSpan('phase', phaseLabel);
  const note = hasNextPart
    ? `<li class="heading">${renderSpan('label', CARD_LABELS.continuationNote)}</li>`
    : '';
  return `<article><h2>${escapeHtml(title)} ${titleSuffix}</h2><ul>${items.map(renderItem).join('')}${note}</ul></article>`;
}

function renderItem({ kind, challenge, response, responseSuffix, isStarred, speedName }: CardItem): string {
  // The label keeps these kinds recognisable in a monochrome print.
  const label = kind === 'warning' || kind === 'link' ? `${renderSpan('label', CARD_LABELS[kind])} ` : '';
  const star = isStarred ? `&nbsp;${renderSpan('star', CARD_LABELS.star)}` : '';
  const style = speedName && kind === 'check' ? ` style="color: ${CARD_SPEED_COLORS[speedName]}"` : '';
  const responseText = escapeHtml(response) + renderSpan('label', responseSuffix);
  const responseHtml = responseText && `<span class="response"><span>${responseText}</span></span>`;
  return `<li class="${kind}"><span${style}>${label}${escapeHtml(challenge)}${star}</span>${responseHtml}</li>`;
}
