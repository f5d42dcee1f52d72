import { render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { Platform } from 'react-native';

import { ChecklistKeys } from './ChecklistKeys';

it.each([
  ['ios', 0],
  ['android', 2],
] as const)(
  'on %s, maps the keys of a page turner and ignores held keys and shortcuts',
  (system, expectedRestartCount) => {
    jest.replaceProperty(Platform, 'OS', system);
    const steps = [];
    render(
      <ChecklistKeys
        session={{ stepForward: () => steps.push('forward'), stepBack: () => steps.push('back') }}
      />,
    );
    const { lastCall, results } = jest.mocked(useKeyEventListener).mock;
    [
      { key: 'PageDown' },
      { key: 'PageDown', repeat: true },
      { key: 'Space', metaKey: true },
      { key: 'KeyA' },
      { key: 'PageUp' },
      { key: 'ArrowRight' },
      { key: 'ArrowLeft' },
    ].forEach(lastCall[0]);
    expect(steps).toEqual(['forward', 'back', 'forward', 'back']);
    expect(results.at(-1).value.startListening).toHaveBeenCalledTimes(expectedRestartCount);
  },
);
