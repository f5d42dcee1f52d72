import { aceFormat } from './ace/aceFormat';
import type { ChecklistFormat } from './checklistFormat';
import { csvFormat } from './csv/csvFormat';
import { dynonFormat, grtFormat } from './efis/displayFormats';
import { efisJsonFormat } from './efis/efisJsonFormat';
import { markdownFormat } from './markdown/markdownFormat';
import { pdfFormat } from './pdf/pdfFormat';
import { textFormat } from './text/textFormat';

/** In order of recognition: formats with a signature come first, and plain text last. */
export const CHECKLIST_FORMATS: readonly ChecklistFormat[] = [
  pdfFormat,
  aceFormat,
  efisJsonFormat,
  dynonFormat,
  grtFormat,
  markdownFormat,
  csvFormat,
  textFormat,
];

/** Returns the accepted formats as a phrase: `PDF, CSV or text`. */
export function listChecklistFormats(): string {
  const labels = CHECKLIST_FORMATS.map((format) => format.label);
  return `${labels.slice(0, -1).join(', ')} or ${labels.at(-1)}`;
}
