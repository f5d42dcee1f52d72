import { createShare } from '@chockmark/core/api/shares';
import type { Checklist } from '@chockmark/core/checklists/checklist';

import type { BaseRuntime } from '../../../runtime/baseRuntime';
import type { BackendResult } from '../../../services/backend/backendClient';
import { logServiceFailure } from '../../../services/logServiceFailure';
import { getChecklistsDocument } from '../../../storage/aircraftRepository';
import type { Transaction } from '../../../storage/database';
import { putRecord } from '../../../storage/records';

function hasEqualContent(first: Checklist, second: Checklist): boolean {
  return JSON.stringify(createShare([first])) === JSON.stringify(createShare([second]));
}

/** Does nothing if the checklist was edited or deleted during the upload. */
async function storeSharedCode(
  transaction: Transaction,
  aircraftId: string,
  uploaded: Checklist,
  sharedCode: string,
): Promise<void> {
  const document = getChecklistsDocument(aircraftId);
  const stored = (await transaction.readRecords(document)).find(({ id }) => id === uploaded.id);
  if (stored && hasEqualContent(stored, uploaded)) {
    await putRecord(transaction, document, { ...stored, sharedCode });
  }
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
    await database
      .runTransaction((transaction) =>
        storeSharedCode(transaction, aircraftId, singleChecklist, result.value),
      )
      .catch((error: unknown) => logServiceFailure('storeSharedCode', error));
  }
  return result;
}
