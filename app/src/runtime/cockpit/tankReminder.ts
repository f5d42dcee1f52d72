import { createAppUtterance } from '@chockmark/core/checklists/runnerSpeech';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import {
  acknowledgeReminders,
  getDueReminderMs,
  getTankSchedule,
  listReminderTimesMs,
  startTankTimer,
  type TankSchedule,
  type TankTimer,
} from '@chockmark/core/timer/tankTimer';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { Recorder } from '@/runtime/recorder/recorder';
import { selectRecordingAircraft } from '@/runtime/recorder/recordingSelectors';
import { selectSettings } from '@/storage/settingsRepository';
import { createTankNotification, NotificationSet } from './cockpitNotifications';
import type { Voice } from './voice';

const VIBRATION_INTERVAL_MS = 6000;
/** Scheduled ahead, because the system may suspend the app. iOS keeps at most 64. */
const SCHEDULED_REMINDER_COUNT = 8;

/** The pilot's actions on the tank timer, and its notifications, speech and vibration. */
export class TankReminder {
  private readonly notifications: NotificationSet;
  private lastVibrationMs = -Infinity;
  /** The reminder that was due at the previous update. Undefined until the first one after a launch. */
  private announcedMs: number | null | undefined;
  private lastChange: Record<'previousTimer' | 'timer', TankTimer | null> | null = null;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly recorder: Recorder,
    private readonly voice: Voice,
  ) {
    this.notifications = new NotificationSet(runtime.services.notifications);
  }

  restartTimer(): void {
    this.changeTimer(() => startTankTimer(this.runtime.services.clock.getNowMs()));
  }

  acknowledgeReminder(): void {
    this.changeTimer((recording) => {
      const { tankTimer } = recording;
      const schedule = this.getSchedule(recording);
      return tankTimer && schedule
        ? acknowledgeReminders(tankTimer, schedule, this.runtime.services.clock.getNowMs())
        : tankTimer;
    });
  }

  canUndoChange(): boolean {
    return (
      this.lastChange !== null &&
      this.lastChange.timer === this.recorder.store.getState().recording?.tankTimer
    );
  }

  undoChange(): void {
    const previousTimer = this.lastChange?.previousTimer ?? null;
    if (this.canUndoChange()) void this.recorder.updateCockpit(() => ({ tankTimer: previousTimer }));
  }

  /** A reminder that becomes due while `isMuted` is spoken afterwards. */
  updateOutputs(recording: RecordingState | null, isMuted: boolean): void {
    const { database, services } = this.runtime;
    const nowMs = services.clock.getNowMs();
    const isVisible = services.appVisibility.isVisible();
    const timer = recording?.tankTimer;
    const schedule = recording && this.getSchedule(recording);
    const timesMs =
      timer && schedule ? listReminderTimesMs(timer, schedule, nowMs, SCHEDULED_REMINDER_COUNT) : [];
    this.notifications.setNotifications(timesMs.map(createTankNotification));
    if (!recording || isMuted) return;

    const dueMs = timer && schedule ? getDueReminderMs(timer, schedule, nowMs) : null;
    // Android restarts a headless runtime every few seconds, and each start would repeat the reminder.
    const isNew = dueMs !== this.announcedMs && (isVisible || this.announcedMs !== undefined);
    this.announcedMs = dueMs;
    if (dueMs === null) return;
    if (isNew && selectSettings(database.store.getState()).readAloudEnabled)
      this.voice.addAnnouncement([createAppUtterance('Switch fuel tank')]);
    if (isNew || (isVisible && Math.abs(nowMs - this.lastVibrationMs) >= VIBRATION_INTERVAL_MS)) {
      this.lastVibrationMs = nowMs;
      services.haptics.playVibration('alarm');
    }
  }

  private getSchedule(recording: RecordingState): TankSchedule | null {
    const state = this.runtime.database.store.getState();
    return getTankSchedule(selectSettings(state), selectRecordingAircraft(state, recording).lowWing);
  }

  private changeTimer(getTimer: (recording: RecordingState) => TankTimer | null): void {
    void this.recorder.updateCockpit((recording) => {
      const timer = getTimer(recording);
      if (timer !== recording.tankTimer) this.lastChange = { previousTimer: recording.tankTimer, timer };
      return { tankTimer: timer };
    });
  }
}
