import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { GPX_MIME_TYPE, writeGpx } from '@chockmark/core/tracks/gpx';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';
import type { ReactNode } from 'react';

import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { offerUndo, showSnackbar } from '@/components/screen/snackbarStore';
import {
  deleteFlights,
  saveFlight,
  splitStoredFlight,
  undoFlightChange,
} from '@/features/logbook/services/flightOperations';
import { formatRouteEnds } from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { createTextFile, type OutgoingFile } from '@/services/fileExchange';
import { useAsyncAction } from '@/utils/useAsyncAction';
import type { FlightEditor } from './useFlightEditor';

/** Returns the track as a file such as `2027-01-03-D-EFGH-EDMA-EDNY.gpx`. */
function createGpxFile(flight: Flight, displayedDate: string, points: readonly TrackPoint[]): OutgoingFile {
  const trackName = `${displayedDate} ${flight.tailNumber} ${formatRouteEnds(flight)}`;
  const nameParts = trackName.match(/[\p{L}\d]+/gu) ?? [];
  return createTextFile(`${nameParts.join('-')}.gpx`, GPX_MIME_TYPE, writeGpx(trackName, points));
}

export interface FlightActions {
  saveAndClose: () => void;
  /** Saves the draft first. */
  sendFlight: () => void;
  splitDraft: (eventIndex: number | null, firstLandingCount?: number) => void;
  deleteFlight: () => void;
  exportTrack: () => void;
  isRunning: boolean;
  errorMessage: string | null;
  discardDialog: ReactNode;
}

export function useFlightActions(editor: FlightEditor): FlightActions {
  const { original, flight, isNew, isDirty, timeShiftMs } = editor;
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { discardDialog, disableGuard } = useUnsavedChangesGuard(isDirty);
  const { runAction, isRunning, errorMessage } = useAsyncAction((operation: () => Promise<void>) =>
    operation(),
  );

  const draft = { flight: { ...flight, editedByHand: flight.editedByHand || isDirty }, timeShiftMs };
  const closeEditor = (): void => {
    disableGuard();
    navigation.goBack();
  };
  const runAfterSave = (operation: (saved: Flight) => Promise<void> | void): void => {
    if (!editor.validateDraft()) return;
    runAction(async () =>
      operation(await saveFlight(runtime, { stored: isNew ? null : original, ...draft })),
    );
  };

  return {
    saveAndClose: () =>
      runAfterSave(() => {
        // After a failed write, the storage banner reports the change until a retry stores it.
        if (!runtime.database.store.getState().hasUnsavedChanges) showSnackbar('Entry saved');
        closeEditor();
      }),
    sendFlight() {
      if (!isDirty)
        return navigation.navigate('SendLog', { flights: [{ id: original.id, date: original.date }] });
      runAfterSave(({ id, date }) => {
        disableGuard();
        navigation.replace('SendLog', { flights: [{ id, date }] });
      });
    },
    splitDraft: (eventIndex, firstLandingCount) =>
      runAction(async () => {
        const options = { draft: isDirty ? draft : undefined, firstLandingCount };
        const change = await splitStoredFlight(runtime, original, eventIndex, options);
        offerUndo('Entry split in two', () => undoFlightChange(runtime, change));
        closeEditor();
      }),
    deleteFlight: () =>
      runAction(async () => {
        const change = await deleteFlights(runtime, [original]);
        offerUndo('Entry deleted', () => undoFlightChange(runtime, change));
        closeEditor();
      }),
    exportTrack: () =>
      runAction(() => {
        const date = getDisplayedDate(original, editor.context.timeReference);
        return runtime.services.fileExchange.shareFile(createGpxFile(flight, date, editor.trackPoints));
      }),
    isRunning,
    errorMessage,
    discardDialog,
  };
}
