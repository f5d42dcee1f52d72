import { createChecklist } from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';

import type { AppServices } from '@/services/appServices';
import { aircraftDocument, getChecklistsDocument } from '@/storage/aircraftRepository';
import { updateBackupReminder } from '@/storage/backupReminderRepository';
import type { Transaction } from '@/storage/database';
import { changeFlights, readFlights } from '@/storage/flightRepository';
import { createDatabase } from '@/storage/openDatabase';
import { putRecord } from '@/storage/records';
import { updateSettings } from '@/storage/settingsRepository';
import { createTrackFile } from '@/storage/trackRepository';
import { createDemoLog, DEMO_AIRCRAFT, type DemoFlight } from './demoLog';

const FLYING_DAYS_PER_YEAR = 36;
const RECORDED_TRACK_COUNT = 12;

async function addMissingAircraft(transaction: Transaction, { clock, createId }: AppServices): Promise<void> {
  const storedAircraft = await transaction.readRecords(aircraftDocument);
  for (const aircraft of DEMO_AIRCRAFT) {
    if (storedAircraft.some(({ id, tailNumber }) => id === aircraft.id || tailNumber === aircraft.tailNumber))
      continue;
    const { checklists } = getTemplateOrDefault(aircraft.category);
    await putRecord(transaction, aircraftDocument, aircraft);
    await transaction.writeRecords(
      getChecklistsDocument(aircraft.id),
      checklists.map((content) => createChecklist(content, createId, clock.getNowMs())),
    );
  }
}

async function addMissingFlights(
  transaction: Transaction,
  services: AppServices,
  demoLog: DemoFlight[],
): Promise<void> {
  const storedIds = new Set((await readFlights(transaction)).map(({ id }) => id));
  const added = [];
  for (const [index, { flight, trackPoints }] of demoLog.entries()) {
    if (storedIds.has(flight.id)) continue;
    const trackPath = index < RECORDED_TRACK_COUNT ? await createTrackFile(services, trackPoints) : null;
    added.push({ ...flight, trackPath });
  }
  await changeFlights(transaction, { added });
  await updateBackupReminder(transaction, ({ backedUpCount }) => ({
    backedUpCount: backedUpCount + added.length,
  }));
}

/** Adds the demo aircraft and flights that are not stored yet. A running app must be restarted afterwards. */
export async function writeDemoData(
  services: AppServices,
  flyingDayCount = FLYING_DAYS_PER_YEAR,
): Promise<void> {
  const demoLog = createDemoLog(services.clock.getNowMs(), flyingDayCount);
  const database = createDatabase(services.keyValueStore, services.clock);
  await database.loadManifest();
  await database.runTransaction(
    async (transaction) => {
      await addMissingAircraft(transaction, services);
      await addMissingFlights(transaction, services, demoLog);
      await updateSettings(transaction, { introductionCompleted: true });
    },
    { onWriteFailure: 'reject' },
  );
}
