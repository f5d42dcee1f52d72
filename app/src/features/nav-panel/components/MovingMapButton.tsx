import type { ReactElement } from 'react';

import { AppButton } from '@/components/AppButton';
import { showSnackbar } from '@/components/screen/snackbarStore';
import { getSelectedMovingMap, openMovingMap } from '@/features/nav-panel/services/movingMapApps';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useSettings } from '@/storage/hooks';

export function MovingMapButton(): ReactElement {
  const navigation = useAppNavigation();
  const { linkOpener } = useRuntime().services;
  const app = getSelectedMovingMap(useSettings());
  const chooseApp = (): void => navigation.navigate('MovingMapSettings');
  const openApp = async (): Promise<void> => {
    if (!app) chooseApp();
    else if (!(await openMovingMap(linkOpener, app)))
      showSnackbar(`${app.name} is not installed.`, { label: 'Choose app', onPress: chooseApp });
  };
  return <AppButton variant="secondary" icon="map-outline" label="Open in moving map" onPress={openApp} />;
}
