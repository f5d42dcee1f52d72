import type { AppButtonProps } from '@/components/AppButton';
import { useActiveAircraftId } from '@/features/flight/hooks/useActiveFlight';
import { useStartFlight } from '@/features/flight/hooks/useStartFlight';
import { useAppNavigation } from '@/navigation/routes';

interface AircraftActions {
  /** Start flight and Checklists. */
  buttons: AppButtonProps[];
  openEditor: () => void;
  isOtherAircraftFlying: boolean;
}

export function useAircraftActions(aircraftId: string, beforeAction?: () => void): AircraftActions {
  const navigation = useAppNavigation();
  const startFlight = useStartFlight();
  const activeAircraftId = useActiveAircraftId();
  const isFlying = activeAircraftId === aircraftId;
  const isOtherAircraftFlying = activeAircraftId !== null && !isFlying;
  const createHandler = (action: () => void) => (): void => {
    beforeAction?.();
    action();
  };
  return {
    buttons: [
      {
        label: isFlying ? 'Open flight' : 'Start flight',
        icon: isFlying ? 'airplane' : 'airplane-takeoff',
        disabled: isOtherAircraftFlying,
        onPress: createHandler(() => startFlight(aircraftId)),
      },
      {
        label: 'Checklists',
        icon: 'format-list-checks',
        variant: 'secondary',
        onPress: createHandler(() => navigation.navigate('ChecklistLibrary', { aircraftId })),
      },
    ],
    openEditor: createHandler(() => navigation.navigate('AircraftEditor', { aircraftId })),
    isOtherAircraftFlying,
  };
}
