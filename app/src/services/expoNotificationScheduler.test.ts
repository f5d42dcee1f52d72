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
  setNotificationCategoryAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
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

describe.each(['ios', 'android'] as const)('actions on %s', (system) => {
  const CHECKLIST = { id: 'checklist', title: 'Final', body: 'Gear: Down', timeMs: null };

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', system);
  });

  it('registers buttons that leave the other app in front, and updates in place without sound', async () => {
    const { scheduler } = createScheduler();
    await scheduler.scheduleNotification({ ...CHECKLIST, category: 'checklist', subjectId: 'flaps' });
    expect(mockDisplayed.get('checklist').content.sound).toBe(true);
    await scheduler.scheduleNotification({
      ...CHECKLIST,
      category: 'checklist',
      subjectId: 'gear',
      isSilent: true,
    });

    const options = { opensAppToForeground: false };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('checklist', [
      { identifier: 'check', buttonTitle: 'Check', options },
      { identifier: 'all-done', buttonTitle: 'All done', options },
    ]);
    expect([...mockDisplayed.values()]).toEqual([
      {
        identifier: 'checklist',
        content: {
          title: 'Final',
          body: 'Gear: Down',
          sound: false,
          interruptionLevel: 'timeSensitive',
          categoryIdentifier: 'checklist',
          data: { subjectId: 'gear' },
        },
        trigger: { channelId: 'flight-reminders' },
      },
    ]);
  });

  it('gives a tank reminder its button, and on Android a channel with a long vibration', async () => {
    await createScheduler().scheduler.scheduleNotification({ ...REMINDER, category: 'tank' });
    const { content, trigger } = mockAlarms.get('tank');
    const categories = new Map(jest.mocked(Notifications.setNotificationCategoryAsync).mock.calls);
    const channels = new Map(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls);
    expect(categories.get(content.categoryIdentifier)).toMatchObject([{ buttonTitle: 'Switched' }]);
    expect(channels.get(trigger.channelId)?.vibrationPattern).toEqual(
      system === 'android' ? [0, 700, 200, 700, 200, 700] : undefined,
    );
  });

  it('reports a double tap once, and ignores a tap on the notification itself', () => {
    const { scheduler, clock } = createScheduler();
    const listener = jest.fn();
    scheduler.subscribeToActions(listener);
    const [emitResponse] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
    for (const [delayMs, actionIdentifier, data] of [
      [0, 'check', { subjectId: 'flaps' }],
      [250, 'check', { subjectId: 'gear' }],
      [1000, 'expo.modules.notifications.actions.DEFAULT', { subjectId: 'gear' }],
      [0, 'switch-tank', system === 'android' ? undefined : {}],
    ]) {
      clock.advanceTime(delayMs);
      emitResponse({ actionIdentifier, notification: { request: { content: { data } } } });
    }
    expect(listener.mock.calls.flat()).toEqual([
      { action: 'check', subjectId: 'flaps' },
      { action: 'switch-tank' },
    ]);
  });
});
