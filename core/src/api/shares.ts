import {
  CHECKLIST_LIMITS,
  CHECKLIST_PHASES,
  type ChecklistContent,
  ITEM_KINDS,
} from '@chockmark/core/checklists/checklist';
import { z } from 'zod';

import { createArraySchema, createTextSchema } from './fieldSchemas';
import { shareCodeSchema } from './shareCode';

export const SHARES_PATH = '/shares';
/** About 10,000 items of typical length. */
export const MAX_SHARE_BODY_BYTES = 1024 * 1024;

const sharedItemSchema = z.object({
  kind: z.enum(ITEM_KINDS).optional(),
  challenge: createTextSchema(CHECKLIST_LIMITS.maxChallengeLength),
  response: createTextSchema(CHECKLIST_LIMITS.maxResponseLength),
});

const sharedChecklistSchema = z.object({
  title: createTextSchema(CHECKLIST_LIMITS.maxTitleLength).regex(/\S/, 'Must not be blank.'),
  phase: z.enum(CHECKLIST_PHASES),
  items: createArraySchema(sharedItemSchema, 0, CHECKLIST_LIMITS.maxItemCount),
});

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
  const contents = checklists.map(copyContent);
  const [firstContent] = contents;
  return firstContent && contents.length === 1 ? firstContent : { checklists: contents };
}

export function getSharedChecklists(share: Share): ChecklistContent[] {
  return ('checklists' in share ? share.checklists : [share]).map(copyContent);
}

function copyContent({ title, phase, items }: z.infer<typeof sharedChecklistSchema>): ChecklistContent {
  return {
    title,
    phase,
    items: items.map(({ kind = 'check', challenge, response }) => ({ kind, challenge, response })),
  };
}
