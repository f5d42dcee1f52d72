import { formatItem } from '@chockmark/core/checklists/runnerSpeech';
import type { ChecklistPrompt } from '@chockmark/core/cockpit/cockpitState';
import type { StarredItem } from '@chockmark/core/cockpit/finalApproach';
import { formatCount } from '@chockmark/core/text/formatValues';

export const SPEECH_FAILURE_TEXT = {
  title: 'The voice does not answer',
  message: 'Read from the screen for now.',
};

/** Returns undefined if nothing was left unchecked. */
export function describeUncheckedItems(prompt: ChecklistPrompt | null): string | undefined {
  const unfinished = prompt?.unfinished;
  return unfinished
    ? `${formatCount(unfinished.uncheckedCount, 'item')} left unchecked in ${unfinished.title}`
    : undefined;
}

export function describeLastCall(
  { item }: StarredItem,
  checkmarksEnabled: boolean,
): { title: string; message: string } {
  return checkmarksEnabled
    ? { title: `${item.challenge} is not checked`, message: item.response }
    : { title: 'Last call', message: formatItem(item) };
}
