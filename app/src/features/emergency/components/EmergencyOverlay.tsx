import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { EmergencyScreen } from '@/features/emergency/screens/EmergencyScreen';
import { useEmergencyStore } from '@/runtime/emergencyStore';

/** Covers the navigator and its dialogs. If the aircraft's checklists cannot be read, it shows the generic ones. */
export function EmergencyOverlay(): ReactElement | null {
  if (!useEmergencyStore((state) => state.isOpen)) return null;
  return (
    <ErrorBoundary fallback={<EmergencyScreen isGenericOnly />}>
      <EmergencyScreen />
    </ErrorBoundary>
  );
}
