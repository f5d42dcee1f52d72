import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from './clock';
import type { LocalNotification, NotificationScheduler } from './notificationScheduler';

const CHANNEL_ID = 'flight-reminders';
/** iOS truncates a trigger to the second, and rejects it unless it is still in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;
/** An exact alarm has fired within this time after its trigger. */
const ALARM_TOLERANCE_MS = 2000;

export interface ExpoNotificationScheduler extends NotificationScheduler {
  /**
   * Displays due notifications whose alarm has not fired. Unless the pilot allows exact alarms,
   * Android 14 and later may defer an alarm by many minutes, so the location task calls this.
   */
  deliverOverdueNotifications(): Promise<void>;
}

/** Idempotent. Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Checklists and tank reminders',
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
  });
}

async function submitNotification({ id, title, body, timeMs }: LocalNotification): Promise<void> {
  await createAndroidChannel();
  // On Android an immediate notification leaves a pending alarm with the same id in place.
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger:
      timeMs === null
        ? { channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID, type: Notifications.SchedulableTriggerInputTypes.DATE, date: timeMs },
  });
}

/** No notification handler is set, so expo-notifications displays nothing while the app is visible. */
export function createExpoNotificationScheduler(clock: Clock): ExpoNotificationScheduler {
  // Serialised, so that a cancellation cannot overtake the native calls of an earlier schedule.
  const mutex = new Mutex();
  const futureNotifications = new Map<string, LocalNotification & { timeMs: number }>();

  return {
    async getAccess() {
      // Android reports `denied` before the first prompt too; only `canAskAgain` distinguishes the two.
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted') return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestAccess() {
      await createAndroidChannel();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
      return status === 'granted' ? 'granted' : 'denied';
    },

    scheduleNotification: (notification) =>
      mutex.runExclusive(async () => {
        const { id, timeMs } = notification;
        const isDue = timeMs === null || timeMs - clock.getNowMs() < MIN_TRIGGER_DELAY_MS;
        if (isDue) futureNotifications.delete(id);
        else futureNotifications.set(id, { ...notification, timeMs });
        await submitNotification({ ...notification, timeMs: isDue ? null : timeMs });
      }),

    cancelNotification: (id) =>
      mutex.runExclusive(async () => {
        futureNotifications.delete(id);
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),

    cancelAllNotifications: () =>
      mutex.runExclusive(async () => {
        futureNotifications.clear();
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),

    deliverOverdueNotifications: () =>
      mutex.runExclusive(async () => {
        for (const notification of futureNotifications.values()) {
          if (clock.getNowMs() < notification.timeMs + ALARM_TOLERANCE_MS) continue;
          const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
          if (pendingRequests.some(({ identifier }) => identifier === notification.id)) {
            await submitNotification({ ...notification, timeMs: null });
          }
          futureNotifications.delete(notification.id);
        }
      }),
  };
}
