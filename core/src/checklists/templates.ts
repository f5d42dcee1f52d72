import { AIRCRAFT_CLASSES, type AircraftClass } from '@chockmark/core/aircraft/aircraftClasses';
import { SPEED_NAMES } from '@chockmark/core/aircraft/speeds';
import { TEMPLATE_FILES } from '@chockmark/core/assets/templates/catalog';
import { z } from 'zod';

import { CHECKLIST_PHASES, type ChecklistContent, type ItemContent, type ItemKind } from './checklist';
import { createLinkItem } from './links';

export const DEFAULT_TEMPLATE_ID = 'single-engine';

export interface ChecklistTemplate {
  /** Stored as the `category` of an aircraft. */
  id: string;
  label: string;
  description: string;
  aircraftClass: AircraftClass;
  /** Default of the aircraft's tailwheel flag. */
  tailwheel: boolean;
  checklists: ChecklistContent[];
}

function createItem(kind: ItemKind, challenge: string): ItemContent {
  return { kind, challenge, response: '' };
}

const text = z.string().min(1);

const itemSchema = z.union([
  z
    .strictObject({
      challenge: text,
      response: text,
      isStarred: z.literal(true).optional(),
      speedName: z.enum(SPEED_NAMES).optional(),
    })
    .transform((item): ItemContent => ({ kind: 'check', ...item })),
  z.strictObject({ link: text }).transform(({ link }) => createLinkItem(link)),
  z.strictObject({ heading: text }).transform(({ heading }) => createItem('heading', heading)),
  z.strictObject({ note: text }).transform(({ note }) => createItem('note', note)),
  z.strictObject({ warning: text }).transform(({ warning }) => createItem('warning', warning)),
]);

const templateSchema = z.strictObject({
  id: text,
  label: text,
  description: text,
  aircraftClass: z.enum(AIRCRAFT_CLASSES),
  tailwheel: z.boolean(),
  checklists: z.array(z.unknown()),
});

const checklistsSchema = z.array(
  z.strictObject({ title: text, phase: z.enum(CHECKLIST_PHASES), items: z.array(itemSchema) }),
);

function parseTemplate(file: unknown): ChecklistTemplate {
  const template = templateSchema.parse(file);
  let checklists: ChecklistContent[] | undefined;
  return {
    ...template,
    // Most callers need only the label or class, so the items are parsed on first access.
    get checklists() {
      return (checklists ??= checklistsSchema.parse(template.checklists));
    },
  };
}

let templates: readonly ChecklistTemplate[] | undefined;

export function getTemplates(): readonly ChecklistTemplate[] {
  return (templates ??= TEMPLATE_FILES.map(parseTemplate));
}

export function findTemplate(id: string): ChecklistTemplate | null {
  return getTemplates().find((template) => template.id === id) ?? null;
}

/** Returns the template `id`, or the default template if `id` is omitted or unknown. */
export function getTemplateOrDefault(id = DEFAULT_TEMPLATE_ID): ChecklistTemplate {
  const template = findTemplate(id) ?? findTemplate(DEFAULT_TEMPLATE_ID);
  if (!template) throw new Error(`TEMPLATE_FILES lacks the default template "${DEFAULT_TEMPLATE_ID}"`);
  return template;
}
