import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { LocalNotification } from '@/services/notificationScheduler';
import { logServiceFailure } from '@/utils/errors';
import type { AutomaticStop } from './recordingStore';
import { AUTOMATIC_STOP_TITLE, describeAutomaticStop } from './recordingText';

const STOP_ID = 'recording-stopped';

function logFailure(error: unknown): void {
  logServiceFailure('NotificationScheduler', error);
}

/** Reaches the pilot while another app is in front. No method rejects. */
export class RecordingNotifier {
  constructor(private readonly runtime: BaseRuntime) {}

  showAutomaticStop(stop: AutomaticStop): Promise<void> {
    const body = describeAutomaticStop(stop);
    return this.scheduleNotification({ id: STOP_ID, title: AUTOMATIC_STOP_TITLE, body, timeMs: null });
  }

  cancelAllNotifications(): Promise<void> {
    return this.runtime.services.notifications.cancelAllNotifications().catch(logFailure);
  }

  private scheduleNotification(notification: LocalNotification): Promise<void> {
    return this.runtime.services.notifications.scheduleNotification(notification).catch(logFailure);
  }
}
