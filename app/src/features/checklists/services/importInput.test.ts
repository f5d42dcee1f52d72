import fc from 'fast-check';

import { codeFormSchema, importParamsSchema, MAX_CODE_TEXT_LENGTH } from './importInput';

it.each(['k7m2-q9xa', ' K7M2 Q9XA ', 'chockmark://import/K7M2Q9XA'])('reads the code in %j', (code) => {
  expect(codeFormSchema.parse({ code })).toEqual({ code: 'K7M2Q9XA' });
});

it.each(['K7M2Q9X', 'K7M2Q9XO', '../health'])('reports %j as not found', (code) => {
  expect(codeFormSchema.safeParse({ code }).error?.issues[0]?.message).toMatch(/^Not found/);
});

it('retains the code of a link that has no valid aircraftId', () => {
  expect(importParamsSchema.parse({ code: 'K7M2Q9XA' })).toEqual({ aircraftId: null, code: 'K7M2Q9XA' });
});

it('reduces any link parameters to a bounded string', () => {
  const valueArbitrary = fc.oneof(fc.anything(), fc.string({ minLength: 100 }));
  fc.assert(
    fc.property(fc.oneof(fc.anything(), fc.record({ code: valueArbitrary })), (params) => {
      const { code } = importParamsSchema.parse(params);
      expect(typeof code).toBe('string');
      expect(code.length).toBeLessThanOrEqual(MAX_CODE_TEXT_LENGTH);
    }),
  );
});
