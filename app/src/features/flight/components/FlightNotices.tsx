import type { ReactElement } from 'react';

import { useLocationState } from '../../../hooks/useLocation';
import { useRunValue } from '../hooks/useRun';
import { ManualTimeButtons } from './ManualTimeButtons';
import { NotificationAccessBanner } from './NotificationAccessBanner';
import { PromptBanner } from './PromptBanner';
import { RecordingBanner } from './RecordingBanner';

/** Ordered by urgency, because the later ones scroll out of a small window. */
export function FlightNotices(): ReactElement {
  const hasLocationAccess = useLocationState(({ access }) => access === 'granted');
  const isBeforeTaxi = useRunValue(({ detector }) => detector.flightState === 'idle');
  return (
    <>
      <ManualTimeButtons />
      <PromptBanner />
      <RecordingBanner />
      {hasLocationAccess && isBeforeTaxi && <NotificationAccessBanner />}
    </>
  );
}
