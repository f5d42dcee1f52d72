import { MS_PER_DAY, MS_PER_SECOND } from '@chockmark/core/time/units';

import { DOCUMENT_NAMES } from '@/constants/storageKeys';
import type { AppServices } from '@/services/appServices';
import { waitForDuration } from '@/services/clock';
import { logServiceFailure } from '@/utils/errors';
import { createProgressReporter } from '@/utils/progressReporter';
import { selectAircraftList } from './aircraftRepository';
import type { Database, DatabaseState } from './database';
import { readFlights } from './flightRepository';
import { readAllRecords } from './snapshot';
import { createNeededFilePredicate, listStoredFiles, removeFiles } from './storedFiles';

export const FILE_SWEEP_DELAY_MS = 10 * MS_PER_SECOND;
/** A sweep reads the whole log, which is too expensive for every launch. */
export const FILE_SWEEP_INTERVAL_MS = 7 * MS_PER_DAY;

const FILE_SWEEP_TIME_KEY = 'chockmark:file-sweep-time';

type SweepServices = Pick<AppServices, 'clock' | 'fileStore' | 'keyValueStore'>;

/**
 * An empty log may be the result of a lost database, whose files are all that remains. An undo does not
 * outlive the process, so none is pending while no flight or aircraft has changed since launch.
 */
function isSweepAllowed(state: DatabaseState, launchState: DatabaseState): boolean {
  return (
    Object.keys(state.summaries).length > 0 &&
    !state.hasRecoveryNotice &&
    state.summaryChangeCount === launchState.summaryChangeCount &&
    selectAircraftList(state) === selectAircraftList(launchState) &&
    !state.contents[DOCUMENT_NAMES.recording]?.records.length
  );
}

async function sweepFiles(
  database: Database,
  { clock, fileStore, keyValueStore }: SweepServices,
): Promise<void> {
  const launchState = database.store.getState();
  await waitForDuration(clock, FILE_SWEEP_DELAY_MS);
  const elapsedMs = clock.getNowMs() - Number(await keyValueStore.getItem(FILE_SWEEP_TIME_KEY));
  if (Math.abs(elapsedMs) < FILE_SWEEP_INTERVAL_MS || !isSweepAllowed(database.store.getState(), launchState))
    return;

  const paths = await listStoredFiles(fileStore);
  if (paths.length === 0) return;
  // An operation that has just written one of `paths` commits meanwhile, which cancels the sweep.
  await waitForDuration(clock, FILE_SWEEP_DELAY_MS);
  await readFlights(database, undefined, createProgressReporter());
  await database.runTransaction(async (transaction) => {
    if (!isSweepAllowed(database.store.getState(), launchState)) return;
    const isNeeded = createNeededFilePredicate(await readAllRecords(transaction));
    await removeFiles(
      fileStore,
      paths.filter((path) => !isNeeded(path)),
    );
    await keyValueStore.setItem(FILE_SWEEP_TIME_KEY, String(clock.getNowMs()));
  });
}

/**
 * Removes the photos and tracks that earlier launches left without a record, well after this launch.
 * Call it as soon as `database` is open. Never rejects.
 */
export function scheduleFileSweep(database: Database, services: SweepServices): Promise<void> {
  return sweepFiles(database, services).catch((error: unknown) => logServiceFailure('sweepFiles', error));
}
