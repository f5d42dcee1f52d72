import NetInfo from '@react-native-community/netinfo';
import { openApplication } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { AppState } from 'react-native';

import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-intent-launcher', () => ({ openApplication: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-notifications', () => ({}));

const services = createDeviceServices(undefined);

afterEach(() => jest.useRealTimers());

describe('connectivity', () => {
  it('disables the reachability check, which contacts a third party', () => {
    expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
  });

  it('ignores isInternetReachable, and counts an unknown state as connected', () => {
    const listener = jest.fn();
    services.connectivity.subscribe(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    [true, false, null].forEach((isConnected) => emitState({ isConnected, isInternetReachable: false }));
    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  });
});

describe('appVisibility', () => {
  it('stays visible under an iOS permission prompt, and reports each change once', () => {
    const listener = jest.fn();
    AppState.currentState = 'active';
    services.appVisibility.subscribe(listener);
    const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'] as const) {
      AppState.currentState = state;
      emitChange(state);
    }
    expect(listener.mock.calls.flat()).toEqual([false, true]);
  });
});

describe('linkOpener', () => {
  it('returns whether an installed app handled the link or package', async () => {
    const { openUrl, openAndroidApp } = services.linkOpener;
    expect([await openUrl('geo:1.0,2.0'), await openAndroidApp('com.ds.avare')]).toEqual([true, true]);
    jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
    jest.mocked(openApplication).mockImplementation(() => {
      throw new Error('Package not found');
    });
    expect([await openUrl('geo:1.0,2.0'), await openAndroidApp('com.ds.avare')]).toEqual([false, false]);
  });
});

describe('wakeLock', () => {
  it('releases only its own lock, also if the activation is still pending', async () => {
    const activeTags = new Set();
    jest
      .mocked(activateKeepAwakeAsync)
      .mockImplementation((tag) => Promise.resolve().then(() => activeTags.add(tag)));
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => activeTags.delete(tag));
    services.wakeLock.acquireLock();
    services.wakeLock.acquireLock()();
    await new Promise(setImmediate);
    expect(activeTags.size).toBe(1);
  });
});

describe('clock', () => {
  it('ticks on whole seconds with one timer, which stops with the last subscriber', () => {
    jest.useFakeTimers({ now: 400 });
    const tickTimesMs = [];
    const unsubscribers = [() => tickTimesMs.push(services.clock.getNowMs()), jest.fn()].map(
      services.clock.subscribeToTicks,
    );
    jest.advanceTimersByTime(2000);
    expect([tickTimesMs, jest.getTimerCount()]).toEqual([[1000, 2000], 1]);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    expect(jest.getTimerCount()).toBe(0);
  });
});
