import fc from 'fast-check';

import { countNestedValues } from './jsonParser';

function countByTraversal(value: unknown): number {
  if (typeof value !== 'object' || value === null) return 0;
  const children = Object.values(value);
  return children.reduce((sum, child) => sum + countByTraversal(child), Math.max(children.length, 1));
}

it('agrees with a traversal of the parsed value', () => {
  fc.assert(
    fc.property(fc.json(), (json) => {
      expect(countNestedValues(json)).toBe(countByTraversal(JSON.parse(json)));
    }),
  );
});

it('ignores punctuation and escapes in strings', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'[{,"\\') });
  fc.assert(fc.property(textArbitrary, (text) => countNestedValues(JSON.stringify([text, text])) === 2));
});
