import type { BackupData } from '@chockmark/core/backup/backupData';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import { isContentEqual, isTemplateChecklist } from '@chockmark/core/checklists/editing/compareContent';
import { foldText } from '@chockmark/core/text/foldText';

import { describeItems } from './differenceText';
import {
  filterLocalOnly,
  getId,
  matchRecords,
  type MergeCounts,
  mergeRecords,
  type RecordMerge,
} from './matchRecords';
import type { RestoreContext } from './restoreContext';

function getTitleKey({ phase, title }: Checklist): string {
  return `${phase} ${foldText(title)}`;
}

function mergeAircraftChecklists(
  aircraftId: string,
  localData: BackupData,
  backupData: BackupData,
  context: RestoreContext,
): RecordMerge<Checklist> {
  const localChecklists = localData.checklistsByAircraftId.get(aircraftId) ?? [];
  const backupChecklists = backupData.checklistsByAircraftId.get(aircraftId) ?? [];
  const matches = matchRecords(localChecklists, backupChecklists, getId, getTitleKey);
  const localMerge = mergeRecords(localChecklists, backupChecklists, matches, (local) => local);
  if (backupChecklists.length === 0) return localMerge;

  // An aircraft that was created again has template checklists that the pilot had renamed or deleted.
  const isRecreated = [...matches].every(([backup, local]) => backup.id !== local.id);
  const localOnly = filterLocalOnly(localChecklists, matches);
  const templateCopies = new Set(isRecreated ? localOnly.filter(isTemplateChecklist) : []);
  const changed = [...matches].filter(([backup, local]) => !isContentEqual(backup, local));
  const details = [
    ...describeItems(changed, ([, { title }]) => title),
    ...describeItems([...templateCopies], ({ title }) => `${title}: unedited template, not in the backup`),
  ];
  if (details.length === 0) return localMerge;

  const tailNumber = localData.aircraft.find(({ id }) => id === aircraftId)?.tailNumber ?? 'an aircraft';
  const source = context.resolveDifference(
    { key: `checklists/${aircraftId}`, title: `Checklists of ${tailNumber}`, details },
    isRecreated && changed.every(([, local]) => isTemplateChecklist(local)) ? 'backup' : 'local',
  );
  if (source === 'local') return localMerge;
  const retained = localOnly.filter((checklist) => !templateCopies.has(checklist));
  return {
    records: [...backupChecklists, ...retained],
    counts: { ...localMerge.counts, localOnlyCount: retained.length },
  };
}

/** `backup` must have aligned aircraft ids. */
export function restoreChecklists(
  local: BackupData,
  backup: BackupData,
  context: RestoreContext,
): { recordsByAircraftId: BackupData['checklistsByAircraftId']; counts: MergeCounts } {
  const recordsByAircraftId = new Map<string, readonly Checklist[]>();
  const counts = { addedCount: 0, matchedCount: 0, localOnlyCount: 0 };
  for (const id of new Set([
    ...local.checklistsByAircraftId.keys(),
    ...backup.checklistsByAircraftId.keys(),
  ])) {
    const merge = mergeAircraftChecklists(id, local, backup, context);
    recordsByAircraftId.set(id, merge.records);
    counts.addedCount += merge.counts.addedCount;
    counts.matchedCount += merge.counts.matchedCount;
    counts.localOnlyCount += merge.counts.localOnlyCount;
  }
  return { recordsByAircraftId, counts };
}
