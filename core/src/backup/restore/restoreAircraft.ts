import { type Aircraft, normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import { getAircraftFields } from '@chockmark/core/aircraft/aircraftForm';
import type { BackupData } from '@chockmark/core/backup/backupData';
import isEqual from 'fast-deep-equal';

import { describeChangedFields, type FieldLabels } from './differenceText';
import { getId, matchRecords, mergeRecords, type RecordMerge } from './matchRecords';
import type { RestoreContext } from './restoreContext';

const AIRCRAFT_LABELS: FieldLabels<Aircraft> = {
  'tail number': ['tailNumber'],
  type: ['type'],
  category: ['category'],
  photo: ['photoPath'],
  notes: ['notes'],
  walkaround: ['walkaroundEnabled'],
  'low wing': ['lowWing'],
  tailwheel: ['tailwheel'],
};

const OPTIONAL_FIELDS = ['photoPath', 'notes', 'walkaroundEnabled', 'lowWing', 'tailwheel'] as const;

/** Gives each aircraft that the pilot created again in the local data the local id, throughout `backup`. */
export function alignAircraftIds(localAircraft: readonly Aircraft[], backup: BackupData): BackupData {
  const matches = matchRecords(localAircraft, backup.aircraft, getId, ({ tailNumber }) =>
    normalizeTailNumber(tailNumber),
  );
  const localIds = new Map([...matches].map(([{ id }, match]) => [id, match.id]));
  const getLocalId = (id: string): string => localIds.get(id) ?? id;
  const { lastUsedAircraftId } = backup.settings;
  return {
    ...backup,
    settings: {
      ...backup.settings,
      lastUsedAircraftId: lastUsedAircraftId && getLocalId(lastUsedAircraftId),
    },
    aircraft: backup.aircraft.map((aircraft) => ({ ...aircraft, id: getLocalId(aircraft.id) })),
    checklistsByAircraftId: new Map(
      [...backup.checklistsByAircraftId].map(([id, checklists]) => [getLocalId(id), checklists]),
    ),
    flights: backup.flights.map((flight) => {
      const aircraftId = flight.aircraftId && getLocalId(flight.aircraftId);
      return aircraftId === flight.aircraftId ? flight : { ...flight, aircraftId };
    }),
  };
}

/** True if replacing `local` with `backup` discards nothing that the pilot added to a new aircraft. */
function hasOnlyDefaults(local: Aircraft, backup: Aircraft): boolean {
  const defaults = { ...getAircraftFields(), photoPath: null };
  return OPTIONAL_FIELDS.every((field) => local[field] === backup[field] || local[field] === defaults[field]);
}

function selectVersion(local: Aircraft, backup: Aircraft, context: RestoreContext): Aircraft {
  const { createdAt, manualNoticeAcknowledged } = local;
  if (isEqual(local, { ...backup, createdAt, manualNoticeAcknowledged })) return local;
  const source = context.resolveDifference(
    {
      key: `aircraft/${local.id}`,
      title: local.tailNumber,
      details: [`Different: ${describeChangedFields(local, backup, AIRCRAFT_LABELS)}`],
    },
    !context.hasCommonHistory && hasOnlyDefaults(local, backup) ? 'backup' : 'local',
  );
  return { local, backup }[source];
}

/** `backupAircraft` must have aligned ids. */
export function restoreAircraft(
  localAircraft: readonly Aircraft[],
  backupAircraft: readonly Aircraft[],
  context: RestoreContext,
): RecordMerge<Aircraft> {
  const matches = matchRecords(localAircraft, backupAircraft, getId);
  return mergeRecords(localAircraft, backupAircraft, matches, (local, backup) =>
    selectVersion(local, backup, context),
  );
}
