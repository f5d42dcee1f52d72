import { BACKUP_LIMITS } from '@chockmark/core/backup/backupLimits';
import { createJsonValidator } from '@chockmark/core/backup/jsonLimits';
import { readBackup } from '@chockmark/core/backup/readBackup';
import { PDF_LIMITS } from '@chockmark/core/checklists/formats/pdf/extraction/pdfLimits';
import { readChecklistFile } from '@chockmark/core/checklists/formats/readChecklists';
import { readTrackFile } from '@chockmark/core/tracks/files/readTrackFile';
import { MAX_TRACK_FIX_COUNT } from '@chockmark/core/tracks/files/trackValues';
import { createPdf } from '@chockmark/test/checklists/createPdf';
import { createPickedFile } from '@chockmark/test/fakes/fakeFileExchange';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

describe('a backup', () => {
  const { nestingDepth, recordCount, recordValueCount, valueCount } = BACKUP_LIMITS;
  const createArray = (element, length) => `[${Array(length).fill(element)}]`;

  function readEntries(texts) {
    const entries = Object.fromEntries(
      texts.map((text, index) => [`checklists/${index}.json`, strToU8(text)]),
    );
    const index = { formatVersion: 2, createdAt: '2026-11-01T09:00:00Z', entryNames: Object.keys(entries) };
    entries['chockmark-backup.json'] = strToU8(JSON.stringify(index));
    return readBackup(createPickedFile('backup.zip', zipSync(entries, { level: 0 })));
  }

  it.each([
    ['depth of nesting', () => ['['.repeat(nestingDepth.max + 1)]],
    ['number of records', () => Array(2).fill(createArray('{}', recordCount.max / 2 + 1))],
    ['number of values in one record', () => [`[${createArray(0, recordValueCount.max + 1)}]`]],
    ['number of values', () => Array(25).fill(`[${createArray(0, valueCount.max / 25 + 1)}]`)],
  ])('is refused above the limit on its %s', (label, createTexts) =>
    expect(readEntries(createTexts())).rejects.toThrow(`too large (${label}:`),
  );

  it('has no limit on the content of a string', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'[{,"\\é') });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const json = JSON.stringify([{ [text]: text, remarks: text + '['.repeat(nestingDepth.max) }]);
        expect(() => createJsonValidator()(strToU8(json))).not.toThrow();
      }),
    );
  });
});

it.each([
  ['<gpx>', '<trkpt/>', 'too many positions'],
  ['<kml>', '<coord/>', 'too many positions'],
  ['lat,lon,timestamp\n', '1,1,1\n', 'too many positions'],
  ['<gpx><trkpt', ' a', 'more than 100 attributes'],
])('refuses the track %j with too many of %j', (header, element, message) =>
  expect(readTrackFile(strToU8(header + element.repeat(MAX_TRACK_FIX_COUNT + 1)))).rejects.toThrow(message),
);

describe('a PDF', () => {
  /** Draws 10^9 operators from 9 small objects. */
  function drawNestedForms(pdf) {
    let form;
    for (let depth = 0; depth < 9; depth++) {
      form = pdf.ref({
        Subtype: 'Form',
        BBox: [0, 0, 9, 9],
        Resources: { XObject: form ? { X: form } : {} },
      });
      form.end((depth === 0 ? '1 w ' : '/X Do ').repeat(10));
    }
    pdf.page.xobjects.X = form;
    pdf.addContent('/X Do');
  }

  it.each([
    ['nested forms', drawNestedForms],
    ['a large stream', (pdf) => pdf.addContent(' '.repeat(PDF_LIMITS.maxStreamByteCount))],
    [
      'a long text',
      (pdf) =>
        pdf.text('a').addContent(`BT /F1 9 Tf (${'a'.repeat(PDF_LIMITS.maxCharacterCountPerPage)}) Tj ET`),
    ],
  ])('is refused with %s', async (_name, drawPage) => {
    const bytes = await createPdf((pdf) => drawPage(pdf.addPage()));
    await expect(readChecklistFile(bytes, 'club.pdf')).rejects.toThrow('too much text or drawing');
  });
});
