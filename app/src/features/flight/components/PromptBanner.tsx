import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useRunValue } from '@/features/flight/hooks/useRun';
import { describeUncheckedItems } from '@/features/flight/services/flightText';
import { useClockValue } from '@/hooks/useClockValue';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useSetting } from '@/storage/hooks';

const PROMPT_TIMEOUT_MS = 60_000;

/** Reports an automatic switch. If items were left unchecked, it stays until dismissed or the next switch. */
export function PromptBanner(): ReactElement | null {
  const { recorder } = useRuntime();
  const checkmarksEnabled = useSetting('checkmarksEnabled');
  const prompt = useRunValue(({ progress }) => progress.prompt);
  const isTimedOut = useClockValue((nowMs) => prompt !== null && nowMs - prompt.timeMs > PROMPT_TIMEOUT_MS);
  if (!prompt) return null;
  const message = describeUncheckedItems(prompt, checkmarksEnabled);
  if (isTimedOut && !message) return null;
  return (
    <Banner
      tone={message ? 'warning' : 'info'}
      icon="playlist-check"
      title={`Now: ${prompt.title}`}
      message={message}
      onDismiss={() => recorder.dismissPrompt()}
    />
  );
}
