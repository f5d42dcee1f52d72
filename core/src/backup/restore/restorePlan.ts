import type { BackupData } from '@chockmark/core/backup/backupData';
import type { BatchJob } from '@chockmark/core/logbook/formats/batchJob';
import { addStartingTotals, getEntryTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';
import isEqual from 'fast-deep-equal';

import { getId, type MergeCounts } from './matchRecords';
import { alignAircraftIds, mergeAircraft } from './mergeAircraft';
import { mergeAirfields } from './mergeAirfields';
import { mergeChecklists } from './mergeChecklists';
import type { Difference, MergeContext, RestoreChoices } from './mergeContext';
import { compareFlights, type FlightComparison, type FlightMerge, mergeFlights } from './mergeFlights';
import { mergeSettings } from './mergeSettings';

/** The part of a restore plan that does not depend on the pilot's choices. */
export interface BackupComparison {
  phone: BackupData;
  /** With the phone's ids for the aircraft that both have. */
  backup: BackupData;
  hasCommonHistory: boolean;
  flights: FlightComparison;
}

export interface RestorePlan {
  /** The phone's data after the restore. */
  result: BackupData;
  flightChanges: FlightMerge;
  counts: Record<'flights' | 'aircraft' | 'checklists' | 'userAirfields', MergeCounts>;
  differences: Difference[];
  hasChanges: boolean;
}

export function getLogTotals({ flights, settings }: BackupData): Totals {
  return addStartingTotals(sumTotals(flights.map(getEntryTotals)), settings);
}

function listRecordIds({ aircraft, userAirfields, flights }: BackupData): string[] {
  return [...aircraft, ...userAirfields, ...flights].map(getId);
}

export function* compareBackup(phone: BackupData, backupData: BackupData): BatchJob<BackupComparison> {
  const phoneIds = new Set(listRecordIds(phone));
  const backup = alignAircraftIds(phone.aircraft, backupData);
  return {
    phone,
    backup,
    hasCommonHistory: listRecordIds(backupData).some((id) => phoneIds.has(id)),
    flights: yield* compareFlights(phone.flights, backup.flights),
  };
}

function mergeUnreadableLines(
  phone: BackupData,
  backup: BackupData,
): BackupData['unreadableLinesByDocument'] {
  const linesByDocument = new Map(phone.unreadableLinesByDocument);
  for (const [name, backupLines] of backup.unreadableLinesByDocument) {
    const phoneLines = linesByDocument.get(name) ?? [];
    const knownLines = new Set(phoneLines);
    linesByDocument.set(name, [...phoneLines, ...backupLines.filter((line) => !knownLines.has(line))]);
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
  const { phone, backup, hasCommonHistory } = comparison;
  const differences: Difference[] = [];
  const context: MergeContext = {
    hasCommonHistory,
    resolveDifference(difference, defaultSource) {
      const source = choices[difference.key] ?? defaultSource;
      differences.push({ ...difference, source });
      return source;
    },
  };
  const flightChanges = mergeFlights(comparison.flights, context);
  const aircraft = mergeAircraft(phone.aircraft, backup.aircraft, context);
  const checklists = mergeChecklists(phone, backup, context);
  const userAirfields = mergeAirfields(phone.userAirfields, backup.userAirfields, context);
  const removedFlights = new Set(flightChanges.removed);
  const result = {
    settings: mergeSettings(phone, backup, context),
    aircraft: aircraft.records,
    checklistsByAircraftId: checklists.recordsByAircraftId,
    userAirfields: userAirfields.records,
    flights: [...phone.flights.filter((flight) => !removedFlights.has(flight)), ...flightChanges.added],
    unreadableLinesByDocument: mergeUnreadableLines(phone, backup),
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
      flightChanges.added.length > 0 || !isEqual(getComparableFields(phone), getComparableFields(result)),
  };
}
