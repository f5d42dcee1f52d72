import { isAwayFromAircraft } from '@chockmark/core/detection/roadTravel';
import { getFlightState, type RecordingState } from '@chockmark/core/recording/recordingState';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import type { AppServices } from '@/services/appServices';
import type { LocalNotification } from '@/services/notificationScheduler';
import { logServiceFailure } from '@/utils/errors';
import type { AutomaticStop } from './recordingStore';
import { AUTOMATIC_STOP_TITLE, describeAutomaticStop, ROAD_NOTICE } from './recordingText';

const STOP_ID = 'recording-stopped';
const ROAD_ID = 'recording-on-road';
const WATCHDOG_ID = 'recording-watchdog';
/** Leaves 90 s between the latest renewal and the alarm, for a receiver that is briefly silent. */
const WATCHDOG_TIMEOUT_MS = 2.5 * MS_PER_MINUTE;
const WATCHDOG_RENEWAL_INTERVAL_MS = MS_PER_MINUTE;

function logFailure(error: unknown): void {
  logServiceFailure('NotificationScheduler', error);
}

/** Tells the pilot about the recording itself while another app is in front. No method rejects. */
export class RecordingNotices {
  /** Null while the watchdog is off, and undefined while that of an earlier process may be pending. */
  private watchdogRenewalMs: number | null | undefined;

  constructor(private readonly services: Pick<AppServices, 'clock' | 'notifications'>) {}

  /** Keeps a notification scheduled ahead from the taxi to the landing. It fires once this process no longer runs. */
  updateWatchdog(recording: RecordingState): void {
    const flightState = getFlightState(recording);
    const { clock, detector } = recording;
    const isDeparting = flightState === 'taxiOut' && !isAwayFromAircraft(detector);
    const isNeeded = clock.lastFix !== null && (isDeparting || flightState === 'airborne');
    const nowMs = this.services.clock.getNowMs();
    const ageMs = Math.abs(nowMs - (this.watchdogRenewalMs ?? Infinity));
    if (isNeeded && ageMs < WATCHDOG_RENEWAL_INTERVAL_MS) return;
    if (this.watchdogRenewalMs !== null && (!isNeeded || ageMs >= WATCHDOG_TIMEOUT_MS))
      this.cancelNotification(WATCHDOG_ID);
    this.watchdogRenewalMs = isNeeded ? nowMs : null;
    if (!isNeeded) return;
    void this.scheduleNotification({
      id: WATCHDOG_ID,
      title: 'Recording has stopped',
      body: 'Chockmark was closed or gets no GPS. Open it to continue your flight.',
      timeMs: nowMs + WATCHDOG_TIMEOUT_MS,
    });
  }

  showRoadNotice(): void {
    const { title, message: body } = ROAD_NOTICE;
    void this.scheduleNotification({ id: ROAD_ID, title, body, timeMs: null, category: 'recording' });
  }

  dismissRoadNotice(): void {
    this.cancelNotification(ROAD_ID);
  }

  showAutomaticStop(stop: AutomaticStop): Promise<void> {
    const body = describeAutomaticStop(stop);
    return this.scheduleNotification({ id: STOP_ID, title: AUTOMATIC_STOP_TITLE, body, timeMs: null });
  }

  cancelAllNotifications(): Promise<void> {
    this.watchdogRenewalMs = null;
    return this.services.notifications.cancelAllNotifications().catch(logFailure);
  }

  private scheduleNotification(notification: LocalNotification): Promise<void> {
    return this.services.notifications.scheduleNotification(notification).catch(logFailure);
  }

  private cancelNotification(id: string): void {
    this.services.notifications.cancelNotification(id).catch(logFailure);
  }
}
