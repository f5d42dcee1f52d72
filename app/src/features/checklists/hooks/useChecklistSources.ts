import { useShallow } from 'zustand/react/shallow';

import {
  type ChecklistSource,
  listAircraftIdsWithChecklists,
  listChecklistSources,
} from '@/features/checklists/services/checklistSources';
import { useAircraftList, useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';

export function useAircraftIdsWithChecklists(): ReadonlySet<string> {
  const { database } = useRuntime();
  return useDatabaseState(useShallow(() => new Set(listAircraftIdsWithChecklists(database))));
}

/** Returns the templates, and the aircraft other than `targetAircraftId` that have checklists. */
export function useChecklistSources(targetAircraftId: string | null): ChecklistSource[] {
  const idsWithChecklists = useAircraftIdsWithChecklists();
  return listChecklistSources(
    useAircraftList().filter(({ id }) => id !== targetAircraftId && idsWithChecklists.has(id)),
  );
}
