import type { ChecklistPhase } from './checklist';

export const PHASE_LABELS: Record<ChecklistPhase, string> = {
  'preflight-walkaround': 'Preflight walkaround',
  'before-start': 'Before start',
  'before-taxi': 'Before taxi',
  'before-take-off': 'Before take-off',
  'after-take-off': 'After take-off',
  cruise: 'Cruise',
  descent: 'Descent',
  'before-landing': 'Before landing',
  final: 'Final',
  'go-around': 'Go-around',
  'after-landing': 'After landing',
  shutdown: 'Shutdown',
  reference: 'Reference',
  emergency: 'Emergency',
};
