import { findChecklistAt } from '@chockmark/core/checklists/sequence';
import { isReminderDue } from '@chockmark/core/timer/tankTimer';
import type { StoreApi } from 'zustand/vanilla';

import { selectSequence, selectTankSchedule } from '@/features/flight/store/runSelectors';
import type { RunStore } from '@/features/flight/store/runStore';
import { createReminderVibration } from '@/features/timer/services/reminderVibration';
import type { BaseRuntime } from '@/runtime/baseRuntime';
import { selectSettings } from '@/storage/settingsRepository';
import { getCheckedItemIds } from './checklistProgress';
import type { ChecklistReader } from './checklistReader';
import type { RunNotifier } from './runNotifier';

export interface OutputContext extends BaseRuntime {
  store: RunStore;
  emergencyStore: StoreApi<{ isOpen: boolean }>;
  reader: ChecklistReader;
  notifier: RunNotifier;
}

export type Cleanup = () => void;

/** Reads the current checklist if read aloud is on. Otherwise it ends the reading of the previous one. */
export function announceChecklist({ store, database, reader }: OutputContext): void {
  const { run } = store.getState();
  const state = database.store.getState();
  const checklist = run && findChecklistAt(selectSequence(state, run), run.progress.position);
  if (checklist && selectSettings(state).readAloudEnabled)
    reader.readChecklist(checklist, getCheckedItemIds(run.progress, checklist.id));
  else reader.stopReading();
}

function connectSpeech(context: OutputContext): Cleanup[] {
  const { store, emergencyStore, reader } = context;
  reader.setMuted(emergencyStore.getState().isOpen);
  return [
    emergencyStore.subscribe(({ isOpen }) => reader.setMuted(isOpen)),
    store.subscribe(({ run }, previous) => {
      if (run?.progress.position !== previous.run?.progress.position) announceChecklist(context);
    }),
  ];
}

function connectPrompts({ store, notifier }: OutputContext): Cleanup[] {
  return [
    store.subscribe(({ run }, previous) => {
      if (run && run.progress.prompt !== previous.run?.progress.prompt)
        notifier.showPrompt(run.progress.prompt);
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
    const { run } = store.getState();
    if (!run) return;
    notifier.updateTankReminders(run);
    if (!run.tankTimer || !appVisibility.isVisible() || emergencyStore.getState().isOpen) return;
    const schedule = selectTankSchedule(database.store.getState(), run);
    if (schedule && isReminderDue(run.tankTimer, schedule, clock.getNowMs())) playVibration();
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

/** Makes speech, notifications, vibration and the wake lock follow the run until the cleanups are called. */
export function connectRunOutputs(context: OutputContext): Cleanup[] {
  return [connectSpeech, connectPrompts, connectTankReminders, connectWakeLock].flatMap((connectOutput) =>
    connectOutput(context),
  );
}
