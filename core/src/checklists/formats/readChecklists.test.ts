import { InputError } from '@chockmark/core/errors';
import fc from 'fast-check';

import { MAX_TEXT_FILE_BYTES } from './checklistFormat';
import { readChecklistFile, readChecklistText } from './readChecklists';

const OVERSIZED_TEXT = 'a'.repeat(MAX_TEXT_FILE_BYTES + 1);

describe('readChecklistFile', () => {
  it.each([
    ['large.txt', 'The limit is 2 MB', OVERSIZED_TEXT],
    ['photo.jpg', 'This file is a photo', `\xFF\xD8\xFF${OVERSIZED_TEXT}`],
    ['cut.json', 'efis-editor file is damaged', '{"groups": ['],
    ['lists.xlsx', 'spreadsheet workbook', 'PK\x03\x04xl/workbook.xml'],
    ['lists.fmd', 'encrypt', '\x93\x01'],
    ['renamed.ace', 'does not start like a Garmin', 'Fuel - ON'],
    ['latin1.txt', 'not UTF-8', 'Flaps - 10°'],
    ['empty.txt', 'empty', ''],
    ['blank.txt', 'No checklist was found', ' \n\n-----\n'],
    ['unnamed.csv', 'Name its columns', 'Checklist,Response\nTaxi,ON'],
    ['header.csv', 'the column “Challenge” is empty', 'Challenge,Response\n'],
    ['logbook.csv', 'Name its columns', 'Date,Aircraft,From,To,Off,On,Landings\n'],
    ['track.gpx', 'data of another program', '<?xml version="1.0"?>\n<gpx/>'],
    ['quote.csv', 'Line 2 has a cell', 'Item,Action\n"Fuel,ON\n'],
    ['items.txt', 'has 501 items. The limit is 500', 'Fuel - ON\n'.repeat(501)],
    ['checklists.txt', 'The limit is 200', '# Taxi\nFuel - ON\n# Climb\nFuel - ON\n'.repeat(101)],
    ['lines.txt', 'too many lines', '\n'.repeat(20_001)],
    ['title.txt', 'title on line 1 is too long', `# ${'a'.repeat(121)}\nFuel - ON`],
  ])('rejects %s with %j', async (fileName, expectedMessage, content) => {
    const result = readChecklistFile(Buffer.from(content, 'latin1'), fileName);
    await expect(result).rejects.toThrow(InputError);
    await expect(result).rejects.toThrow(expectedMessage);
  });
});

describe('readChecklistText', () => {
  it('rejects text over the size limit', async () => {
    await expect(readChecklistText(OVERSIZED_TEXT)).rejects.toThrow('The limit is 2 MB');
  });

  it('reports overlong items and imports the others', async () => {
    const text = `Taxi\n${'A'.repeat(1001)} - ON\nFuel - ${'A'.repeat(501)}\nBrakes - TEST`;
    expect(await readChecklistText(text)).toMatchObject({
      checklists: [{ items: [{ challenge: 'Brakes' }] }],
      skippedLines: [
        { lineNumber: 2, reason: 'Longer than 1000 characters' },
        { lineNumber: 3, reason: 'The response is longer than 500 characters' },
      ],
    });
  });

  it('imports or reports every word', async () => {
    const lineArbitrary = fc
      .tuple(
        fc.constantFrom('', '', '', '  ', '1. ', '2. ', '- ', '# ', 'NOTE: ', '.... ', '\f'),
        fc.constantFrom(
          '',
          '',
          'W@',
          'w@',
          'W@ - W@',
          'W@ .... W@',
          'W@\tW@',
          'W@\tW@\tW@',
          'W@:',
          'W@ ....',
          'W@ (w@',
          'Taxi W@',
          'Item\tAction',
          'WARNING',
          '-----',
          '12',
        ),
      )
      .map((parts) => parts.join(''));
    await fc.assert(
      fc.asyncProperty(fc.array(lineArbitrary, { maxLength: 20 }), async (lines) => {
        let wordCount = 0;
        const text = [...lines, '', 'Cruise', '1. Trim .... SET']
          .join('\n')
          .replace(/@/g, () => `Q${wordCount++}Q`);
        const output = JSON.stringify(await readChecklistText(text));
        expect((text.match(/Q\d+Q/g) ?? []).filter((word) => !output.includes(word))).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});
