import { createManualClock } from '@chockmark/test/fakes/manualClock';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotificationScheduler } from './expoNotificationScheduler';

const mockAlarms = new Map();
const mockDisplayed = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: async (request) =>
    (request.trigger.date ? mockAlarms : mockDisplayed).set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...mockAlarms.values()],
  cancelScheduledNotificationAsync: async (id) => mockAlarms.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockAlarms.clear(),
  dismissNotificationAsync: async (id) => mockDisplayed.delete(id),
  dismissAllNotificationsAsync: async () => mockDisplayed.clear(),
}));

const REMINDER = { id: 'tank', title: 'Switch tanks', body: '30 minutes', timeMs: 60_000 };

function createScheduler() {
  mockAlarms.clear();
  mockDisplayed.clear();
  const clock = createManualClock(0);
  return { clock, scheduler: createExpoNotificationScheduler(clock) };
}

function getSystemState() {
  return { alarms: [...mockAlarms.keys()], displayed: [...mockDisplayed.keys()] };
}

describe('access', () => {
  it.each([
    ['iOS before the prompt', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
    ['Android 13 before the prompt', { status: 'denied', canAskAgain: true }, 'undetermined'],
    ['a final refusal', { status: 'denied', canAskAgain: false }, 'denied'],
    ['a grant', { status: 'granted', canAskAgain: true }, 'granted'],
  ])('maps %s', async (_name, response, expectedAccess) => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);
    expect(await createScheduler().scheduler.getAccess()).toBe(expectedAccess);
  });

  it('creates the Android channel before the prompt', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const channelCalls = jest.mocked(Notifications.setNotificationChannelAsync).mockClear().mock.calls;
    jest
      .mocked(Notifications.requestPermissionsAsync)
      .mockImplementation(async () => ({ status: channelCalls.length > 0 ? 'granted' : 'denied' }));
    expect(await createScheduler().scheduler.requestAccess()).toBe('granted');
  });
});

describe('scheduling', () => {
  it.each([null, -5000, 900])(
    'displays a notification with timeMs %s at once, replacing its alarm',
    async (timeMs) => {
      const { scheduler } = createScheduler();
      await scheduler.scheduleNotification(REMINDER);
      expect(mockAlarms.get('tank').trigger).toMatchObject({ type: 'date', date: 60_000 });
      await scheduler.scheduleNotification({ ...REMINDER, timeMs });
      expect(getSystemState()).toEqual({ alarms: [], displayed: ['tank'] });
    },
  );

  it.each(['cancelNotification', 'cancelAllNotifications'])(
    'applies %s after a concurrent schedule',
    async (method) => {
      const { scheduler, clock } = createScheduler();
      await Promise.all([scheduler.scheduleNotification(REMINDER), scheduler[method]('tank')]);
      clock.advanceTime(90_000);
      await scheduler.deliverOverdueNotifications();
      expect(getSystemState()).toEqual({ alarms: [], displayed: [] });
    },
  );

  it('displays a notification whose inexact alarm is late, but not before it is due', async () => {
    const { scheduler, clock } = createScheduler();
    await scheduler.scheduleNotification(REMINDER);
    clock.advanceTime(59_000);
    await scheduler.deliverOverdueNotifications();
    expect(getSystemState()).toEqual({ alarms: ['tank'], displayed: [] });
    clock.advanceTime(5000);
    await scheduler.deliverOverdueNotifications();
    expect(getSystemState()).toEqual({ alarms: [], displayed: ['tank'] });
  });

  it('does not repeat a notification whose alarm has fired', async () => {
    const { scheduler, clock } = createScheduler();
    await scheduler.scheduleNotification(REMINDER);
    mockAlarms.clear();
    clock.advanceTime(65_000);
    await scheduler.deliverOverdueNotifications();
    expect(getSystemState().displayed).toEqual([]);
  });
});
