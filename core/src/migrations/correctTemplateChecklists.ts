import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import { normalizeTitle } from '@chockmark/core/checklists/links';
import { findTemplate } from '@chockmark/core/checklists/templates';
import CRC32 from 'crc-32';
import { z } from 'zod';

import type { MigrationStep } from './migrationStep';
import version1Checksums from './version1TemplateChecksums.json';

/**
 * Per template id: the checksum of each version 1 checklist that has been corrected since, with the
 * titles of the current checklists that replace it.
 */
const REPLACEMENT_TITLES: Record<string, Partial<Record<string, string[]>>> = version1Checksums;

const storedChecklistSchema = z.looseObject({
  id: z.string(),
  title: z.string(),
  phase: z.string(),
  items: z.array(
    z.looseObject({ id: z.string(), kind: z.string(), challenge: z.string(), response: z.string() }),
  ),
});
type StoredChecklist = z.infer<typeof storedChecklistSchema>;

/** Covers stars and speeds, which version 1 lacks, so that a migrated checklist has another checksum. */
function getChecksum({ title, phase, items }: StoredChecklist): string {
  const text = JSON.stringify(
    [title, phase, items],
    ['kind', 'challenge', 'response', 'isStarred', 'speedName'],
  );
  return (CRC32.str(text) >>> 0).toString(16);
}

/** Returns the current template checklists that replace `checklist`, or none if the pilot has edited it. */
function findReplacements(checklist: StoredChecklist): ChecklistContent[] {
  const checksum = getChecksum(checklist);
  return Object.entries(REPLACEMENT_TITLES).flatMap(([templateId, { [checksum]: titles }]) =>
    titles ? (findTemplate(templateId)?.checklists.filter(({ title }) => titles.includes(title)) ?? []) : [],
  );
}

/** An unchanged item keeps its id, and with it its checkmark in a running recording. */
function replaceContent(checklist: StoredChecklist, content: ChecklistContent): StoredChecklist {
  const unmatchedItems = new Set(checklist.items);
  const items = content.items.map((item, index) => {
    const match = [...unmatchedItems].find(
      ({ challenge, response }) => challenge === item.challenge && response === item.response,
    );
    if (match) unmatchedItems.delete(match);
    return { id: match?.id ?? `${checklist.id}-item-${index}`, ...item };
  });
  return { ...checklist, ...content, items, sharedCode: null };
}

/** True if one of `records` already has the title or the normal phase of `content`. */
function hasCounterpart(records: readonly unknown[], content: ChecklistContent): boolean {
  return records.some((record) => {
    const { data } = storedChecklistSchema.safeParse(record);
    if (!data) return false;
    const hasSamePhase = data.phase === content.phase && data.phase !== 'emergency';
    return hasSamePhase || normalizeTitle(data.title) === normalizeTitle(content.title);
  });
}

/** Brings unedited copies of template checklists up to date, and adds the checklists that were split from them. */
export const correctTemplateChecklists: MigrationStep<StoredChecklist> = {
  formatVersion: 2,
  documentKind: 'checklists',
  schema: storedChecklistSchema,
  migrateRecord(checklist, { documentKey, documents }) {
    const replacements = findReplacements(checklist);
    if (replacements.length === 0) return [checklist];
    const siblingRecords = documents.get(`checklists/${documentKey}`) ?? [];
    return replacements.flatMap((content, index) => {
      if (content.title === checklist.title) return replaceContent(checklist, content);
      if (hasCounterpart(siblingRecords, content)) return [];
      return replaceContent({ ...checklist, id: `${checklist.id}-${index}`, items: [] }, content);
    });
  },
};
