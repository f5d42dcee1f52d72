import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { ReactNode } from 'react';

import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { showSnackbar } from '@/components/screen/snackbarStore';
import { deleteEntries, saveEntry, splitEntry } from '@/features/flight-log/services/entryOperations';
import { offerUndo } from '@/features/flight-log/services/offerUndo';
import { createGpxFile } from '@/features/flight-log/services/trackFile';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { EntryEditor } from './useEntryEditor';

export interface EntryActions {
  saveAndClose: () => void;
  /** Sending and splitting save the draft first. */
  sendEntry: () => void;
  splitAtEvent: (eventIndex: number) => void;
  deleteEntry: () => void;
  exportTrack: () => void;
  isRunning: boolean;
  errorMessage: string | null;
  discardDialog: ReactNode;
}

export function useEntryActions(editor: EntryEditor): EntryActions {
  const { original, flight, isNew, isDirty, timeShiftMs } = editor;
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { discardDialog, disableGuard } = useUnsavedChangesGuard(isDirty);
  const { run, isRunning, errorMessage } = useAsyncAction((operation: () => Promise<void>) => operation());

  const closeEditor = (): void => {
    disableGuard();
    navigation.goBack();
  };
  const runAfterSave = (operation: (saved: Flight) => Promise<void> | void): void => {
    if (!editor.validateDraft()) return;
    const edited = { ...flight, editedByHand: flight.editedByHand || isDirty };
    run(async () =>
      operation(await saveEntry(runtime, { stored: isNew ? null : original, flight: edited, timeShiftMs })),
    );
  };

  return {
    saveAndClose: () =>
      runAfterSave(() => {
        showSnackbar('Entry saved');
        closeEditor();
      }),
    sendEntry() {
      if (!isDirty)
        return navigation.navigate('SendLog', { flights: [{ id: original.id, date: original.date }] });
      runAfterSave(({ id, date }) => {
        disableGuard();
        navigation.replace('SendLog', { flights: [{ id, date }] });
      });
    },
    splitAtEvent: (eventIndex) =>
      runAfterSave(async (saved) => {
        offerUndo(runtime, 'Entry split in two', await splitEntry(runtime, saved, eventIndex));
        closeEditor();
      }),
    deleteEntry: () =>
      run(async () => {
        offerUndo(runtime, 'Entry deleted', await deleteEntries(runtime, [original]));
        closeEditor();
      }),
    exportTrack: () =>
      run(() => {
        const date = getDisplayedDate(original, editor.context.timeReference);
        return runtime.services.fileExchange.shareFile(createGpxFile(flight, date, editor.trackPoints));
      }),
    isRunning,
    errorMessage,
    discardDialog,
  };
}
