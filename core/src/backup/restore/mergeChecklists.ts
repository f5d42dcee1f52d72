import type { BackupData } from '@chockmark/core/backup/backupData';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import { isContentEqual, isTemplateChecklist } from '@chockmark/core/checklists/editing/compareContent';
import { foldText } from '@chockmark/core/text/foldText';

import { describeItems } from './differenceText';
import {
  filterPhoneOnly,
  getId,
  matchRecords,
  type MergeCounts,
  mergeRecords,
  type RecordMerge,
} from './matchRecords';
import type { MergeContext } from './mergeContext';

function getTitleKey({ phase, title }: Checklist): string {
  return `${phase} ${foldText(title)}`;
}

function mergeAircraftChecklists(
  aircraftId: string,
  phoneData: BackupData,
  backupData: BackupData,
  context: MergeContext,
): RecordMerge<Checklist> {
  const phoneChecklists = phoneData.checklistsByAircraftId.get(aircraftId) ?? [];
  const backupChecklists = backupData.checklistsByAircraftId.get(aircraftId) ?? [];
  const matches = matchRecords(phoneChecklists, backupChecklists, getId, getTitleKey);
  const phoneMerge = mergeRecords(phoneChecklists, backupChecklists, matches, (phone) => phone);
  if (backupChecklists.length === 0) return phoneMerge;

  // An aircraft that was created again has template checklists that the pilot had renamed or deleted.
  const isRecreated = [...matches].every(([backup, phone]) => backup.id !== phone.id);
  const phoneOnly = filterPhoneOnly(phoneChecklists, matches);
  const templateCopies = new Set(isRecreated ? phoneOnly.filter(isTemplateChecklist) : []);
  const changed = [...matches].filter(([backup, phone]) => !isContentEqual(backup, phone));
  const details = [
    ...describeItems(changed, ([, { title }]) => title),
    ...describeItems([...templateCopies], ({ title }) => `${title}: unedited template, not in the backup`),
  ];
  if (details.length === 0) return phoneMerge;

  const tailNumber = phoneData.aircraft.find(({ id }) => id === aircraftId)?.tailNumber ?? 'an aircraft';
  const source = context.resolveDifference(
    { key: `checklists/${aircraftId}`, title: `Checklists of ${tailNumber}`, details },
    isRecreated && changed.every(([, phone]) => isTemplateChecklist(phone)) ? 'backup' : 'phone',
  );
  if (source === 'phone') return phoneMerge;
  const retained = phoneOnly.filter((checklist) => !templateCopies.has(checklist));
  return {
    records: [...backupChecklists, ...retained],
    counts: { ...phoneMerge.counts, phoneOnlyCount: retained.length },
  };
}

/** `backup` must have aligned aircraft ids. */
export function mergeChecklists(
  phone: BackupData,
  backup: BackupData,
  context: MergeContext,
): { recordsByAircraftId: BackupData['checklistsByAircraftId']; counts: MergeCounts } {
  const recordsByAircraftId = new Map<string, readonly Checklist[]>();
  const counts = { addedCount: 0, matchedCount: 0, phoneOnlyCount: 0 };
  for (const id of new Set([
    ...phone.checklistsByAircraftId.keys(),
    ...backup.checklistsByAircraftId.keys(),
  ])) {
    const merge = mergeAircraftChecklists(id, phone, backup, context);
    recordsByAircraftId.set(id, merge.records);
    counts.addedCount += merge.counts.addedCount;
    counts.matchedCount += merge.counts.matchedCount;
    counts.phoneOnlyCount += merge.counts.phoneOnlyCount;
  }
  return { recordsByAircraftId, counts };
}
