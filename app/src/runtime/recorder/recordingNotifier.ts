import type { ChecklistPrompt, RecordingState } from '@chockmark/core/recording/recordingState';
import { listReminderTimesMs } from '@chockmark/core/timer/tankTimer';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { LocalNotification } from '@/services/notificationScheduler';
import { selectSettings } from '@/storage/settingsRepository';
import { logServiceFailure } from '@/utils/errors';
import { selectTankSchedule } from './recordingSelectors';
import type { AutomaticStop } from './recordingStore';
import { AUTOMATIC_STOP_TITLE, describeAutomaticStop, describeUncheckedItems } from './recordingText';

const PROMPT_ID = 'checklist-prompt';
const STOP_ID = 'recording-stopped';
/** Scheduled ahead, because the system may suspend the app. iOS keeps at most 64. */
const SCHEDULED_REMINDER_COUNT = 8;

function getReminderId(timeMs: number): string {
  return `tank-reminder-${timeMs}`;
}

function logFailure(error: unknown): void {
  logServiceFailure('NotificationScheduler', error);
}

/** Reaches the pilot while another app is in front. No method rejects. */
export class RecordingNotifier {
  private scheduledTimesMs: readonly number[] = [];

  constructor(private readonly runtime: BaseRuntime) {}

  /** Displays `prompt`, or dismisses the displayed one if `prompt` is null. */
  showPrompt(prompt: ChecklistPrompt | null): void {
    if (!prompt) return this.cancelNotification(PROMPT_ID);
    const { checkmarksEnabled } = selectSettings(this.runtime.database.store.getState());
    const body = describeUncheckedItems(prompt, checkmarksEnabled) ?? 'Your checklist is ready.';
    void this.scheduleNotification({ id: PROMPT_ID, title: prompt.title, body, timeMs: null });
  }

  updateTankReminders(recording: RecordingState): void {
    const { database, services } = this.runtime;
    const schedule = selectTankSchedule(database.store.getState(), recording);
    const timesMs =
      recording.tankTimer && schedule
        ? listReminderTimesMs(
            recording.tankTimer,
            schedule,
            services.clock.getNowMs(),
            SCHEDULED_REMINDER_COUNT,
          )
        : [];
    for (const timeMs of this.scheduledTimesMs) {
      if (!timesMs.includes(timeMs)) this.cancelNotification(getReminderId(timeMs));
    }
    for (const timeMs of timesMs) {
      if (this.scheduledTimesMs.includes(timeMs)) continue;
      const body = 'It is time to switch fuel tanks.';
      void this.scheduleNotification({ id: getReminderId(timeMs), title: 'Switch tank', body, timeMs });
    }
    this.scheduledTimesMs = timesMs;
  }

  showAutomaticStop(stop: AutomaticStop): Promise<void> {
    const body = describeAutomaticStop(stop);
    return this.scheduleNotification({ id: STOP_ID, title: AUTOMATIC_STOP_TITLE, body, timeMs: null });
  }

  cancelAllNotifications(): Promise<void> {
    this.scheduledTimesMs = [];
    return this.runtime.services.notifications.cancelAllNotifications().catch(logFailure);
  }

  private scheduleNotification(notification: LocalNotification): Promise<void> {
    return this.runtime.services.notifications.scheduleNotification(notification).catch(logFailure);
  }

  private cancelNotification(id: string): void {
    this.runtime.services.notifications.cancelNotification(id).catch(logFailure);
  }
}
