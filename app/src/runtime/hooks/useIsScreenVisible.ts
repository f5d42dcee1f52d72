import { useIsFocused } from '@react-navigation/native';

import { useEmergencyStore } from '@/runtime/emergencyStore';

/** False while another screen or the emergency overlay covers the calling screen. */
export function useIsScreenVisible(): boolean {
  const isEmergencyOpen = useEmergencyStore((state) => state.isOpen);
  return useIsFocused() && !isEmergencyOpen;
}
