import { showSnackbar } from '@/components/screen/snackbarStore';
import { getSelectedMovingMap, openMovingMap } from '@/features/nav/services/movingMapApps';
import { useAppNavigation } from '@/routes/routes';
import { useSettings } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';

/** Returns the action that switches to the pilot's moving map, or to the list of apps if none is chosen. */
export function useOpenMovingMap(): () => Promise<void> {
  const navigation = useAppNavigation();
  const { linkOpener } = useRuntime().services;
  const app = getSelectedMovingMap(useSettings());
  const chooseApp = (): void => navigation.navigate('MovingMapSettings');
  return async () => {
    if (!app) chooseApp();
    else if (!(await openMovingMap(linkOpener, app)))
      showSnackbar(`${app.name} is not installed.`, { label: 'Choose app', onPress: chooseApp });
  };
}
