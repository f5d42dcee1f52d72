import { SPEED_NAMES } from '@chockmark/core/aircraft/speeds';
import {
  CHECKLIST_LIMITS,
  CHECKLIST_PHASES,
  type ChecklistContent,
  type ChecklistPhase,
  copyItemContent,
  ITEM_KINDS,
} from '@chockmark/core/checklists/checklist';
import { refinePhase } from '@chockmark/core/migrations/refineChecklistPhases';
import { z } from 'zod';

import { createArraySchema, createTextSchema } from './fieldSchemas';
import { shareCodeSchema } from './shareCode';

export const SHARES_PATH = '/shares';
/** About 10,000 items of typical length. */
export const MAX_SHARE_BODY_BYTES = 1024 * 1024;

/**
 * Version 1 of the app rejects a share with a phase or kind that it lacks, but ignores unknown properties.
 * It gets these phases, with which no checklist comes up at a wrong moment, and links as notes.
 */
const VERSION_1_PHASES: Partial<Record<ChecklistPhase, ChecklistPhase>> = {
  descent: 'cruise',
  final: 'before-landing',
  'go-around': 'shutdown',
  reference: 'shutdown',
};

const sharedItemSchema = z.object({
  kind: z.enum(ITEM_KINDS).optional(),
  challenge: createTextSchema(CHECKLIST_LIMITS.maxChallengeLength),
  response: createTextSchema(CHECKLIST_LIMITS.maxResponseLength),
  isStarred: z.boolean().optional(),
  speedName: z.enum(SPEED_NAMES).optional(),
  /** Overrides `kind`. */
  isLink: z.boolean().optional(),
});

const sharedChecklistSchema = z.object({
  title: createTextSchema(CHECKLIST_LIMITS.maxTitleLength).regex(/\S/, 'Must not be blank.'),
  phase: z.enum(CHECKLIST_PHASES),
  /** Overrides `phase`. Without it, `phase` is refined by the title. */
  exactPhase: z.enum(CHECKLIST_PHASES).optional(),
  items: createArraySchema(sharedItemSchema, 0, CHECKLIST_LIMITS.maxItemCount),
});
type SharedChecklist = z.infer<typeof sharedChecklistSchema>;

const sharedChecklistSetSchema = z.object({
  checklists: createArraySchema(sharedChecklistSchema, 1, CHECKLIST_LIMITS.maxChecklistCount),
});

/** Request body of `POST /shares` and response body of `GET /shares/:code`. Parsing removes other properties. */
export const shareSchema = z.union([sharedChecklistSetSchema, sharedChecklistSchema]);
export type Share = z.infer<typeof shareSchema>;

export const createShareResponseSchema = z.object({ code: shareCodeSchema });
export type CreateShareResponse = z.infer<typeof createShareResponseSchema>;

/** Returns the member of `shareSchema` that applies to `body`. Unlike the union, its errors name the field. */
export function selectShareSchema(body: unknown): z.ZodType<Share> {
  const isSet = typeof body === 'object' && body !== null && 'checklists' in body;
  return isSet ? sharedChecklistSetSchema : sharedChecklistSchema;
}

/** Returns the request body for `checklists`. Ids, timestamps and earlier codes are omitted. */
export function createShare(checklists: readonly ChecklistContent[]): Share {
  const contents = checklists.map(encodeChecklist);
  const [firstContent] = contents;
  return firstContent && contents.length === 1 ? firstContent : { checklists: contents };
}

export function getSharedChecklists(share: Share): ChecklistContent[] {
  return ('checklists' in share ? share.checklists : [share]).map(decodeChecklist);
}

function encodeChecklist({ title, phase: exactPhase, items }: ChecklistContent): SharedChecklist {
  const phase = VERSION_1_PHASES[exactPhase] ?? exactPhase;
  return {
    title,
    phase,
    ...((phase !== exactPhase || refinePhase(title, phase) !== phase) && { exactPhase }),
    items: items.map((item) => ({
      ...copyItemContent(item),
      ...(item.kind === 'link' && { kind: 'note', isLink: true }),
    })),
  };
}

function decodeChecklist({ title, phase, exactPhase, items }: SharedChecklist): ChecklistContent {
  return {
    title,
    phase: exactPhase ?? refinePhase(title, phase),
    items: items.map((item) =>
      copyItemContent({ ...item, kind: item.isLink ? 'link' : (item.kind ?? 'check') }),
    ),
  };
}
