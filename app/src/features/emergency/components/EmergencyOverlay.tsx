import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { EmergencyScreen } from '@/features/emergency/screens/EmergencyScreen';
import { useEmergencyStore } from '@/features/emergency/store/emergencyStore';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';
import { useDatabaseState } from '@/storage/hooks';

/** Covers the navigator and its dialogs. If the aircraft's checklists cannot be read, it shows the generic ones. */
export function EmergencyOverlay(): ReactElement | null {
  const isOpen = useEmergencyStore((state) => state.isOpen);
  const aircraftId = useDatabaseState((state) => selectLastUsedAircraft(state)?.id ?? null);
  if (!isOpen) return null;
  return (
    <ErrorBoundary fallback={<EmergencyScreen initialAircraftId={null} />}>
      <EmergencyScreen initialAircraftId={aircraftId} />
    </ErrorBoundary>
  );
}
