import type { ParsedFile } from '@chockmark/core/checklists/formats/checklistImport';
import { InputError } from '@chockmark/core/errors';
import type { ReportProgress } from '@chockmark/core/progress';

import { extractPages } from './extraction/extractPages';
import { readLayout } from './layout/readLayout';
import { isKneeboardCard, readCard } from './readCard';

export async function readPdf(bytes: Uint8Array, reportProgress?: ReportProgress): Promise<ParsedFile> {
  const pages = await extractPages(bytes, reportProgress);
  if (pages.length === 0) {
    throw new InputError(
      'This PDF is a scan or a picture, so it has no text to read. Ask for the original file, or copy the text with the phone’s camera and paste it here.',
    );
  }
  return isKneeboardCard(pages) ? readCard(pages) : readLayout(pages);
}
