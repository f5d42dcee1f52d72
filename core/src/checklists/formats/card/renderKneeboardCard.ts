import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ChecklistContent, ItemContent } from '@chockmark/core/checklists/checklist';
import { InputError } from '@chockmark/core/errors';
import escapeHtml from 'escape-html';

import { CARD_STYLES } from './cardStyles';
import { type CardBlock, type CardPage, paginateCard } from './paginateCard';

export interface KneeboardCard {
  aircraft: Pick<Aircraft, 'tailNumber' | 'type'>;
  checklists: readonly ChecklistContent[];
  /** Printed on each page, so that an outdated card can be told from the current one. */
  printDate: string;
}

/** Returns a self-contained HTML document of `CARD_PAGE_SIZE` pages. Throws an InputError if there is no item. */
export function renderKneeboardCard(card: KneeboardCard): string {
  const pages = paginateCard(card.checklists);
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

function renderBlock({ title, items }: CardBlock): string {
  return `<article><h2>${escapeHtml(title)}</h2><ul>${items.map(renderItem).join('')}</ul></article>`;
}

function renderItem({ kind, challenge, response }: ItemContent): string {
  // The label keeps a warning recognisable in a monochrome print.
  const label = kind === 'warning' ? '<u>WARNING</u> ' : '';
  const responseHtml = response === '' ? '' : `<span class="response">${escapeHtml(response)}</span>`;
  return `<li class="${kind}"><span>${label}${escapeHtml(challenge)}</span>${responseHtml}</li>`;
}
