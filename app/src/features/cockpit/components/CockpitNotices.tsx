import type { RunnerContext } from '@chockmark/core/checklists/runnerState';
import { listLastCallItems } from '@chockmark/core/cockpit/finalApproach';
import { getFlightState } from '@chockmark/core/recording/recordingState';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@/components/Banner';
import { dismissSnackbar, useSnackbarStore } from '@/components/screen/snackbarStore';
import { useNotificationAccessNotice } from '@/features/cockpit/hooks/useNotificationAccessNotice';
import { LocationAccessBanner } from '@/features/nav/components/LocationAccessBanner';
import { describeLastCall, describeUncheckedItems, SPEECH_FAILURE_TEXT } from '@/runtime/cockpit/cockpitText';
import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useLocationState } from '@/runtime/hooks/useLocation';
import { useRecordingValue } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useCockpitMetrics } from '@/theme/useCockpitMetrics';
import { RecordingBanner } from './RecordingBanner';

const PROMPT_TIMEOUT_MS = 60_000;

function useLastCallNotice(context: RunnerContext): BannerProps | null {
  const { session } = useRuntime().cockpit;
  const starredItem = useRecordingValue(({ progress }) => listLastCallItems(progress, context)[0]);
  if (!starredItem) return null;
  const { checklistId, itemId } = starredItem;
  const checkItem = (): void => session.dispatchAction({ type: 'toggle', checklistId, itemId });
  return {
    isAlarm: true,
    icon: 'star',
    ...describeLastCall(starredItem, context.checkmarksEnabled),
    action: context.checkmarksEnabled ? { label: 'Confirm', onPress: checkItem } : undefined,
  };
}

/** A floating snackbar would cover an item or a control. */
function useSnackbarNotice(): BannerProps | null {
  const { text, action } = useSnackbarStore();
  const runAction = (): void => {
    dismissSnackbar();
    action?.onPress();
  };
  return text === null
    ? null
    : { title: text, action: action && { label: action.label, onPress: runAction } };
}

function useSpeechFailureNotice(): BannerProps | null {
  const { voice } = useRuntime();
  const { hasFailed } = useStore(voice.store);
  const onDismiss = (): void => voice.dismissFailure();
  return hasFailed ? { tone: 'warning', icon: 'volume-off', ...SPEECH_FAILURE_TEXT, onDismiss } : null;
}

/** Reports an automatic switch. If items were left unchecked, it stays until dismissed or the next switch. */
function usePromptNotice(): BannerProps | null {
  const { cockpit } = useRuntime();
  const prompt = useRecordingValue(({ progress }) => progress.prompt);
  const isTimedOut = useClockValue((nowMs) => prompt !== null && nowMs - prompt.timeMs > PROMPT_TIMEOUT_MS);
  const isAnswered = useStore(
    cockpit.session.store,
    ({ view }) => prompt !== null && Boolean(view?.checkedIds.size),
  );
  const message = describeUncheckedItems(prompt);
  if (!prompt || (!message && (isTimedOut || isAnswered))) return null;
  return {
    tone: message ? 'warning' : 'info',
    icon: 'playlist-check',
    title: `Now: ${prompt.title}`,
    message,
    onDismiss: () => cockpit.dismissPrompt(),
  };
}

/** A short window shows only the most urgent notice, so that the current item stays readable. */
export function CockpitNotices({ context }: { context: RunnerContext }): ReactElement {
  const { isShort } = useCockpitMetrics();
  const access = useLocationState((state) => state.access);
  const isBeforeTaxi = useRecordingValue((recording) => getFlightState(recording) === 'idle');
  const notices = [
    useLastCallNotice(context),
    useSnackbarNotice(),
    useSpeechFailureNotice(),
    usePromptNotice(),
    useNotificationAccessNotice(access === 'granted' && isBeforeTaxi === true),
  ].filter((notice) => notice !== null);
  const maxCount = isShort || notices[0]?.isAlarm ? 1 : 2;
  return (
    <>
      {notices.slice(0, maxCount).map((notice) => (
        <Banner key={notice.title} {...notice} />
      ))}
      {access === 'undetermined' && (
        <LocationAccessBanner reason="It logs your flight and brings up checklists." />
      )}
      {notices.length < maxCount && <RecordingBanner />}
    </>
  );
}
