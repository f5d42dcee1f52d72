import type { ParsedFile } from '@chockmark/core/checklists/formats/checklistImport';
import { InputError } from '@chockmark/core/errors';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';

import { extractPages } from './extraction/extractPages';
import { readLayout } from './layout/readLayout';
import { isKneeboardCard, readCard } from './readCard';

const EXTRACTION_FRACTION = 0.8;

export async function readPdf(bytes: Uint8Array, reportProgress?: ReportProgress): Promise<ParsedFile> {
  const pages = await extractPages(bytes, scaleProgress(reportProgress, 0, EXTRACTION_FRACTION));
  // A scanner may stamp its name on each page.
  if (pages.every(({ phrases }) => phrases.length < 2)) {
    throw new InputError(
      'This PDF is a scan or a picture, so it has no text to read. Ask for the original file, or copy the text with the phone’s camera and paste it here.',
    );
  }
  return isKneeboardCard(pages)
    ? readCard(pages)
    : readLayout(pages, scaleProgress(reportProgress, EXTRACTION_FRACTION, 1));
}
