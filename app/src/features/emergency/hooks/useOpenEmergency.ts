import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { openEmergency } from '@/runtime/emergencyStore';
import { useActiveAircraftId } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';

/** The aircraft of the mounted screens and sheets, the topmost last. */
const displayedAircraftIds: string[] = [];

/** While the caller is mounted and no flight is running, Emergency opens the checklists of `aircraftId`. */
export function useAircraftOnScreen(aircraftId: string | null | undefined): void {
  useEffect(() => {
    if (!aircraftId) return undefined;
    displayedAircraftIds.push(aircraftId);
    return () => void displayedAircraftIds.splice(displayedAircraftIds.lastIndexOf(aircraftId), 1);
  }, [aircraftId]);
}

/** Returns the action that opens the scenarios of the aircraft in flight, else the one on screen, else the last used. */
export function useOpenEmergency(): () => void {
  const { database } = useRuntime();
  const activeAircraftId = useActiveAircraftId();
  return () => {
    Keyboard.dismiss();
    openEmergency(
      activeAircraftId ??
        displayedAircraftIds.at(-1) ??
        selectLastUsedAircraft(database.store.getState())?.id,
    );
  };
}
