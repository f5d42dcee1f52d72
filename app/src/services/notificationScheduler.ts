export type NotificationAccess = 'undetermined' | 'denied' | 'granted';

export interface LocalNotification {
  /** A notification replaces a pending or displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Delivery time in epoch milliseconds, or null for immediate delivery. */
  timeMs: number | null;
}

/** Local notifications. One that becomes due while the app is visible is not displayed. */
export interface NotificationScheduler {
  getAccess(): Promise<NotificationAccess>;
  requestAccess(): Promise<NotificationAccess>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification if it is pending and dismisses it if it is displayed. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
}
