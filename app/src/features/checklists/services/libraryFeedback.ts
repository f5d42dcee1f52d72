import type { LibraryChange } from '@chockmark/core/checklists/editing/library';

import { showSnackbar } from '@/components/screen/snackbarStore';
import type { Database } from '@/storage/database';
import { describeError } from '@/utils/describeError';
import { undoLibraryChange } from './checklistOperations';

export function showFailure(error: unknown): void {
  showSnackbar(describeError(error));
}

/** The undo is bound to `aircraftId`, so it is correct on whichever screen the pilot taps it. */
export function offerUndo(
  message: string,
  database: Database,
  aircraftId: string,
  change: LibraryChange,
): void {
  showSnackbar(message, {
    label: 'Undo',
    onPress: () => undoLibraryChange(database, aircraftId, change).catch(showFailure),
  });
}
