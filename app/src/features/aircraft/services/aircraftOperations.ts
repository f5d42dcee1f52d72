import { type Aircraft, AIRCRAFT_DEFAULTS } from '@chockmark/core/aircraft/aircraft';
import type { AircraftFields } from '@chockmark/core/aircraft/aircraftForm';
import { createChecklist } from '@chockmark/core/checklists/checklist';
import { replaceTemplateChecklists } from '@chockmark/core/checklists/editing/mergeImport';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { InputError } from '@chockmark/core/errors';

import { PHOTO_DIRECTORY } from '@/constants/storageKeys';
import { type ChecklistSource, readSourceChecklists } from '@/features/checklists/services/checklistSources';
import type { BaseRuntime } from '@/runtime/baseRuntime';
import { recordingDocument } from '@/runtime/recorder/recordingPersistence';
import type { AppServices } from '@/services/appServices';
import { aircraftDocument, getChecklistsDocument, readAircraft } from '@/storage/aircraftRepository';
import type { Transaction } from '@/storage/database';
import { putRecord, removeRecord, updateRecords } from '@/storage/records';

export const FLYING_AIRCRAFT_MESSAGE = 'End the flight before you delete this aircraft.';

export type PhotoChange = 'keep' | 'remove' | { jpegBytes: Uint8Array };

interface AircraftDraft {
  /** Null adds an aircraft. */
  aircraftId: string | null;
  /** Output of `createAircraftFormSchema`. */
  fields: AircraftFields;
  photoChange: PhotoChange;
  /** Supplies the checklists of an added aircraft. */
  source?: Pick<ChecklistSource, 'kind' | 'id'> | null;
  /** Replaces the unedited template checklists with those of `fields.category`. */
  replacesTemplate?: boolean;
}

type StorageRuntime = Pick<BaseRuntime, 'database' | 'services'>;

async function createPhotoFile({ createId, fileStore }: AppServices, jpegBytes: Uint8Array): Promise<string> {
  const photoPath = `${PHOTO_DIRECTORY}/${createId()}.jpg`;
  try {
    await fileStore.writeFile(photoPath, jpegBytes);
  } catch (cause) {
    throw new InputError('The photo could not be saved. Free some storage, or remove the photo.', { cause });
  }
  return photoPath;
}

/** Writes the checklists of a new aircraft, and returns its record. */
async function createAircraft(
  transaction: Transaction,
  { clock, createId }: AppServices,
  { fields, source }: AircraftDraft,
): Promise<Aircraft> {
  const id = createId();
  const nowMs = clock.getNowMs();
  const contents = source ? await readSourceChecklists(transaction, source) : [];
  const checklists = contents.map((content) => createChecklist(content, createId, nowMs));
  await transaction.writeRecords(getChecklistsDocument(id), checklists);
  return {
    ...AIRCRAFT_DEFAULTS,
    ...fields,
    id,
    createdAt: new Date(nowMs).toISOString(),
  };
}

function applyTemplate(
  transaction: Transaction,
  { clock, createId }: AppServices,
  { id, category }: Aircraft,
): Promise<void> {
  const checklists = getTemplateOrDefault(category).checklists.map((content) =>
    createChecklist(content, createId, clock.getNowMs()),
  );
  return updateRecords(transaction, getChecklistsDocument(id), (library) =>
    replaceTemplateChecklists(library, checklists),
  );
}

export async function saveAircraft(
  { database, services }: StorageRuntime,
  draft: AircraftDraft,
): Promise<Aircraft> {
  const { aircraftId, fields, photoChange } = draft;
  const newPhotoPath =
    typeof photoChange === 'string' ? null : await createPhotoFile(services, photoChange.jpegBytes);
  return database.runTransaction(async (transaction) => {
    const previous =
      aircraftId === null
        ? await createAircraft(transaction, services, draft)
        : await readAircraft(transaction, aircraftId);
    const previousPhotoPath = previous.photoPath;
    const photoPath = photoChange === 'keep' ? previousPhotoPath : newPhotoPath;
    const aircraft = { ...previous, ...fields, photoPath };
    await putRecord(transaction, aircraftDocument, aircraft);
    if (draft.replacesTemplate) await applyTemplate(transaction, services, aircraft);
    if (previousPhotoPath !== null && previousPhotoPath !== photoPath) {
      transaction.addCleanup(() => services.fileStore.removeFile(previousPhotoPath));
    }
    return aircraft;
  });
}

/** Deletes the aircraft with its checklists and photo, and keeps its flights. Throws an InputError during its flight. */
export function deleteAircraft({ database, services }: StorageRuntime, aircraftId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [recording] = await transaction.readRecords(recordingDocument);
    if (recording?.aircraft.id === aircraftId) throw new InputError(FLYING_AIRCRAFT_MESSAGE);
    const { photoPath } = await readAircraft(transaction, aircraftId);
    await removeRecord(transaction, aircraftDocument, aircraftId);
    await transaction.writeRecords(getChecklistsDocument(aircraftId), []);
    if (photoPath !== null) transaction.addCleanup(() => services.fileStore.removeFile(photoPath));
  });
}
