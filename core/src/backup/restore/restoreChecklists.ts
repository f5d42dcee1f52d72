import { SPEED_LABELS } from '@chockmark/core/aircraft/speeds';
import type { BackupData } from '@chockmark/core/backup/backupData';
import { getChecklistFingerprint } from '@chockmark/core/backup/history';
import type { Checklist, ChecklistItem } from '@chockmark/core/checklists/checklist';
import { isContentEqual, isTemplateChecklist } from '@chockmark/core/checklists/editing/compareContent';
import { putChecklist } from '@chockmark/core/checklists/editing/library';
import { PHASE_LABELS } from '@chockmark/core/checklists/phaseLabels';
import { foldText } from '@chockmark/core/text/foldText';

import { describeItems, listChangedValues } from './differenceText';
import {
  filterLocalOnly,
  getId,
  matchRecords,
  type MergeCounts,
  mergeRecords,
  type RecordMerge,
} from './matchRecords';
import {
  type ChangedValue,
  CONFLICT,
  type DataSource,
  mapVersions,
  preferDescendant,
  preferEdited,
  type RestoreContext,
  type Versions,
} from './restoreContext';

function getTitleKey({ phase, title }: Checklist): string {
  return `${phase} ${foldText(title)}`;
}

function describeItem({ kind, challenge, response, isStarred, speedName }: ChecklistItem): string {
  const notes = [
    kind !== 'check' && kind,
    isStarred && 'starred',
    speedName && `${SPEED_LABELS[speedName]} speed`,
  ].filter(Boolean);
  return (
    [challenge, response].filter(Boolean).join(': ') + (notes.length > 0 ? ` (${notes.join(', ')})` : '')
  );
}

/** Lists the items that only one version has. If there are none, it lists those whose index differs. */
function listChecklistChanges(versions: Versions<Checklist>): ChangedValue[] {
  const texts = mapVersions(versions, ({ items }) => items.map(describeItem));
  const backupTexts = new Set(texts.backup);
  const commonTexts = new Set(texts.local.filter((text) => backupTexts.has(text)));
  const isReordered = [...texts.local, ...texts.backup].every((text) => commonTexts.has(text));
  return listChangedValues(versions, ({ title, phase, items }) => {
    const changedTexts = items
      .map(describeItem)
      .filter((text, index) =>
        isReordered ? texts.local[index] !== texts.backup[index] : !commonTexts.has(text),
      );
    return {
      Title: title,
      Phase: PHASE_LABELS[phase],
      [isReordered ? 'Order' : 'Items']: describeItems(changedTexts, String).join('\n'),
    };
  });
}

function selectSource(
  versions: Versions<Checklist>,
  tailNumber: string,
  context: RestoreContext,
): DataSource {
  const { local, backup } = versions;
  if (isContentEqual(local, backup)) return 'local';
  const decision =
    preferEdited(mapVersions(versions, (checklist) => !isTemplateChecklist(checklist))) ??
    (local.id === backup.id
      ? preferDescendant(context, mapVersions(versions, getChecklistFingerprint))
      : null);
  return context.resolveDifference({
    key: `checklist/${local.id}`,
    title: `${tailNumber} · ${local.title}`,
    changedValues: listChecklistChanges(versions),
    ...(decision ?? CONFLICT),
  });
}

function mergeAircraftChecklists(
  aircraftId: string,
  localData: BackupData,
  backupData: BackupData,
  context: RestoreContext,
): RecordMerge<Checklist> {
  const localChecklists = localData.checklistsByAircraftId.get(aircraftId) ?? [];
  const backupChecklists = backupData.checklistsByAircraftId.get(aircraftId) ?? [];
  const tailNumber = localData.aircraft.find(({ id }) => id === aircraftId)?.tailNumber ?? 'Aircraft';
  const matches = matchRecords(localChecklists, backupChecklists, getId, getTitleKey);
  const isRecreated = [...matches].every(([backup, local]) => backup.id !== local.id);
  if (!isRecreated || backupChecklists.length === 0) {
    const { records, counts } = mergeRecords(localChecklists, backupChecklists, matches, (versions) =>
      selectSource(versions, tailNumber, context),
    );
    const localCount = localChecklists.length;
    return { records: records.slice(localCount).reduce(putChecklist, records.slice(0, localCount)), counts };
  }

  // An aircraft that was created again takes the backup's order, and its ids where the content is the backup's.
  const records = backupChecklists.map((backup) => {
    const local = matches.get(backup);
    const keepsLocal =
      local &&
      !isContentEqual(local, backup) &&
      selectSource({ local, backup }, tailNumber, context) === 'local';
    return keepsLocal ? local : backup;
  });
  // It also has the template checklists again that the pilot had renamed or deleted.
  const localOnly = filterLocalOnly(localChecklists, matches);
  const templateCopies = localOnly.filter(isTemplateChecklist);
  const dropsTemplateCopies =
    templateCopies.length > 0 &&
    context.resolveDifference({
      key: `templates/${aircraftId}`,
      title: `${tailNumber} · unedited templates`,
      changedValues: [
        {
          label: 'Checklists',
          local: describeItems(templateCopies, ({ title }) => title).join('\n'),
          backup: '',
        },
      ],
      source: 'backup',
      isConflict: false,
    }) === 'backup';
  const retained = localOnly.filter(
    (checklist) => !dropsTemplateCopies || !templateCopies.includes(checklist),
  );
  return {
    records: retained.reduce(putChecklist, records),
    counts: {
      addedCount: records.length - matches.size,
      matchedCount: matches.size,
      localOnlyCount: retained.length,
    },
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
