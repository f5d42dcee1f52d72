import { decodeText } from './decodeText';

describe('decodeText', () => {
  it('decodes UTF-8 without its byte order mark', () => {
    expect(decodeText(Buffer.from('\uFEFFFlaps 10°'))).toBe('Flaps 10°');
  });

  it.each([Buffer.from('10°', 'latin1'), Buffer.from('\uFEFF10', 'utf16le')])(
    'explains how to save text of another encoding',
    (bytes) => expect(() => decodeText(bytes)).toThrow('Save it again as “CSV UTF-8”'),
  );
});
