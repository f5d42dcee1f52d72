import type { BackupData } from '@chockmark/core/backup/backupData';
import { addStartingTotals, getFlightTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';
import type { ReportProgress } from '@chockmark/core/progress';
import isEqual from 'fast-deep-equal';

import { getId, type MergeCounts } from './matchRecords';
import { alignAircraftIds, restoreAircraft } from './restoreAircraft';
import { restoreAirfields } from './restoreAirfields';
import { restoreChecklists } from './restoreChecklists';
import type { Difference, RestoreContext, RestoreChoices } from './restoreContext';
import { compareFlights, type FlightComparison, type FlightMerge, restoreFlights } from './restoreFlights';
import { restoreSettings } from './restoreSettings';

/** The part of a restore plan that does not depend on the pilot's choices. */
export interface BackupComparison {
  local: BackupData;
  /** With the local ids for the aircraft that both have. */
  backup: BackupData;
  hasCommonHistory: boolean;
  flights: FlightComparison;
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
  local: BackupData,
  backupData: BackupData,
  reportProgress?: ReportProgress,
): Promise<BackupComparison> {
  const localIds = new Set(listRecordIds(local));
  const backup = alignAircraftIds(local.aircraft, backupData);
  return {
    local,
    backup,
    hasCommonHistory: listRecordIds(backupData).some((id) => localIds.has(id)),
    flights: await compareFlights(local.flights, backup.flights, reportProgress),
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
  const { local, backup, hasCommonHistory } = comparison;
  const differences: Difference[] = [];
  const context: RestoreContext = {
    hasCommonHistory,
    resolveDifference(difference, defaultSource) {
      const source = choices[difference.key] ?? defaultSource;
      differences.push({ ...difference, source });
      return source;
    },
  };
  const flightChanges = restoreFlights(comparison.flights, context);
  const aircraft = restoreAircraft(local.aircraft, backup.aircraft, context);
  const checklists = restoreChecklists(local, backup, context);
  const userAirfields = restoreAirfields(local.userAirfields, backup.userAirfields, context);
  const removedFlights = new Set(flightChanges.removed);
  const result = {
    settings: restoreSettings(local, backup, context),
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
