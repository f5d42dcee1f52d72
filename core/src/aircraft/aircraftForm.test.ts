import { createAircraftFormSchema, getAircraftFields } from './aircraftForm';

const STORED_AIRCRAFT = [{ id: 'stored', tailNumber: 'D-ABCD' }];

function parseTailNumber(tailNumber, editedAircraftId = null) {
  const result = createAircraftFormSchema(STORED_AIRCRAFT, editedAircraftId).safeParse({
    ...getAircraftFields(),
    tailNumber,
  });
  return result.data?.tailNumber ?? result.error.issues[0].message;
}

it.each([
  [' n123ab ', 'N123AB'],
  ['d–efgh', 'D-EFGH'],
])('stores the tail number %p as %p', (text, expected) => {
  expect(parseTailNumber(text)).toBe(expected);
});

it.each(['', '  ', ' - '])('requires more than %p', (text) => {
  expect(parseTailNumber(text)).toMatch('Enter the tail number');
});

it.each(['D-ABCD', 'dabcd', 'D ABCD', 'D–ABCD'])('refuses %p as a duplicate', (text) => {
  expect(parseTailNumber(text)).toBe('D-ABCD is already one of your aircraft.');
});

it('lets an edited aircraft keep its tail number', () => {
  expect(parseTailNumber('D-ABCD', 'stored')).toBe('D-ABCD');
});
