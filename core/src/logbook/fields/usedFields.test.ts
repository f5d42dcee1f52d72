import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { createRecordedFlight } from '@chockmark/test/logbook/editedFlights';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';

import { listUsedFields } from './usedFields';

const createDayFlight = (details) => createRecordedFlight('2026-05-01T09:00:00Z', [], { details }).flight;

it('lists no night field for a day flight, even if an import stated zeros', () => {
  const flight = createDayFlight({ ifrMinutes: 0, manualNight: { minutes: 0, landingCount: 0 } });
  expect(listUsedFields(flight, { rules: 'faa' })).toEqual(['pilotFunction', 'picName']);
});

it('lists the FAA night fields only under FAA rules', () => {
  const flight = applyNightCalculation(createDuskCircuits(), null);
  expect(listUsedFields(flight, { rules: 'easa' }).slice(2)).toEqual([
    'nightMinutes',
    'nightTakeOffCount',
    'nightLandingCount',
  ]);
  expect(listUsedFields(flight, { rules: 'faa' })).toEqual(
    expect.arrayContaining(['manualFullStopCount', 'faaFullStopCount']),
  );
});

it('lists a zero that overrides the calculated night time', () => {
  const flight = applyNightCalculation(
    createDuskCircuits({ details: { manualNight: { minutes: 0 } } }),
    null,
  );
  expect(listUsedFields(flight, { rules: 'easa' })).toContain('nightMinutes');
});

it('lists the stated fields, those of the last flight and the meter of the aircraft', () => {
  const lastFlight = createTestFlight({ details: { crossCountryMinutes: 30, manualNight: { minutes: 30 } } });
  expect(
    listUsedFields(createDayFlight({ soloMinutes: 10 }), { rules: 'easa', meter: 'tach', lastFlight }).slice(
      2,
    ),
  ).toEqual(['tachStart', 'tachEnd', 'soloMinutes', 'crossCountryMinutes']);
});
