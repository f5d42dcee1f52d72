import type { BackupData } from '@chockmark/core/backup/backupData';
import { hasStartingTotals, STARTING_TOTAL_NAMES, type StartingTotals } from '@chockmark/core/logbook/totals';
import { DEFAULT_SETTINGS, type Settings } from '@chockmark/core/settings/settings';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';
import isEqual from 'fast-deep-equal';

import { describeChangedFields, type FieldLabels } from './differenceText';
import type { DataSource, RestoreContext } from './restoreContext';

const SETTINGS_LABELS: FieldLabels<Settings> = {
  units: ['units'],
  checkmarks: ['checkmarksEnabled'],
  'reading aloud': ['readAloudEnabled'],
  appearance: ['appearance'],
  'tank timer': ['timerMode', 'timerIntervalMinutes', 'firstSwitchMinutes', 'timerForcedOn'],
  'moving map': ['movingMapAppId', 'movingMapCustomUrl'],
  'flight detection': ['detectionOverrides'],
  'home e-mail': ['homeEmail'],
  'starting totals': ['baseFlightMinutes', 'baseBlockMinutes', 'baseLandingCount'],
  'time format': ['timeReference', 'durationFormat'],
  'recency rules': ['recencyRules'],
};

export function describeChangedSettings(first: Settings, second: Settings): string {
  return describeChangedFields(first, second, SETTINGS_LABELS);
}

function getStartingTotals({ settings }: BackupData): StartingTotals {
  return Object.fromEntries(STARTING_TOTAL_NAMES.map((name) => [name, settings[name]])) as StartingTotals;
}

function describeStartingTotals(totals: StartingTotals, format: DurationFormat): string {
  if (!hasStartingTotals(totals)) return 'none';
  return [
    `${formatDuration(totals.baseFlightMinutes, format)} flight`,
    `${formatDuration(totals.baseBlockMinutes, format)} block`,
    formatCount(totals.baseLandingCount, 'landing'),
  ].join(', ');
}

/** An empty log begins after every other. */
function getFirstDate({ flights }: BackupData): string {
  return flights.reduce((firstDate, { date }) => (date < firstDate ? date : firstDate), '9999-12-31');
}

/**
 * Starting totals cover the time before a log's first flight, so those of the log that begins earlier apply.
 * The others typically include that log's flights, as when they were copied from the old phone's grand totals.
 */
function getDefaultTotalsSource(local: BackupData, backup: BackupData, context: RestoreContext): DataSource {
  const localDate = getFirstDate(local);
  const backupDate = getFirstDate(backup);
  const isLocalUnset = !context.hasCommonHistory && !hasStartingTotals(local.settings);
  if (isLocalUnset && (backupDate === localDate || backup.flights.length === 0)) return 'backup';
  return backupDate < localDate ? 'backup' : 'local';
}

function mergeStartingTotals(local: BackupData, backup: BackupData, context: RestoreContext): StartingTotals {
  const totals = { local: getStartingTotals(local), backup: getStartingTotals(backup) };
  const isLogEmpty = local.flights.length === 0 && !hasStartingTotals(totals.local);
  if (isEqual(totals.local, totals.backup) || (isLogEmpty && !context.hasCommonHistory)) return totals.backup;
  const { durationFormat } = local.settings;
  const details = [
    `This phone: ${describeStartingTotals(totals.local, durationFormat)}`,
    `Backup: ${describeStartingTotals(totals.backup, durationFormat)}`,
    'Choose the totals from before your earliest entry, so that no flight counts twice.',
  ];
  const difference = { key: 'starting-totals', title: 'Starting totals', details };
  return totals[context.resolveDifference(difference, getDefaultTotalsSource(local, backup, context))];
}

/** Returns `settings` with the value of `fallback` in each field that is at its default. */
function fillDefaults(settings: Settings, fallback: Settings): Settings {
  const changedFields = Object.entries(settings).filter(
    ([name, value]) => !isEqual(value, DEFAULT_SETTINGS[name as keyof Settings]),
  );
  return { ...fallback, ...Object.fromEntries(changedFields) };
}

export function restoreSettings(local: BackupData, backup: BackupData, context: RestoreContext): Settings {
  const resolvedFields = {
    ...mergeStartingTotals(local, backup, context),
    lastUsedAircraftId: local.settings.lastUsedAircraftId ?? backup.settings.lastUsedAircraftId,
    introductionCompleted: local.settings.introductionCompleted || backup.settings.introductionCompleted,
  };
  // With a common history, a default value can be the pilot's later choice.
  const createVersion = (settings: Settings, other: Settings): Settings => ({
    ...(context.hasCommonHistory ? settings : fillDefaults(settings, other)),
    ...resolvedFields,
  });
  const versions = {
    local: createVersion(local.settings, backup.settings),
    backup: createVersion(backup.settings, local.settings),
  };
  if (isEqual(versions.local, versions.backup)) return versions.local;
  const details = [`Different: ${describeChangedSettings(versions.local, versions.backup)}`];
  return versions[context.resolveDifference({ key: 'settings', title: 'Settings', details }, 'local')];
}
