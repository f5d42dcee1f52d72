import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { memoizeSuccess } from '@/utils/memoizeSuccess';
import type { Clock } from './clock';
import { ANDROID_VIBRATION_PATTERNS } from './haptics';
import {
  type LocalNotification,
  NOTIFICATION_ACTION_LABELS,
  NOTIFICATION_CATEGORIES,
  type NotificationAction,
  type NotificationScheduler,
} from './notificationScheduler';

/** Android never changes the vibration of an existing channel. */
const ANDROID_CHANNELS = {
  'flight-reminders': { name: 'Checklists and recording', vibrationPattern: [0, 400, 200, 400] },
  'tank-reminders': { name: 'Tank reminders', vibrationPattern: ANDROID_VIBRATION_PATTERNS.alarm },
};
/** An update replaces the payload of the button under the finger, so a double tap would act on the next item. */
const MIN_ACTION_INTERVAL_MS = 700;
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
async function registerChannelsAndCategories(): Promise<void> {
  for (const [channelId, channel] of Platform.OS === 'android' ? Object.entries(ANDROID_CHANNELS) : []) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { ...channel, importance });
  }
  for (const [category, actions] of Object.entries(NOTIFICATION_CATEGORIES)) {
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: NOTIFICATION_ACTION_LABELS[action],
        options: { opensAppToForeground: false },
      })),
    );
  }
}

async function submitNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, timeMs, category, subjectId, isSilent = false } = notification;
  const channelId: keyof typeof ANDROID_CHANNELS =
    category === 'tank' ? 'tank-reminders' : 'flight-reminders';
  // On Android an immediate notification leaves a pending alarm with the same id in place.
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: !isSilent,
      interruptionLevel: 'timeSensitive',
      ...(category && { categoryIdentifier: category }),
      ...(subjectId && { data: { subjectId } }),
    },
    trigger:
      timeMs === null
        ? { channelId }
        : { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: timeMs },
  });
}

function isNotificationAction(identifier: string): identifier is NotificationAction {
  return Object.hasOwn(NOTIFICATION_ACTION_LABELS, identifier);
}

/** No notification handler is set, so expo-notifications displays nothing while the app is visible. */
export function createExpoNotificationScheduler(clock: Clock): ExpoNotificationScheduler {
  // Serialised, so that a cancellation cannot overtake the native calls of an earlier schedule.
  const mutex = new Mutex();
  const registerOnce = memoizeSuccess(registerChannelsAndCategories);
  const futureNotifications = new Map<string, LocalNotification & { timeMs: number }>();

  return {
    async getAccess() {
      // Android reports `denied` before the first prompt too; only `canAskAgain` distinguishes the two.
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted') return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestAccess() {
      await registerOnce();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
      return status === 'granted' ? 'granted' : 'denied';
    },

    scheduleNotification: (notification) =>
      mutex.runExclusive(async () => {
        await registerOnce();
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

    subscribeToActions(listener) {
      let lastActionMs = -Infinity;
      const subscription = Notifications.addNotificationResponseReceivedListener(
        ({ actionIdentifier: action, notification }) => {
          const nowMs = clock.getNowMs();
          if (!isNotificationAction(action) || Math.abs(nowMs - lastActionMs) < MIN_ACTION_INTERVAL_MS)
            return;
          lastActionMs = nowMs;
          const subjectId = notification.request.content.data?.subjectId;
          listener({ action, subjectId: typeof subjectId === 'string' ? subjectId : undefined });
        },
      );
      return () => subscription.remove();
    },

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
