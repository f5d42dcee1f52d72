import {
  type Aircraft,
  AIRCRAFT_DEFAULTS,
  METER_LABELS,
  normalizeTailNumber,
} from '@chockmark/core/aircraft/aircraft';
import { formatAircraftSpeed, SPEED_LABELS, SPEED_NAMES } from '@chockmark/core/aircraft/speeds';
import type { BackupData } from '@chockmark/core/backup/backupData';
import { type AircraftContent, getAircraftContent, getFingerprint } from '@chockmark/core/backup/history';
import { DEFAULT_TEMPLATE_ID, findTemplate } from '@chockmark/core/checklists/templates';
import isEqual from 'fast-deep-equal';

import { formatSwitch } from './differenceText';
import { getId, matchRecords, mergeRecords, type RecordMerge } from './matchRecords';
import {
  type DataSource,
  type Decision,
  mapVersions,
  preferDescendant,
  type RestoreContext,
  type Versions,
} from './restoreContext';

type AircraftField = keyof AircraftContent;

const UNEDITED_VALUES: Partial<Aircraft> = { ...AIRCRAFT_DEFAULTS, type: '', category: DEFAULT_TEMPLATE_ID };

const FIELD_TEXTS: Record<AircraftField, [label: string, formatValue: (aircraft: Aircraft) => string]> = {
  tailNumber: ['Tail number', ({ tailNumber }) => tailNumber],
  type: ['Type', ({ type }) => type],
  category: ['Category', ({ category }) => findTemplate(category)?.label ?? category],
  photoPath: ['Photo', ({ photoPath }) => (photoPath ? 'Its own photo' : '')],
  notes: ['Notes', ({ notes }) => notes],
  walkaroundEnabled: ['Walkaround', ({ walkaroundEnabled }) => formatSwitch(walkaroundEnabled)],
  lowWing: ['Low wing', ({ lowWing }) => formatSwitch(lowWing)],
  tailwheel: ['Tailwheel', ({ tailwheel }) => formatSwitch(tailwheel)],
  speeds: [
    'Speeds',
    (aircraft) =>
      SPEED_NAMES.filter((name) => aircraft.speeds[name])
        .map((name) => `${SPEED_LABELS[name]} ${formatAircraftSpeed(aircraft, name)}`)
        .join('\n'),
  ],
  speedUnit: ['Speed unit', ({ speedUnit }) => speedUnit],
  glideRatio: ['Glide ratio', ({ glideRatio }) => (glideRatio ? `${glideRatio}:1` : '')],
  voiceLanguage: ['Voice language', ({ voiceLanguage }) => voiceLanguage.toUpperCase()],
  meter: ['Meter', ({ meter }) => METER_LABELS[meter]],
  isMeterLoggedTotal: ['Meter as logged total', ({ isMeterLoggedTotal }) => formatSwitch(isMeterLoggedTotal)],
};

/** Gives each aircraft that the pilot created again its local id, throughout `backup`. */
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

/** Counts a value as an edit unless it is that of a new aircraft. */
function decideByDefaults(
  versions: Versions<Aircraft>,
  changedFields: AircraftField[],
  isRecreated: boolean,
): Decision {
  const editCounts = mapVersions(
    versions,
    (aircraft) =>
      changedFields.filter(
        (field) =>
          !(isRecreated && field === 'tailNumber') && !isEqual(aircraft[field], UNEDITED_VALUES[field]),
      ).length,
  );
  // Unless the aircraft was created again, the pilot may have reset the backup's values since.
  if (!isRecreated || editCounts.local > editCounts.backup)
    return { source: 'local', isConflict: editCounts.backup > 0 };
  return { source: 'backup', isConflict: editCounts.local > 0 };
}

function selectSource(versions: Versions<Aircraft>, context: RestoreContext): DataSource {
  const { local, backup } = versions;
  const changedFields = (Object.keys(FIELD_TEXTS) as AircraftField[]).filter(
    (field) => !isEqual(local[field], backup[field]),
  );
  if (changedFields.length === 0) return 'local';
  const isRecreated = !context.sharedIds.has(local.id);
  const fingerprints = mapVersions(versions, (aircraft) =>
    getFingerprint(local.id, getAircraftContent(aircraft)),
  );
  return context.resolveDifference({
    key: `aircraft/${local.id}`,
    title: local.tailNumber,
    changedValues: changedFields.map((field) => {
      const [label, formatValue] = FIELD_TEXTS[field];
      return { label, ...mapVersions(versions, formatValue) };
    }),
    ...(preferDescendant(context, fingerprints) ?? decideByDefaults(versions, changedFields, isRecreated)),
  });
}

/** `backupAircraft` must have aligned ids. */
export function restoreAircraft(
  localAircraft: readonly Aircraft[],
  backupAircraft: readonly Aircraft[],
  context: RestoreContext,
): RecordMerge<Aircraft> {
  const matches = matchRecords(localAircraft, backupAircraft, getId);
  return mergeRecords(localAircraft, backupAircraft, matches, (versions) => selectSource(versions, context));
}
