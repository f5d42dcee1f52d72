import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { createCrossCountryScenario } from '@chockmark/test/scenarios/scenarios';
import { createSeededStore, createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { ItemRow } from '@/components/checklist/ItemRow';
import { createApp } from '@/createApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('@/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/AppText').AppText),
}));
jest.mock('@/components/checklist/ItemRow', () => ({
  ItemRow: jest.fn(jest.requireActual('@/components/checklist/ItemRow').ItemRow),
}));

it('re-renders no checklist row and no hidden screen for a fix, and two rows for a checkmark', async () => {
  const keyValueStore = await createSeededStore({ aircraft: [createTestAircraft({ lowWing: true })] });
  const services = createFakeServices({ keyValueStore });
  const { fixes } = createCrossCountryScenario({ startTimeMs: DEFAULT_START_TIME_MS });

  /** Delivers the next `fixCount` fixes singly, and returns the texts rendered meanwhile, with `#` for numbers. */
  async function collectRenderedTexts(fixCount) {
    jest.clearAllMocks();
    for (const fix of fixes.splice(0, fixCount)) await act(() => services.location.replayFixes([fix]));
    return new Set(
      AppText.mock.calls.map(([{ children }]) => String([children].flat()[0]).replace(/\d[\d.,:]*/g, '#')),
    );
  }

  const App = createApp(services);
  render(<App />);
  fireEvent.press(await screen.findByLabelText('Nav', {}, { timeout: 20_000 }));
  fireEvent.press(screen.getByLabelText('Aircraft'));
  await act(async () => fireEvent.press(screen.getByText('Start flight')));
  await act(() => services.location.replayFixes(fixes.splice(0, 601), 601));
  expect(screen.getByText('Now: Cruise')).toBeTruthy();
  expect(ItemRow).toHaveBeenCalled();

  // Both spans include checkpoints, and lie within one minute of the timers.
  const flightViewTexts = ['Cruise · # m', '#° #', 'Tank #'];
  expect(await collectRenderedTexts(16)).toEqual(new Set([...flightViewTexts, 'Aichach', ' nm']));
  expect(ItemRow).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByLabelText('Check')));
  expect(ItemRow).toHaveBeenCalledTimes(2);

  await act(async () => fireEvent.press(screen.getByLabelText(/^Nearest airfield: /)));
  const navPanelTexts = await collectRenderedTexts(16);
  expect(navPanelTexts.size).toBeGreaterThan(0);
  expect([...flightViewTexts, 'Nearest', 'GPS', 'Block'].filter((text) => navPanelTexts.has(text))).toEqual(
    [],
  );
  expect(ItemRow).not.toHaveBeenCalled();
});
