import { getLegs } from '@chockmark/core/recording/legs';
import { getFlightState, isOnRoadAfterFlight } from '@chockmark/core/recording/recordingState';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useGpsQuality } from '@/features/cockpit/hooks/useGpsQuality';
import { LocationAccessBanner } from '@/features/nav/components/LocationAccessBanner';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useLocationState } from '@/runtime/hooks/useLocation';
import { useRecordingValue } from '@/runtime/hooks/useRecording';
import { ROAD_NOTICE } from '@/runtime/recorder/recordingText';

/** Shows what limits the recording. Before taxi, it also confirms that nothing does. */
export function RecordingBanner(): ReactElement | null {
  const access = useLocationState((state) => state.access);
  const mode = useLocationState((state) => state.mode);
  const { quality } = useGpsQuality();
  const flightState = useRecordingValue(getFlightState);
  const isOnRoad = useRecordingValue(isOnRoadAfterFlight);
  const hasUnsavedChanges = useDatabaseState((state) => state.hasUnsavedChanges);
  const isLegLogged = useRecordingValue(
    (recording) => recording.loggedFlights.length > getLegs(recording).currentLeg.index,
  );

  if (access === 'undetermined') return null;
  if (access !== 'granted') return <LocationAccessBanner reason="Tap to log each time." />;
  if (isOnRoad) return <Banner icon="car" {...ROAD_NOTICE} />;
  if (flightState === 'closed' && isLegLogged && !hasUnsavedChanges)
    return (
      <Banner tone="success" title="Flight logged" message="End the flight, or go on to the next leg." />
    );
  if (mode === 'foreground')
    return (
      <Banner tone="warning" title="Keep Chockmark on screen" message="It cannot record behind other apps." />
    );
  if (flightState !== 'idle' || quality === 'unknown') return null;
  if (quality === 'good') return <Banner tone="success" title="Ready to record" />;
  return (
    <Banner
      tone="warning"
      icon="crosshairs-question"
      title={quality === 'poor' ? 'GPS is too weak to record' : 'Waiting for GPS'}
      message="You can tap the times instead."
    />
  );
}
