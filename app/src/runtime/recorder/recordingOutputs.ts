import { findChecklistAt } from '@chockmark/core/checklists/sequence';
import { getCheckedItemIds } from '@chockmark/core/recording/checklistProgress';
import { isReminderDue } from '@chockmark/core/timer/tankTimer';
import type { StoreApi } from 'zustand/vanilla';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { AppServices } from '@/services/appServices';
import { selectSettings } from '@/storage/settingsRepository';
import type { ChecklistReader } from './checklistReader';
import type { RecordingNotifier } from './recordingNotifier';
import { selectSequence, selectTankSchedule } from './recordingSelectors';
import type { RecordingStore } from './recordingStore';

const VIBRATION_INTERVAL_MS = 3000;

/** Returns a function to call on every tick while a reminder is due. It vibrates once per interval. */
function createReminderVibration({ clock, haptics }: Pick<AppServices, 'clock' | 'haptics'>): () => void {
  let lastVibrationMs = -Infinity;
  return () => {
    if (Math.abs(clock.getNowMs() - lastVibrationMs) < VIBRATION_INTERVAL_MS) return;
    lastVibrationMs = clock.getNowMs();
    haptics.playVibration('alarm');
  };
}

export interface OutputContext extends BaseRuntime {
  store: RecordingStore;
  emergencyStore: StoreApi<{ isOpen: boolean }>;
  reader: ChecklistReader;
  notifier: RecordingNotifier;
}

export type Cleanup = () => void;

/** Reads the current checklist if read aloud is on. Otherwise it ends the reading of the previous one. */
export function announceChecklist({ store, database, reader }: OutputContext): void {
  const { recording } = store.getState();
  const state = database.store.getState();
  const checklist =
    recording && findChecklistAt(selectSequence(state, recording), recording.progress.position);
  if (checklist && selectSettings(state).readAloudEnabled)
    reader.readChecklist(checklist, getCheckedItemIds(recording.progress, checklist.id));
  else reader.stopReading();
}

function connectSpeech(context: OutputContext): Cleanup[] {
  const { store, emergencyStore, reader } = context;
  reader.setMuted(emergencyStore.getState().isOpen);
  return [
    emergencyStore.subscribe(({ isOpen }) => reader.setMuted(isOpen)),
    store.subscribe(({ recording }, previous) => {
      if (recording?.progress.position !== previous.recording?.progress.position) announceChecklist(context);
    }),
  ];
}

function connectPrompts({ store, notifier }: OutputContext): Cleanup[] {
  return [
    store.subscribe(({ recording }, previous) => {
      if (recording && recording.progress.prompt !== previous.recording?.progress.prompt)
        notifier.showPrompt(recording.progress.prompt);
    }),
  ];
}

function connectTankReminders({
  store,
  emergencyStore,
  database,
  services,
  notifier,
}: OutputContext): Cleanup[] {
  const { clock, appVisibility } = services;
  const playVibration = createReminderVibration(services);
  const updateReminders = (): void => {
    const { recording } = store.getState();
    if (!recording) return;
    notifier.updateTankReminders(recording);
    if (!recording.tankTimer || !appVisibility.isVisible() || emergencyStore.getState().isOpen) return;
    const schedule = selectTankSchedule(database.store.getState(), recording);
    if (schedule && isReminderDue(recording.tankTimer, schedule, clock.getNowMs())) playVibration();
  };
  updateReminders();
  return [
    store.subscribe(updateReminders),
    database.store.subscribe(updateReminders),
    clock.subscribeToTicks(updateReminders),
  ];
}

/** The lock belongs to the visible activity, which a headless start lacks. */
function connectWakeLock({ services: { appVisibility, wakeLock } }: OutputContext): Cleanup[] {
  let releaseLock: Cleanup | null = null;
  const setLockHeld = (isHeld: boolean): void => {
    releaseLock?.();
    releaseLock = isHeld ? wakeLock.acquireLock() : null;
  };
  setLockHeld(appVisibility.isVisible());
  return [appVisibility.subscribe(setLockHeld), () => setLockHeld(false)];
}

/** Makes speech, notifications, vibration and the wake lock follow the recording until the cleanups are called. */
export function connectRecordingOutputs(context: OutputContext): Cleanup[] {
  return [connectSpeech, connectPrompts, connectTankReminders, connectWakeLock].flatMap((connectOutput) =>
    connectOutput(context),
  );
}
