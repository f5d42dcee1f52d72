import { type Aircraft, normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import { getAircraftFields } from '@chockmark/core/aircraft/aircraftForm';
import type { BackupData } from '@chockmark/core/backup/backupData';
import isEqual from 'fast-deep-equal';

import { describeChangedFields, type FieldLabels } from './differenceText';
import { getId, matchRecords, mergeRecords, type RecordMerge } from './matchRecords';
import type { MergeContext } from './mergeContext';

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

/** Gives each aircraft that the pilot created again on the phone the phone's id, throughout `backup`. */
export function alignAircraftIds(phoneAircraft: readonly Aircraft[], backup: BackupData): BackupData {
  const matches = matchRecords(phoneAircraft, backup.aircraft, getId, ({ tailNumber }) =>
    normalizeTailNumber(tailNumber),
  );
  const phoneIds = new Map([...matches].map(([{ id }, match]) => [id, match.id]));
  const getPhoneId = (id: string): string => phoneIds.get(id) ?? id;
  const { lastUsedAircraftId } = backup.settings;
  return {
    ...backup,
    settings: {
      ...backup.settings,
      lastUsedAircraftId: lastUsedAircraftId && getPhoneId(lastUsedAircraftId),
    },
    aircraft: backup.aircraft.map((aircraft) => ({ ...aircraft, id: getPhoneId(aircraft.id) })),
    checklistsByAircraftId: new Map(
      [...backup.checklistsByAircraftId].map(([id, checklists]) => [getPhoneId(id), checklists]),
    ),
    flights: backup.flights.map((flight) => {
      const aircraftId = flight.aircraftId && getPhoneId(flight.aircraftId);
      return aircraftId === flight.aircraftId ? flight : { ...flight, aircraftId };
    }),
  };
}

/** True if replacing `phone` with `backup` discards nothing that the pilot added to a new aircraft. */
function isBareCopy(phone: Aircraft, backup: Aircraft): boolean {
  const defaults = { ...getAircraftFields(), photoPath: null };
  return OPTIONAL_FIELDS.every((field) => phone[field] === backup[field] || phone[field] === defaults[field]);
}

function selectVersion(phone: Aircraft, backup: Aircraft, context: MergeContext): Aircraft {
  const { createdAt, manualNoticeAcknowledged } = phone;
  if (isEqual(phone, { ...backup, createdAt, manualNoticeAcknowledged })) return phone;
  const source = context.resolveDifference(
    {
      key: `aircraft/${phone.id}`,
      title: phone.tailNumber,
      details: [`Different: ${describeChangedFields(phone, backup, AIRCRAFT_LABELS)}`],
    },
    !context.hasCommonHistory && isBareCopy(phone, backup) ? 'backup' : 'phone',
  );
  return { phone, backup }[source];
}

/** `backupAircraft` must have aligned ids. */
export function mergeAircraft(
  phoneAircraft: readonly Aircraft[],
  backupAircraft: readonly Aircraft[],
  context: MergeContext,
): RecordMerge<Aircraft> {
  const matches = matchRecords(phoneAircraft, backupAircraft, getId);
  return mergeRecords(phoneAircraft, backupAircraft, matches, (phone, backup) =>
    selectVersion(phone, backup, context),
  );
}
