import {
  type ChecklistFormat,
  MAX_TEXT_FILE_BYTES,
} from '@chockmark/core/checklists/formats/checklistFormat';
import { readCsvTable } from '@chockmark/core/csv/csvTable';

import { isChecklistHeader } from './checklistColumns';
import { readChecklistTable } from './readChecklistTable';
import { findHeaderlessDelimiter, readHeaderlessTable } from './readHeaderlessTable';

const HEADER_SEARCH_LENGTH = 20_000;

/** A CSV file, or cells that were copied from a spreadsheet. */
export const csvFormat: ChecklistFormat = {
  label: 'CSV',
  maxByteCount: MAX_TEXT_FILE_BYTES,
  findReader({ fileName, getText }) {
    const text = getText();
    const isCsvFile = /\.csv$/i.test(fileName);
    const table = readCsvTable(text, isChecklistHeader, HEADER_SEARCH_LENGTH);
    if (table) return () => readChecklistTable(table);
    const delimiter = findHeaderlessDelimiter(text.split('\n'), isCsvFile);
    return delimiter === null ? null : () => readHeaderlessTable(text, delimiter);
  },
};
