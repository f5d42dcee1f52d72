import type { ColorName } from '@/theme/colors';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  info: { background: 'primaryContainer', foreground: 'link' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warningText' },
  error: { background: 'errorContainer', foreground: 'errorText' },
};
