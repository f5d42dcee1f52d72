import type { NotificationContentInput } from 'expo-notifications';

interface NotificationRequest {
  identifier: string;
  content: NotificationContentInput;
  trigger: { date?: number };
}

interface NotificationButton {
  identifier: string;
  buttonTitle: string;
}

export interface NativeNotifications {
  /** Replaces `expo-notifications`. */
  module: object;
  readonly pending: ReadonlyMap<string, NotificationRequest>;
  /** Fires the alarms that are due, and returns the displayed notification whose title matches. */
  findDisplayed(titlePattern: RegExp): NotificationRequest | undefined;
  pressButton(titlePattern: RegExp, buttonTitle: string): void;
  /** Notifications outlive the process, but its listeners do not. */
  removeListeners(): void;
}

/** Models the system's side of expo-notifications. */
export function createNativeNotifications(): NativeNotifications {
  const pending = new Map<string, NotificationRequest>();
  const displayed = new Map<string, NotificationRequest>();
  const buttonsByCategory = new Map<string | undefined, NotificationButton[]>();
  const listeners = new Set<(response: object) => void>();

  function fireDueAlarms(): void {
    for (const [id, request] of pending) {
      if ((request.trigger.date ?? 0) > Date.now()) continue;
      pending.delete(id);
      displayed.set(id, request);
    }
  }

  function findDisplayed(titlePattern: RegExp): NotificationRequest | undefined {
    fireDueAlarms();
    return [...displayed.values()].find(({ content }) => titlePattern.test(content.title ?? ''));
  }

  return {
    pending,
    findDisplayed,
    pressButton(titlePattern, buttonTitle) {
      const request = findDisplayed(titlePattern);
      const buttons = buttonsByCategory.get(request?.content.categoryIdentifier);
      const actionIdentifier = buttons?.find((button) => button.buttonTitle === buttonTitle)?.identifier;
      if (!actionIdentifier) throw new Error(`no notification ${titlePattern} has the button ${buttonTitle}`);
      listeners.forEach((listener) => listener({ actionIdentifier, notification: { request } }));
    },
    removeListeners: () => listeners.clear(),
    module: {
      AndroidImportance: {},
      SchedulableTriggerInputTypes: { DATE: 'date' },
      getPermissionsAsync: async () => ({ status: 'granted' }),
      setNotificationChannelAsync: async () => null,
      setNotificationCategoryAsync: async (category: string, buttons: NotificationButton[]) =>
        buttonsByCategory.set(category, buttons),
      async scheduleNotificationAsync(request: NotificationRequest) {
        pending.set(request.identifier, request);
        fireDueAlarms();
      },
      getAllScheduledNotificationsAsync: async () => [...pending.values()],
      cancelScheduledNotificationAsync: async (id: string) => pending.delete(id),
      cancelAllScheduledNotificationsAsync: async () => pending.clear(),
      dismissNotificationAsync: async (id: string) => displayed.delete(id),
      dismissAllNotificationsAsync: async () => displayed.clear(),
      addNotificationResponseReceivedListener(listener: (response: object) => void) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
  };
}
