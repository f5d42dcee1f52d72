import type { AppButtonProps } from '@/components/AppButton';
import { useStartRecording } from '@/features/cockpit/hooks/useStartRecording';
import { useAppNavigation } from '@/routes/routes';
import { useActiveAircraftId } from '@/runtime/hooks/useRecording';

interface AircraftActions {
  /** Start flight and Checklists. */
  buttons: AppButtonProps[];
  openEditor: () => void;
  isOtherAircraftFlying: boolean;
}

export function useAircraftActions(aircraftId: string, beforeAction?: () => void): AircraftActions {
  const navigation = useAppNavigation();
  const startRecording = useStartRecording();
  const activeAircraftId = useActiveAircraftId();
  const isRecording = activeAircraftId === aircraftId;
  const isOtherAircraftFlying = activeAircraftId !== null && !isRecording;
  const createHandler = (action: () => void) => (): void => {
    beforeAction?.();
    action();
  };
  return {
    buttons: [
      {
        label: isRecording ? 'Open flight' : 'Start flight',
        icon: isRecording ? 'airplane' : 'airplane-takeoff',
        disabled: isOtherAircraftFlying,
        onPress: createHandler(() => startRecording(aircraftId)),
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
