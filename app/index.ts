import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';

import { createApp } from './src/createApp';
import { createDeviceServices } from './src/services/deviceServices';
import { LOCATION_TASK_NAME, type LocationTaskData } from './src/services/expoLocationSource';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

// Defined at module scope: a headless start mounts no view, and an event for an undefined task unregisters it.
defineTask<LocationTaskData>(LOCATION_TASK_NAME, async (event) => {
  try {
    await services.location.handleTaskEvent(event);
  } finally {
    await services.notifications.deliverOverdueNotifications();
  }
});

registerRootComponent(createApp(services));
