import type { AppVisibility } from '@/services/appVisibility';
import type { Clock } from '@/services/clock';
import type {
  LocalNotification,
  NotificationAccess,
  NotificationScheduler,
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
}

/** Like the system, it discards a notification that becomes due without access or while the app is visible. */
export function createRecordingNotifications(
  clock: Clock,
  appVisibility: AppVisibility,
): RecordingNotifications {
  const pending = new Map<string, LocalNotification>();
  const displayed = new Map<string, LocalNotification>();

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
  };
  clock.subscribeToTicks(deliverDueNotifications);
  return scheduler;
}
