import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { LocationAccessBanner } from '@/features/nav/components/LocationAccessBanner';
import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useLocationState } from '@/runtime/hooks/useLocation';
import { useRecordingValue } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { describeUncheckedItems } from '@/runtime/recorder/recordingText';
import { ManualTimeButtons } from './ManualTimeButtons';
import { NotificationAccessBanner } from './NotificationAccessBanner';
import { RecordingBanner } from './RecordingBanner';

const PROMPT_TIMEOUT_MS = 60_000;

/** Reports an automatic switch. If items were left unchecked, it stays until dismissed or the next switch. */
function PromptBanner(): ReactElement | null {
  const { recorder } = useRuntime();
  const checkmarksEnabled = useSetting('checkmarksEnabled');
  const prompt = useRecordingValue(({ progress }) => progress.prompt);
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

/** Ordered by urgency, because the later ones scroll out of a small window. */
export function CockpitNotices(): ReactElement {
  const access = useLocationState((state) => state.access);
  const isBeforeTaxi = useRecordingValue(({ detector }) => detector.flightState === 'idle');
  return (
    <>
      {access === 'undetermined' && (
        <LocationAccessBanner reason="It logs your flight and brings up checklists." />
      )}
      <ManualTimeButtons />
      <PromptBanner />
      <RecordingBanner />
      {access === 'granted' && isBeforeTaxi && <NotificationAccessBanner />}
    </>
  );
}
