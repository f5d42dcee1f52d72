import { Platform, Vibration } from 'react-native';

import { expoHaptics } from './haptics';

it.each([
  ['android', 'prompt', [0, 400]],
  ['android', 'alarm', [0, 700, 200, 700, 200, 700]],
  ['ios', 'prompt', [0]],
  ['ios', 'alarm', [0, 600, 600]],
] as const)('on %s, drives the vibration motor for a %s', (system, kind, expectedPattern) => {
  jest.replaceProperty(Platform, 'OS', system);
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  expoHaptics.playVibration(kind);
  expect(vibrate).toHaveBeenLastCalledWith(expectedPattern);
});
