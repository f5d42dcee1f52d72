import fc from 'fast-check';

import { createShareLink, parseShareCode, SHARE_CODE_ALPHABET } from './shareCode';

const codeArbitrary = fc.string({
  unit: fc.constantFrom(...SHARE_CODE_ALPHABET),
  minLength: 8,
  maxLength: 8,
});

it('reads a code in lower case with any separator', () => {
  const separatorArbitrary = fc.constantFrom('', ' ', '-', ' - ', '\n', '\u00a0', '\u2013', '\u200b');
  fc.assert(
    fc.property(codeArbitrary, separatorArbitrary, (code, separator) => {
      expect(parseShareCode(['', ...code.toLowerCase(), ''].join(separator))).toBe(code);
    }),
  );
});

it('reads the code of a share link', () => {
  fc.assert(fc.property(codeArbitrary, (code) => parseShareCode(createShareLink(code)) === code));
});

it.each(['', 'K7M2Q9X', 'K7M2Q9XAA', 'K7M2Q9X0', 'K7M2Q9XO', 'K7M2Q9X1', 'K7M2Q9XI', 'K7M2Q9XL', '../K7M2Q'])(
  'rejects "%s"',
  (text) => {
    expect(parseShareCode(text)).toBeNull();
  },
);
