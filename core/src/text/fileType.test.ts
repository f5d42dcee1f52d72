import { describeBinaryFile } from './fileType';

describe('describeBinaryFile', () => {
  it.each([
    ['\xFF\xD8\xFF\xE0\0\x10JFIF', 'a photo'],
    ['\x89PNG\r\n', 'a photo'],
    ['\0\0\0\x18ftypheic', 'a photo'],
    ['%PDF-1.7\n', 'a PDF'],
    ['PK\x03\x04\n[Content_Types].xml\0xl/workbook.xml', 'a spreadsheet workbook'],
    ['PK\x03\x04\nword/document.xml', 'a word processor document'],
    ['{\\rtf1\\ansi', 'a word processor document'],
    ['\xD0\xCF\x11\xE0\xA1', 'an office document'],
    ['\x1F\x8B\x08', 'a compressed archive'],
    ['PK-ABC checklist', null],
    ['', null],
  ])('describes %j as %j', (content, expectedDescription) => {
    expect(describeBinaryFile(Buffer.from(content, 'latin1'))).toBe(expectedDescription);
  });
});
