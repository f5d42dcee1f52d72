import type { Checklist } from '@chockmark/core/checklists/checklist';
import { isContentEqual } from '@chockmark/core/checklists/editing/compareContent';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { BackendResult } from '@/services/backendClient';
import { logServiceFailure } from '@/utils/errors';
import { updateChecklists } from './checklistOperations';

/** Changes nothing if the checklist was edited or deleted during the upload. */
function setSharedCode(library: readonly Checklist[], uploaded: Checklist, sharedCode: string): Checklist[] {
  return library.map((stored) =>
    stored.id === uploaded.id && isContentEqual(stored, uploaded) ? { ...stored, sharedCode } : stored,
  );
}

/** Returns a share code for `checklists`. A single checklist retains its code until it is edited. */
export async function shareChecklists(
  { services, database }: Pick<BaseRuntime, 'services' | 'database'>,
  aircraftId: string,
  checklists: readonly Checklist[],
): Promise<BackendResult<string>> {
  const singleChecklist = checklists.length === 1 ? checklists[0] : undefined;
  if (singleChecklist?.sharedCode) return { ok: true, value: singleChecklist.sharedCode };

  const result = await services.backend.createShare(checklists);
  if (result.ok && singleChecklist) {
    // The code is valid even if it cannot be stored.
    await updateChecklists(database, aircraftId, (library) =>
      setSharedCode(library, singleChecklist, result.value),
    ).catch((error: unknown) => logServiceFailure('setSharedCode', error));
  }
  return result;
}
