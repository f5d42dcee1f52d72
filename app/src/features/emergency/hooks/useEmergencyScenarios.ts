import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { type ChecklistContent, isEmergencyChecklist } from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';

import { useChecklists } from '@/storage/hooks';

export interface EmergencyScenarios {
  /** Empty only while the aircraft's checklists are being read. */
  checklists: readonly ChecklistContent[];
  /** The template's label if `checklists` are not the aircraft's own. */
  genericTemplateLabel: string | null;
}

export function useEmergencyScenarios(aircraft: Aircraft | undefined): EmergencyScenarios {
  const storedChecklists = useChecklists(aircraft?.id ?? null);
  const checklists = storedChecklists?.filter(isEmergencyChecklist) ?? [];
  const isLoading = aircraft !== undefined && storedChecklists === undefined;
  if (isLoading || checklists.length > 0) return { checklists, genericTemplateLabel: null };
  const template = getTemplateOrDefault(aircraft?.category);
  return {
    checklists: template.checklists.filter(isEmergencyChecklist),
    genericTemplateLabel: template.label,
  };
}
