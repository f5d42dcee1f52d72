import { showSnackbar } from '@/components/screen/snackbarStore';
import { describeError } from '@/utils/describeError';
import { type EntryChange, type EntryRuntime, undoEntryChange } from './entryOperations';

/** Shows `message` with a button that reverts `change`. */
export function offerUndo(runtime: EntryRuntime, message: string, change: EntryChange): void {
  showSnackbar(message, {
    label: 'Undo',
    onPress: () => {
      undoEntryChange(runtime, change).catch((error: unknown) => showSnackbar(describeError(error)));
    },
  });
}
