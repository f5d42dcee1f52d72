export type NotificationAccess = 'undetermined' | 'denied' | 'granted';

export const NOTIFICATION_ACTION_LABELS = {
  check: 'Check',
  'all-done': 'All done',
  'next-items': 'Next',
  'switch-tank': 'Switched',
  'end-flight': 'End flight',
} as const;
export type NotificationAction = keyof typeof NOTIFICATION_ACTION_LABELS;

/** The buttons of each kind of notification. expo-notifications forbids `:` and `-` in a category name. */
export const NOTIFICATION_CATEGORIES = {
  checklist: ['check', 'all-done'],
  checklistItem: ['check'],
  readOnlyChecklist: ['next-items'],
  tank: ['switch-tank'],
  recording: ['end-flight'],
} as const satisfies Record<string, readonly NotificationAction[]>;
export type NotificationCategory = keyof typeof NOTIFICATION_CATEGORIES;

export interface LocalNotification {
  /** A notification replaces a pending or displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Delivery time in epoch milliseconds, or null for immediate delivery. */
  timeMs: number | null;
  category?: NotificationCategory;
  /** What the buttons act on, such as a checklist item. It is returned with a pressed action. */
  subjectId?: string;
  /** Omits the sound and vibration, as suits the update of a displayed notification. */
  isSilent?: boolean;
}

export interface NotificationActionEvent {
  action: NotificationAction;
  subjectId?: string;
}

/** Local notifications. One that becomes due while the app is visible is not displayed. */
export interface NotificationScheduler {
  getAccess(): Promise<NotificationAccess>;
  requestAccess(): Promise<NotificationAccess>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification if it is pending and dismisses it if it is displayed. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** An action does not bring the app to the front. Returns the function that unsubscribes `listener`. */
  subscribeToActions(listener: (event: NotificationActionEvent) => void): () => void;
}
