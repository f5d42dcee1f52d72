import { applyFormDefaults, createAircraftFormSchema, createAircraftFormValues } from './aircraftForm';

const STORED_AIRCRAFT = [{ id: 'stored', tailNumber: 'D-ABCD' }];

function parseTailNumber(tailNumber, editedAircraftId = null) {
  const result = createAircraftFormSchema(STORED_AIRCRAFT, editedAircraftId).safeParse({
    ...createAircraftFormValues(),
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

describe('speeds and meter', () => {
  const VALUES = createAircraftFormValues({ tailNumber: 'N1' });
  const parseValues = (values) => createAircraftFormSchema([], null).safeParse({ ...VALUES, ...values });

  it('stores only the speeds that were entered', () => {
    const { data } = parseValues({ speeds: { ...VALUES.speeds, bestGlide: ' 68 ' } });
    expect([data.speeds, data.glideRatio]).toEqual([{ bestGlide: 68 }, null]);
  });

  it.each(['9.5', '9,5', '9.5:1', '1 : 9,5'])('reads the glide ratio %p', (glideRatio) => {
    expect(parseValues({ glideRatio }).data.glideRatio).toBe(9.5);
  });

  it.each(['0', '6', '680', '60-70', 'fast'])('refuses the speed %p', (climb) => {
    expect(parseValues({ speeds: { ...VALUES.speeds, climb } }).error.issues).toMatchObject([
      { path: ['speeds', 'climb'], message: 'Enter a number from 20 to 500.' },
    ]);
  });

  it('logs no meter time without a meter', () => {
    expect(parseValues({ isMeterLoggedTotal: true }).data.isMeterLoggedTotal).toBe(false);
  });
});

it('copies the settings of an aircraft, except its identity and what the pilot has typed', () => {
  const blank = createAircraftFormValues();
  const settings = {
    type: 'PA-28',
    category: 'complex',
    lowWing: true,
    speeds: { climb: 85 },
    speedUnit: 'mph',
  };
  const source = createAircraftFormValues({ ...settings, tailNumber: 'D-ABCD', notes: 'Key in locker 4' });
  const copy = applyFormDefaults(blank, blank, source);
  expect(copy).toEqual(createAircraftFormValues(settings));
  expect(applyFormDefaults(copy, source, blank)).toEqual(blank);
  const typed = { type: 'Archer', speeds: { rotate: 55 }, speedUnit: 'kt' };
  expect(applyFormDefaults(createAircraftFormValues(typed), blank, source)).toEqual(
    createAircraftFormValues({ ...settings, ...typed }),
  );
});
