import { InputError } from '@chockmark/core/errors';

import { findColumnIndex, hasColumn, indexColumns } from './csvColumns';
import { getCell } from './csvRows';
import { findCsvTable, readCsvTable } from './csvTable';

const isHeader = (columns) => hasColumn(columns, 'Date') && hasColumn(columns, 'Total');
const readCells = (text) => readCsvTable(text, isHeader)!.rows.map((row) => row.cells);

describe('readCsvTable', () => {
  it.each([',', ';', '\t', '|'])('detects the delimiter %j below title rows', (delimiter) => {
    const table = 'Date,Total\n2026-05-01,1:10'.replaceAll(',', delimiter);
    expect(readCells(`Log, 2026; club | private, solo, dual\n\n${table}`)).toEqual([['2026-05-01', '1:10']]);
  });

  it('does not split at decimal commas', () => {
    expect(readCells('Date;Total;Fuel, l\n1,0;1,5;30,5')).toEqual([['1,0', '1,5', '30,5']]);
  });

  it('detects the delimiter of a padded single column', () => {
    const table = readCsvTable('Date;;\n1 May, 2026;;', (columns) => hasColumn(columns, 'Date'))!;
    expect(getCell(table.rows[0], 0)).toBe('1 May, 2026');
  });

  it.each(['\n', '\r\n', '\r', '\r\r\n'])('numbers source lines that end in %j', (lineEnding) => {
    const lines = ['\uFEFFsep=;', '"Date";Total', '', 'a;"two', 'lines"', ' ; ;', 'b;c', ''];
    expect(readCsvTable(lines.join(lineEnding), isHeader)).toMatchObject({
      preambleRows: [],
      header: { lineNumber: 2 },
      rows: [
        { lineNumber: 4, cells: ['a', 'two\nlines'] },
        { lineNumber: 7, cells: ['b', 'c'] },
      ],
    });
  });

  it.each(['c,d', 'c,"d"'])('names the line of an unclosed quote followed by %j', (lastLine) => {
    const readTable = () => readCells(`Date,Total\n"a\nb","open\n${lastLine}\n`);
    expect(readTable).toThrow(InputError);
    expect(readTable).toThrow('Line 3 ');
  });

  it.each(['', 'a,b\n1,2'])('returns null for %j, which has no header', (text) => {
    expect(readCsvTable(text, isHeader)).toBeNull();
  });

  it('searches only headerSearchLength characters for the header, but reads all rows', () => {
    const text = `Title\nDate,Total\n${'a,b\n'.repeat(50)}`;
    expect(readCsvTable(text, isHeader, 20)!.rows).toHaveLength(50);
    expect(readCsvTable(text, isHeader, 10)).toBeNull();
  });

  it('exposes a second table in the preamble', () => {
    const { preambleRows } = readCsvTable('Aircraft\nID,Type\nN1,C172\n\nDate,Total\na,b', isHeader)!;
    const aircraftTable = findCsvTable(preambleRows, (columns) => hasColumn(columns, 'Type'));
    expect(aircraftTable!.rows).toEqual([{ lineNumber: 3, cells: ['N1', 'C172'] }]);
  });
});

describe('findColumnIndex', () => {
  const columns = indexColumns([' TAIL_NUMBER ', 'Départ', 'Block\noff (UTC)', 'Depart', '']);

  it.each([
    [['Tail number'], 0],
    [['From', 'depart'], 1],
    [['BlockOffUtc', 'Tail number'], 2],
    [['Remarks', ''], null],
  ])('resolves %j to %j', (names, expectedIndex) => {
    expect(findColumnIndex(columns, ...names)).toBe(expectedIndex);
  });
});

describe('getCell', () => {
  it('trims a cell and returns an empty string for a missing one', () => {
    const row = { lineNumber: 1, cells: [' a ', "'tis"] };
    expect([0, 1, 2, null].map((columnIndex) => getCell(row, columnIndex))).toEqual(['a', "'tis", '', '']);
  });
});
