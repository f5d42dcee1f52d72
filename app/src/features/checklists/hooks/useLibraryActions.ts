import type { Checklist } from '@chockmark/core/checklists/checklist';
import { duplicateChecklist, type Library, moveChecklist } from '@chockmark/core/checklists/editing/library';

import { offerUndo, showFailure } from '@/components/screen/snackbarStore';
import { undoLibraryChange, updateChecklists } from '@/features/checklists/services/checklistOperations';
import { useAppNavigation } from '@/routes/routes';
import { useRuntime } from '@/runtime/hooks/useRuntime';

interface LibraryActions {
  /** Null opens a new checklist. */
  editChecklist: (checklistId: string | null) => void;
  moveChecklist: (checklistId: string, offset: number) => void;
  duplicateChecklist: (checklistId: string) => void;
  deleteChecklist: (checklist: Checklist) => void;
}

export function useLibraryActions(aircraftId: string): LibraryActions {
  const navigation = useAppNavigation();
  const { database, services } = useRuntime();
  const applyUpdate = (update: (library: Library) => Library, undoMessage?: string): void => {
    updateChecklists(database, aircraftId, update).then((change) => {
      if (undoMessage) offerUndo(undoMessage, () => undoLibraryChange(database, aircraftId, change));
    }, showFailure);
  };
  return {
    editChecklist: (checklistId) => navigation.navigate('ChecklistEditor', { aircraftId, checklistId }),
    moveChecklist: (checklistId, offset) =>
      applyUpdate((library) => moveChecklist(library, checklistId, offset)),
    duplicateChecklist: (checklistId) =>
      applyUpdate((library) =>
        duplicateChecklist(library, checklistId, services.createId, services.clock.getNowMs()),
      ),
    deleteChecklist: ({ id, title }) =>
      applyUpdate((library) => library.filter((checklist) => checklist.id !== id), `“${title}” deleted`),
  };
}
