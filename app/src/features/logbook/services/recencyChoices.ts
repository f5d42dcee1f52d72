import type { RecencyRules } from '@chockmark/core/logbook/recency/recency';

import type { Choice } from '@/components/rows/RadioGroup';

export const RECENCY_CHOICES: Choice<RecencyRules>[] = [
  { value: 'easa', title: 'EASA', description: 'FCL.060' },
  { value: 'faa', title: 'FAA', description: '14 CFR 61.57' },
];
