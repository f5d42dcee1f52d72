import { type Aircraft, getAircraftLabel } from '@chockmark/core/aircraft/aircraft';
import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault, getTemplates } from '@chockmark/core/checklists/templates';

import { CHECKLISTS_DOCUMENT_PREFIX } from '@/constants/storageKeys';
import { getChecklistsDocument } from '@/storage/aircraftRepository';
import type { DatabaseReader } from '@/storage/database';

/** A template or an aircraft whose checklists can be copied. */
export interface ChecklistSource {
  kind: 'template' | 'aircraft';
  /** Id of the template or aircraft. */
  id: string;
  title: string;
  description: string;
  /** What an aircraft that starts from this source takes over. */
  fields: Partial<Aircraft>;
}

/** Returns the templates, followed by `aircraftList`. */
export function listChecklistSources(aircraftList: readonly Aircraft[]): ChecklistSource[] {
  return [
    ...getTemplates().map(({ id, label, description, tailwheel }): ChecklistSource => {
      return { kind: 'template', id, title: label, description, fields: { category: id, tailwheel } };
    }),
    ...aircraftList.map((aircraft): ChecklistSource => {
      const { id, tailNumber } = aircraft;
      const description = `Your checklists for ${getAircraftLabel(aircraft)}`;
      return { kind: 'aircraft', id, title: `Copy from ${tailNumber}`, description, fields: aircraft };
    }),
  ];
}

export async function readSourceChecklists(
  reader: DatabaseReader,
  { kind, id }: Pick<ChecklistSource, 'kind' | 'id'>,
): Promise<readonly ChecklistContent[]> {
  return kind === 'template'
    ? getTemplateOrDefault(id).checklists
    : reader.readRecords(getChecklistsDocument(id));
}

/** Uses only the manifest, which has no entry for an empty document. */
export function listAircraftIdsWithChecklists(reader: DatabaseReader): string[] {
  return reader
    .listDocumentNames()
    .filter((name) => name.startsWith(CHECKLISTS_DOCUMENT_PREFIX))
    .map((name) => name.slice(CHECKLISTS_DOCUMENT_PREFIX.length));
}
