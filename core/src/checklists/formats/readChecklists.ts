import { CHECKLIST_LIMITS } from '@chockmark/core/checklists/checklist';
import { readCsvTable } from '@chockmark/core/csv/csvTable';
import { InputError } from '@chockmark/core/errors';
import { decodeText } from '@chockmark/core/text/decodeText';
import { assertFileSize, BYTES_PER_MEGABYTE, formatMegabytes } from '@chockmark/core/text/fileSize';
import { type BinaryFileDescription, describeBinaryFile } from '@chockmark/core/text/fileType';
import { normalizeLineEndings } from '@chockmark/core/text/lines';

import { hasAceSignature, readAce } from './ace/readAce';
import { type ChecklistImport, completeImport, type ImportDraft } from './checklistImport';
import { isChecklistHeader } from './csv/checklistColumns';
import { readChecklistTable } from './csv/readChecklistTable';
import { findHeaderlessDelimiter, readHeaderlessTable } from './csv/readHeaderlessTable';
import { readPlainText } from './text/readPlainText';

/** Callers check a picked file's size against this before they load it. */
export const MAX_CHECKLIST_FILE_BYTES = 2 * BYTES_PER_MEGABYTE;
const MAX_LINE_COUNT = 20_000;
const HEADER_SEARCH_LENGTH = 20_000;
const DEFAULT_TITLE = 'Imported checklist';

const FORMAT_ADVICE = 'Choose a text, CSV or Garmin .ace file.';
const ADVICE_BY_FILE_TYPE: Record<BinaryFileDescription, string> = {
  'a photo': FORMAT_ADVICE,
  'a PDF': 'Open it, copy the text of the checklists and paste it here.',
  'a spreadsheet workbook': 'Save it as “CSV UTF-8”, or copy its cells and paste them here.',
  'a word processor document': 'Copy its text and paste it here.',
  'an office document': 'Copy its text or cells and paste them here.',
  'a compressed archive': FORMAT_ADVICE,
};

const MARKUP_PATTERN = /^\s*(?:<[?!a-z]|\{\s*"|\[\s*\{)/i;
const CODE_FENCE_PATTERN = /^```\w*$/gm;
const MARKDOWN_TABLE_PATTERN = /\| ?:?-{3}/;

/** Reads a text, CSV or Garmin .ace file. Throws an InputError that names the cause if it holds no checklist. */
export function readChecklistFile(bytes: Uint8Array, fileName: string): ChecklistImport {
  // The type comes first, because most photos also exceed the size limit.
  const fileType = describeBinaryFile(bytes);
  if (fileType) throw new InputError(`This file is ${fileType}. ${ADVICE_BY_FILE_TYPE[fileType]}`);
  assertFileSize(bytes.length, MAX_CHECKLIST_FILE_BYTES);
  if (bytes.length === 0) throw new InputError('This file is empty.');
  const defaultTitle =
    fileName
      .replace(/\.\w+$/, '')
      .replaceAll('_', ' ')
      .slice(0, CHECKLIST_LIMITS.maxTitleLength)
      .trim() || DEFAULT_TITLE;
  if (hasAceSignature(bytes)) return completeImport(readAce(bytes), defaultTitle);
  if (/\.ace$/i.test(fileName)) {
    throw new InputError('This file does not start like a Garmin .ace checklist. Copy or export it again.');
  }
  if (/\.(?:fmd|gplts)$/i.test(fileName)) {
    throw new InputError(`ForeFlight and Garmin Pilot encrypt their checklist files. ${FORMAT_ADVICE}`);
  }
  return completeImport(readText(decodeText(bytes), /\.csv$/i.test(fileName)), defaultTitle);
}

/** Reads pasted text or spreadsheet cells. Throws an InputError that names the cause if it holds no checklist. */
export function readChecklistText(text: string): ChecklistImport {
  if (text.length > MAX_CHECKLIST_FILE_BYTES) {
    throw new InputError(`This text is too long. The limit is ${formatMegabytes(MAX_CHECKLIST_FILE_BYTES)}.`);
  }
  return completeImport(readText(text, false), DEFAULT_TITLE);
}

function readText(rawText: string, isCsvFile: boolean): ImportDraft {
  const text = normalizeLineEndings(rawText).replace(CODE_FENCE_PATTERN, '');
  if (text.includes('\0') || MARKUP_PATTERN.test(text)) {
    throw new InputError(`No checklist was found: this is data of another program. ${FORMAT_ADVICE}`);
  }
  const lines = text.split('\n', MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    throw new InputError(`There are too many lines to import. The limit is ${MAX_LINE_COUNT}.`);
  }
  if (isCsvFile || !MARKDOWN_TABLE_PATTERN.test(text)) {
    const table = readCsvTable(text, isChecklistHeader, HEADER_SEARCH_LENGTH);
    if (table) return readChecklistTable(table);
    const delimiter = findHeaderlessDelimiter(lines, isCsvFile);
    if (delimiter !== null) return readHeaderlessTable(text, delimiter);
  }
  return readPlainText(lines.map((line, lineIndex) => ({ lineNumber: lineIndex + 1, text: line })));
}
