import type { ChecklistPhase } from './checklist';

export const PHASE_LABELS: Record<ChecklistPhase, string> = {
  'preflight-walkaround': 'Preflight walkaround',
  'before-start': 'Before start',
  'before-taxi': 'Before taxi',
  'before-take-off': 'Before take-off',
  'after-take-off': 'After take-off',
  cruise: 'Cruise',
  'before-landing': 'Before landing',
  'after-landing': 'After landing',
  shutdown: 'Shutdown',
  emergency: 'Emergency',
};
