import { aceFormat } from './ace/aceFormat';
import type { ChecklistFormat } from './checklistFormat';
import { csvFormat } from './csv/csvFormat';
import { textFormat } from './text/textFormat';

/** In order of recognition: formats with a signature come first, and plain text last. */
export const CHECKLIST_FORMATS: readonly ChecklistFormat[] = [aceFormat, csvFormat, textFormat];

/** Returns the accepted formats as a phrase: `Garmin .ace, CSV or text`. */
export function listChecklistFormats(): string {
  const labels = CHECKLIST_FORMATS.map((format) => format.label);
  return `${labels.slice(0, -1).join(', ')} or ${labels.at(-1)}`;
}
