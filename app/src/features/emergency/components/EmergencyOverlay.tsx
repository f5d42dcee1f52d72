import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { EmergencyScreen } from '@/features/emergency/screens/EmergencyScreen';
import { useEmergencyStore } from '@/runtime/emergencyStore';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';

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
