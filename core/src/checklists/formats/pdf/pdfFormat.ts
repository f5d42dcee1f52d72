import type { ChecklistFormat } from '@chockmark/core/checklists/formats/checklistFormat';
import { BYTES_PER_MEGABYTE } from '@chockmark/core/text/fileSize';
import { describeBinaryFile } from '@chockmark/core/text/fileType';

export const pdfFormat: ChecklistFormat = {
  label: 'PDF',
  maxByteCount: 20 * BYTES_PER_MEGABYTE,
  findReader({ bytes }) {
    if (describeBinaryFile(bytes) !== 'a PDF') return null;
    return async (reportProgress) => {
      await reportProgress?.(0);
      // PDF.js is 1.4 MB of code, which must not be evaluated at launch.
      const { readPdf } = await import('./readPdf');
      return readPdf(bytes, reportProgress);
    };
  },
};
