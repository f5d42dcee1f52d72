import type { BackupData } from '@chockmark/core/backup/backupData';
import { extendHistory, listFingerprints } from '@chockmark/core/backup/history';
import { addStartingTotals, getFlightTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';
import isEqual from 'fast-deep-equal';

import { getId, type MergeCounts } from './matchRecords';
import { alignAircraftIds, restoreAircraft } from './restoreAircraft';
import { restoreChecklists } from './restoreChecklists';
import {
  type Difference,
  mapVersions,
  type RestoreChoices,
  type RestoreContext,
  type Versions,
} from './restoreContext';
import { compareFlights, type FlightComparison, type FlightMerge, restoreFlights } from './restoreFlights';
import { AIRFIELD_KIND, restorePlainRecords } from './restorePlainRecords';
import { restoreSettings } from './restoreSettings';

/** The part of a restore plan that does not depend on the pilot's choices. */
export interface BackupComparison {
  local: BackupData;
  /** With the local ids for the aircraft that both have. */
  backup: BackupData;
  context: Omit<RestoreContext, 'resolveDifference'>;
  flights: FlightComparison;
  /** The history of the store after the restore. */
  mergedHistory: string[];
}

export interface RestorePlan {
  /** The local data after the restore. */
  result: BackupData;
  flightChanges: FlightMerge;
  counts: Record<'flights' | 'aircraft' | 'checklists' | 'userAirfields', MergeCounts>;
  differences: Difference[];
  hasChanges: boolean;
}

export function getLogTotals({ flights, settings }: BackupData): Totals {
  return addStartingTotals(sumTotals(flights.map(getFlightTotals)), settings);
}

function listRecordIds({ aircraft, userAirfields, flights }: BackupData): string[] {
  return [...aircraft, ...userAirfields, ...flights].map(getId);
}

export async function compareBackup(
  data: Versions<BackupData>,
  histories: Versions<readonly string[]>,
  reportProgress?: ReportProgress,
): Promise<BackupComparison> {
  const { local } = data;
  const localIds = new Set(listRecordIds(local));
  const backupFingerprints = await listFingerprints(data.backup, scaleProgress(reportProgress, 0, 0.5));
  const context = {
    histories: mapVersions(histories, (history) => new Set(history)),
    isBackupKnown: histories.local.includes(backupFingerprints.at(-1) ?? ''),
    sharedIds: new Set(listRecordIds(data.backup).filter((id) => localIds.has(id))),
    durationFormat: local.settings.durationFormat,
  };
  const backup = alignAircraftIds(local.aircraft, data.backup);
  const flights = { local: local.flights, backup: backup.flights };
  return {
    local,
    backup,
    context,
    flights: await compareFlights(flights, context, scaleProgress(reportProgress, 0.5, 1)),
    mergedHistory: extendHistory([...histories.backup, ...histories.local], backupFingerprints),
  };
}

function mergeUnreadableLines(
  local: BackupData,
  backup: BackupData,
): BackupData['unreadableLinesByDocument'] {
  const linesByDocument = new Map(local.unreadableLinesByDocument);
  for (const [name, backupLines] of backup.unreadableLinesByDocument) {
    const localLines = linesByDocument.get(name) ?? [];
    const knownLines = new Set(localLines);
    linesByDocument.set(name, [...localLines, ...backupLines.filter((line) => !knownLines.has(line))]);
  }
  return linesByDocument;
}

/** Returns everything but the flights, in a form that `isEqual` can compare. */
function getComparableFields(data: BackupData): unknown[] {
  const { settings, aircraft, userAirfields, checklistsByAircraftId, unreadableLinesByDocument } = data;
  return [settings, aircraft, userAirfields, [...checklistsByAircraftId], [...unreadableLinesByDocument]];
}

/** Determines what a restore does. It changes nothing, so the plan is also the preview. */
export function planRestore(comparison: BackupComparison, choices: RestoreChoices): RestorePlan {
  const { local, backup } = comparison;
  const differences: Difference[] = [];
  const context: RestoreContext = {
    ...comparison.context,
    resolveDifference(difference) {
      const source = choices[difference.key] ?? difference.source;
      differences.push({ ...difference, source });
      return source;
    },
  };
  const flightChanges = restoreFlights(comparison.flights, context);
  const aircraft = restoreAircraft(local.aircraft, backup.aircraft, context);
  const checklists = restoreChecklists(local, backup, context);
  const userAirfields = restorePlainRecords(
    { local: local.userAirfields, backup: backup.userAirfields },
    AIRFIELD_KIND,
    context,
  );
  const removedFlights = new Set(flightChanges.removed);
  const result = {
    settings: restoreSettings({ local, backup }, context),
    aircraft: aircraft.records,
    checklistsByAircraftId: checklists.recordsByAircraftId,
    userAirfields: userAirfields.records,
    flights: [...local.flights.filter((flight) => !removedFlights.has(flight)), ...flightChanges.added],
    unreadableLinesByDocument: mergeUnreadableLines(local, backup),
  };
  return {
    result,
    flightChanges,
    counts: {
      flights: flightChanges.counts,
      aircraft: aircraft.counts,
      checklists: checklists.counts,
      userAirfields: userAirfields.counts,
    },
    differences,
    hasChanges:
      flightChanges.added.length > 0 || !isEqual(getComparableFields(local), getComparableFields(result)),
  };
}
