/**
 * The history of a store lists a fingerprint of each record version that has been in a backup which the store
 * wrote or restored. Two stores share a version only through a backup, so a version in the history of
 * one side is an ancestor of that side's current version. Records therefore need no revision fields.
 */
import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { type Checklist, copyItemContent } from '@chockmark/core/checklists/checklist';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getStartingTotals } from '@chockmark/core/logbook/totals';
import { forEachInBatches, type ReportProgress } from '@chockmark/core/progress';
import CRC32 from 'crc-32';

import type { BackupData } from './backupData';

/** Beyond this, the oldest versions are forgotten, and a restore asks about them. */
const MAX_OUTDATED_VERSION_COUNT = 50_000;

export const STARTING_TOTALS_KEY = 'starting-totals';

/** Sorts the keys and omits empty values, so that a field that a later format adds changes no fingerprint. */
function serializeContent(content: object): string {
  const fieldTexts: string[] = [];
  for (const key in content) {
    const value = (content as Record<string, unknown>)[key];
    if (!value && value !== 0) continue;
    const text = typeof value === 'object' ? serializeContent(value) : value;
    if (text !== '') fieldTexts.push(`${key}(${text})`);
  }
  return fieldTexts.sort().join('');
}

export function getFingerprint(recordKey: string, content: unknown): string {
  return [recordKey, serializeContent([content])]
    .map((text) => (CRC32.str(text) >>> 0).toString(36))
    .join('.');
}

/** Omits `aircraftId`, which a restore may change. */
export function getFlightFingerprint(flight: Flight): string {
  return getFingerprint(flight.id, { ...flight, aircraftId: null });
}

/** Returns the fields that the pilot edits. */
export function getAircraftContent({
  id,
  createdAt,
  manualNoticeAcknowledged,
  ...content
}: Aircraft): AircraftContent {
  return content;
}
export type AircraftContent = Omit<Aircraft, 'id' | 'createdAt' | 'manualNoticeAcknowledged'>;

export function getChecklistFingerprint({ id, title, phase, items }: Checklist): string {
  return getFingerprint(id, { title, phase, items: items.map(copyItemContent) });
}

/** Returns the fingerprints of the records in `data`, followed by one of `data` as a whole. */
export async function listFingerprints(data: BackupData, reportProgress?: ReportProgress): Promise<string[]> {
  const fingerprints = [
    ...Object.entries(data.settings).map(([name, value]) => getFingerprint(name, value)),
    getFingerprint(STARTING_TOTALS_KEY, getStartingTotals(data.settings)),
    ...[...data.settings.expiryDates, ...data.userAirfields].map((record) =>
      getFingerprint(record.id, record),
    ),
    ...data.aircraft.map((aircraft) => getFingerprint(aircraft.id, getAircraftContent(aircraft))),
    ...[...data.checklistsByAircraftId.values()].flat().map(getChecklistFingerprint),
  ];
  await forEachInBatches(data.flights, reportProgress, (flight) =>
    fingerprints.push(getFlightFingerprint(flight)),
  );
  return [...fingerprints, getFingerprint('backup', [...fingerprints].sort().join())];
}

/** Returns `history`, oldest first, with `currentFingerprints` at its end. */
export function extendHistory(history: readonly string[], currentFingerprints: readonly string[]): string[] {
  const current = new Set(currentFingerprints);
  const outdated = [...new Set(history)].filter((fingerprint) => !current.has(fingerprint));
  return [...outdated.slice(-MAX_OUTDATED_VERSION_COUNT), ...current];
}
