import { SPEED_NAMES } from '@chockmark/core/aircraft/speeds';
import { z } from 'zod';

/** Normal phases in flight order, followed by `reference`, which belongs to no part of a flight, and `emergency`. */
export const CHECKLIST_PHASES = [
  'preflight-walkaround',
  'before-start',
  'before-taxi',
  'before-take-off',
  'after-take-off',
  'cruise',
  'descent',
  'before-landing',
  'final',
  'go-around',
  'after-landing',
  'shutdown',
  'reference',
  'emergency',
] as const;
export type ChecklistPhase = (typeof CHECKLIST_PHASES)[number];

/** The phases that a complete set of checklists can lack. */
export const OPTIONAL_PHASES: readonly ChecklistPhase[] = ['descent', 'final', 'go-around', 'reference'];

/**
 * Only a `check` takes a checkmark. A `link` opens the checklist whose title is its response.
 * It has no target id, so that it stays valid in a copy, a share and a file.
 */
export const ITEM_KINDS = ['check', 'heading', 'note', 'warning', 'link'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const CHECKLIST_LIMITS = {
  maxTitleLength: 120,
  maxChallengeLength: 1000,
  maxResponseLength: 500,
  maxItemCount: 500,
  maxChecklistCount: 200,
} as const;

const checklistItemSchema = z.object({
  id: z.string().min(1),
  kind: z.enum(ITEM_KINDS),
  challenge: z.string(),
  response: z.string(),
  /** A starred check must be checked on its own, and gets a last call on final. */
  isStarred: z.boolean().optional(),
  /** The aircraft's speed that is appended to the response. */
  speedName: z.enum(SPEED_NAMES).optional(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** Checklists are stored as one array per aircraft. Array order is display order, for items too. */
export const checklistSchema = z.object({
  id: z.string().min(1),
  title: z.string(),
  phase: z.enum(CHECKLIST_PHASES),
  items: z.array(checklistItemSchema),
  /** Code of an uploaded copy with identical content. Any edit resets it to null. */
  sharedCode: z.string().nullable(),
  updatedAt: z.iso.datetime(),
});
export type Checklist = z.infer<typeof checklistSchema>;

export type ItemContent = Omit<ChecklistItem, 'id'>;

/** A checklist without identity, as found in templates, files and shares. */
export interface ChecklistContent {
  title: string;
  phase: ChecklistPhase;
  items: ItemContent[];
}

export function isEmergencyChecklist(checklist: Pick<Checklist, 'phase'>): boolean {
  return checklist.phase === 'emergency';
}

/** Returns the content fields of an item. Optional fields that are not set are absent. */
export function copyItemContent({
  kind,
  challenge,
  response,
  isStarred,
  speedName,
}: ItemContent): ItemContent {
  return { kind, challenge, response, ...(isStarred && { isStarred }), ...(speedName && { speedName }) };
}

/** Returns an independent copy of `content` with new ids. */
export function createChecklist(content: ChecklistContent, createId: () => string, nowMs: number): Checklist {
  return {
    id: createId(),
    title: content.title,
    phase: content.phase,
    items: content.items.map((item) => ({ id: createId(), ...copyItemContent(item) })),
    sharedCode: null,
    updatedAt: new Date(nowMs).toISOString(),
  };
}
