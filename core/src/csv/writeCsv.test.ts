import fc from 'fast-check';

import { readCsvRows } from './csvRows';
import { unescapeFormula } from './formulaEscaping';
import { writeCsv } from './writeCsv';

const cellArbitrary = fc.string({ unit: fc.constantFrom(...'a1é=+-@\'",;|\t\n ') });

describe('writeCsv', () => {
  it('writes a byte order mark and CRLF, and leaves numbers unescaped', () => {
    expect(
      writeCsv([
        ['Zürich', 'a;b'],
        [-12.5, null, '=1+1'],
      ]),
    ).toBe('\uFEFFZürich,"a;b"\r\n-12.5,,"\'=1+1"\r\n');
  });

  it('writes no formula, and every cell reads back unchanged', () => {
    fc.assert(
      fc.property(fc.array(fc.array(cellArbitrary)), (cellsByRow) => {
        const rows = cellsByRow.map((cells) => ['key', ...cells]);
        const rawRows = readCsvRows(writeCsv(rows), ',').map((row) => row.cells);
        expect(rawRows.flat().filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
        expect(rawRows.map((cells) => cells.map(unescapeFormula))).toEqual(rows);
      }),
    );
  });
});
