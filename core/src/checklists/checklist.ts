import { z } from 'zod';

/** Normal phases in flight order, followed by `emergency`. */
export const CHECKLIST_PHASES = [
  'preflight-walkaround',
  'before-start',
  'before-taxi',
  'before-take-off',
  'after-take-off',
  'cruise',
  'before-landing',
  'after-landing',
  'shutdown',
  'emergency',
] as const;
export type ChecklistPhase = (typeof CHECKLIST_PHASES)[number];

/** Only a `check` takes a checkmark. */
export const ITEM_KINDS = ['check', 'heading', 'note', 'warning'] as const;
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

/** Returns an independent copy of `content` with new ids. */
export function createChecklist(content: ChecklistContent, createId: () => string, nowMs: number): Checklist {
  return {
    id: createId(),
    title: content.title,
    phase: content.phase,
    items: content.items.map(({ kind, challenge, response }) => ({
      id: createId(),
      kind,
      challenge,
      response,
    })),
    sharedCode: null,
    updatedAt: new Date(nowMs).toISOString(),
  };
}
