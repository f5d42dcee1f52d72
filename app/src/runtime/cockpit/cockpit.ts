import type { RunnerAction } from '@chockmark/core/checklists/runner';
import { listLastCallUtterances } from '@chockmark/core/checklists/runnerSpeech';
import type { RunnerContext } from '@chockmark/core/checklists/runnerState';
import type { ChecklistProgress } from '@chockmark/core/cockpit/cockpitState';
import { listLastCallItems, makeDueLastCall } from '@chockmark/core/cockpit/finalApproach';
import { applyPromptEvent, applyRunnerAction, isShutdownChecked } from '@chockmark/core/cockpit/promptRules';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { Recorder } from '@/runtime/recorder/recorder';
import { selectRecordingAircraft } from '@/runtime/recorder/recordingSelectors';
import type { VibrationKind } from '@/services/haptics';
import type { NotificationActionEvent } from '@/services/notificationScheduler';
import { ChecklistSession } from './checklistSession';
import {
  CHECKLIST_NOTIFICATION_ID,
  createChecklistNotification,
  createLastCallNotification,
  getRunnerAction,
  NotificationSet,
  SPEECH_FAILURE_NOTIFICATION,
} from './cockpitNotifications';
import { selectRunnerContext } from './cockpitSelectors';
import { TankReminder } from './tankReminder';
import type { Voice } from './voice';

/** For this long after an alert, a Check was meant for the item that the alert has displaced. */
const REACTION_TIMES_MS: Record<VibrationKind, number> = { prompt: 700, alarm: 1500 };
const CHECKING_ACTION_TYPES: readonly RunnerAction['type'][] = ['advance', 'toggle', 'all-done'];

/** Everything that the checklist outputs depend on. A fix changes none of it. */
interface OutputInputs {
  progress: ChecklistProgress;
  context: RunnerContext;
  voiceLanguage: string;
  isEmergencyOpen: boolean;
  isVisible: boolean;
  hasSpeechFailed: boolean;
}

/** Runs the checklists and reminders of a recording. It needs no view, so it works behind another app. */
export class Cockpit {
  readonly session: ChecklistSession;
  readonly tank: TankReminder;
  private readonly notifications: NotificationSet;
  private inputs: OutputInputs | null = null;
  /** The latest progress whose prompt and last call the pilot has been alerted to. */
  private alertedProgress: ChecklistProgress | null = null;
  private lastAlert: { kind: VibrationKind; timeMs: number } | null = null;
  private unsubscribeFromTicks: (() => void) | null = null;
  private releaseWakeLock: (() => void) | null = null;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly recorder: Recorder,
    private readonly voice: Voice,
    private readonly emergencyStore: Pick<StoreApi<{ isOpen: boolean }>, 'getState' | 'subscribe'>,
  ) {
    const { database, services } = runtime;
    this.session = new ChecklistSession(runtime, voice);
    this.tank = new TankReminder(runtime, recorder, voice);
    this.notifications = new NotificationSet(services.notifications, [CHECKLIST_NOTIFICATION_ID]);
    recorder.setPromptReducer((recording, event) =>
      applyPromptEvent(recording, event, this.getContext(recording)),
    );
    for (const source of [
      recorder.store,
      database.store,
      emergencyStore,
      voice.store,
      services.appVisibility,
    ])
      source.subscribe(() => this.updateOutputs());
    services.notifications.subscribeToActions((event) => {
      if (this.inputs) return this.applyNotificationAction(event);
      // An action can be what starts the process. A failure to restore is reported by the start-up screen.
      recorder.waitUntilRestored().then(
        () => this.applyNotificationAction(event),
        () => undefined,
      );
    });
  }

  dismissPrompt(): void {
    this.updateProgress((progress) => ({ ...progress, prompt: null }));
  }

  private getContext(recording: RecordingState): RunnerContext {
    return selectRunnerContext(this.runtime.database.store.getState(), recording);
  }

  private updateProgress(
    getProgress: (progress: ChecklistProgress, context: RunnerContext, nowMs: number) => ChecklistProgress,
  ): void {
    const nowMs = this.runtime.services.clock.getNowMs();
    void this.recorder.updateCockpit((recording) => ({
      progress: getProgress(recording.progress, this.getContext(recording), nowMs),
    }));
  }

  private alertPilot(kind: VibrationKind): void {
    const { clock, haptics } = this.runtime.services;
    this.lastAlert = { kind, timeMs: clock.getNowMs() };
    haptics.playVibration(kind);
  }

  private isWithinReactionTime(): boolean {
    if (!this.lastAlert) return false;
    const elapsedMs = this.runtime.services.clock.getNowMs() - this.lastAlert.timeMs;
    return elapsedMs > 0 && elapsedMs < REACTION_TIMES_MS[this.lastAlert.kind];
  }

  private applyAction(action: RunnerAction): void {
    if (CHECKING_ACTION_TYPES.includes(action.type) && this.isWithinReactionTime()) return;
    const hasShutDown = (): boolean =>
      this.inputs !== null && isShutdownChecked(this.inputs.progress, this.inputs.context);
    const hadShutDown = hasShutDown();
    this.updateProgress((progress, context, nowMs) => applyRunnerAction(progress, action, context, nowMs));
    if (hasShutDown() && !hadShutDown) void this.recorder.recordShutdown();
  }

  private applyNotificationAction(event: NotificationActionEvent): void {
    if (event.action === 'switch-tank') return this.tank.acknowledgeReminder();
    const { view } = this.session.store.getState();
    const action =
      this.inputs &&
      view &&
      getRunnerAction(event, view, listLastCallItems(this.inputs.progress, this.inputs.context));
    if (action) this.session.dispatchAction(action);
  }

  private updateOutputs(): void {
    const { database, services } = this.runtime;
    const { recording } = this.recorder.store.getState();
    // The changed progress causes another update.
    if (services.clock.getNowMs() >= (recording?.progress.lastCallDueMs ?? Infinity))
      return this.updateProgress(makeDueLastCall);

    const isEmergencyOpen = this.emergencyStore.getState().isOpen;
    const previousInputs = this.inputs;
    const inputs = recording && {
      progress: recording.progress,
      context: this.getContext(recording),
      voiceLanguage: selectRecordingAircraft(database.store.getState(), recording).voiceLanguage,
      isEmergencyOpen,
      isVisible: services.appVisibility.isVisible(),
      hasSpeechFailed: this.voice.store.getState().hasFailed,
    };
    this.inputs = inputs;
    this.tank.updateOutputs(recording, isEmergencyOpen);
    if (shallow(inputs, previousInputs)) return;
    if (inputs?.isVisible !== previousInputs?.isVisible) this.updateSubscriptions(inputs);
    if (inputs) return this.updateChecklistOutputs(inputs);
    this.alertedProgress = null;
    this.session.setInput(null);
    this.notifications.setNotifications([]);
  }

  private updateSubscriptions(inputs: OutputInputs | null): void {
    const { clock, wakeLock } = this.runtime.services;
    this.unsubscribeFromTicks?.();
    this.unsubscribeFromTicks = inputs && clock.subscribeToTicks(() => this.updateOutputs());
    // The lock belongs to the visible activity, which a headless start lacks.
    this.releaseWakeLock?.();
    this.releaseWakeLock = inputs?.isVisible ? wakeLock.acquireLock() : null;
  }

  private updateChecklistOutputs(inputs: OutputInputs): void {
    const { progress, context, voiceLanguage, isEmergencyOpen, isVisible, hasSpeechFailed } = inputs;
    const { checkmarksEnabled } = context;
    // A launch repeats no alert, and an emergency defers it.
    const alertedProgress = (!isEmergencyOpen && this.alertedProgress) || progress;
    if (!isEmergencyOpen) this.alertedProgress = progress;
    const newPrompt = progress.prompt === alertedProgress.prompt ? null : progress.prompt;
    const lastCallItems = listLastCallItems(progress, context);
    const isLastCallNew =
      lastCallItems.length > 0 && progress.lastCallItems !== alertedProgress.lastCallItems;

    if (isLastCallNew || newPrompt) this.alertPilot(isLastCallNew ? 'alarm' : 'prompt');
    if (isLastCallNew)
      this.voice.addAnnouncement(
        lastCallItems.flatMap(({ item }) => listLastCallUtterances(item, checkmarksEnabled, voiceLanguage)),
      );
    const isMuted = isEmergencyOpen || progress.standby !== null;
    const onAction = (action: RunnerAction): void => this.applyAction(action);
    this.session.setInput({ state: progress.runner, context, voiceLanguage, isMuted, onAction });

    const { view } = this.session.store.getState();
    if (isVisible || isMuted || !view) return this.notifications.setNotifications([]);
    this.notifications.setNotifications(
      [
        hasSpeechFailed ? SPEECH_FAILURE_NOTIFICATION : null,
        createChecklistNotification(view, newPrompt),
        ...lastCallItems.map((item) => createLastCallNotification(item, checkmarksEnabled, isLastCallNew)),
      ].filter((notification) => notification !== null),
    );
  }
}
