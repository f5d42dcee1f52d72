import type { AppVisibility } from '@/services/appVisibility';
import type { Clock } from '@/services/clock';
import {
  type LocalNotification,
  NOTIFICATION_CATEGORIES,
  type NotificationAccess,
  type NotificationAction,
  type NotificationActionEvent,
  type NotificationScheduler,
} from '@/services/notificationScheduler';

export interface RecordingNotifications extends NotificationScheduler {
  /** `requestAccess` changes `undetermined` to `granted`. */
  access: NotificationAccess;
  /** Scheduled and not yet due, by id. */
  readonly pending: Map<string, LocalNotification>;
  /** Delivered and not yet dismissed, by id. */
  readonly displayed: Map<string, LocalNotification>;
  /** Every notification that was ever displayed, oldest first. */
  readonly delivered: LocalNotification[];
  /** Throws unless the notification `id` is displayed with a button for `action`. */
  pressAction(id: string, action: NotificationAction): void;
}

/** Like the system, it discards a notification that becomes due without access or while the app is visible. */
export function createRecordingNotifications(
  clock: Clock,
  appVisibility: AppVisibility,
): RecordingNotifications {
  const pending = new Map<string, LocalNotification>();
  const displayed = new Map<string, LocalNotification>();
  const actionListeners = new Set<(event: NotificationActionEvent) => void>();

  function deliverDueNotifications(): void {
    for (const notification of pending.values()) {
      if (notification.timeMs !== null && notification.timeMs > clock.getNowMs()) continue;
      pending.delete(notification.id);
      if (scheduler.access !== 'granted' || appVisibility.isVisible()) continue;
      displayed.set(notification.id, notification);
      scheduler.delivered.push(notification);
    }
  }

  const scheduler: RecordingNotifications = {
    access: 'granted',
    pending,
    displayed,
    delivered: [],
    getAccess: async () => scheduler.access,
    async requestAccess() {
      if (scheduler.access === 'undetermined') scheduler.access = 'granted';
      return scheduler.access;
    },
    async scheduleNotification(notification) {
      pending.set(notification.id, notification);
      deliverDueNotifications();
    },
    async cancelNotification(id) {
      pending.delete(id);
      displayed.delete(id);
    },
    async cancelAllNotifications() {
      pending.clear();
      displayed.clear();
    },
    subscribeToActions(listener) {
      actionListeners.add(listener);
      return () => void actionListeners.delete(listener);
    },
    pressAction(id, action) {
      const { category, subjectId } = displayed.get(id) ?? {};
      const actions: readonly NotificationAction[] = category ? NOTIFICATION_CATEGORIES[category] : [];
      if (!actions.includes(action))
        throw new Error(`No displayed notification has id ${id} and action ${action}`);
      [...actionListeners].forEach((listener) => listener({ action, subjectId }));
    },
  };
  clock.subscribeToTicks(deliverDueNotifications);
  return scheduler;
}
