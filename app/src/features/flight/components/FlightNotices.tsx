import type { ReactElement } from 'react';

import { useRunValue } from '@/features/flight/hooks/useRun';
import { LocationAccessBanner } from '@/features/nav-panel/components/LocationAccessBanner';
import { useLocationState } from '@/hooks/useLocation';
import { ManualTimeButtons } from './ManualTimeButtons';
import { NotificationAccessBanner } from './NotificationAccessBanner';
import { PromptBanner } from './PromptBanner';
import { RecordingBanner } from './RecordingBanner';

/** Ordered by urgency, because the later ones scroll out of a small window. */
export function FlightNotices(): ReactElement {
  const access = useLocationState((state) => state.access);
  const isBeforeTaxi = useRunValue(({ detector }) => detector.flightState === 'idle');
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
