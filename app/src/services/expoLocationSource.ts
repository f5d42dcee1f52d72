import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import type { TaskManagerTaskBody } from 'expo-task-manager';
import { Platform } from 'react-native';

import { logServiceFailure } from '@/utils/errors';
import { convertLocation, type LocationApi } from './convertLocation';
import type { FixListener, LocationAccess, LocationMode, LocationSource } from './locationSource';

async function getLocationAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports every app as denied while Location Services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services-disabled';
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** A task started while the app is visible continues in the background, so "Always" is never requested. */
async function requestLocationAccess(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();
  return getLocationAccess();
}

/** The system persists this name across launches and updates. */
export const LOCATION_TASK_NAME = 'flight-recording';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // With a distance filter, a parked aircraft gets no fixes and its flight never closes.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  activityType: Location.ActivityType.Airborne,
  // The native default is true, contrary to the docs, and would end the recording at the holding point.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Applies in the background only. Fixes are batched, not dropped, so JavaScript wakes less often.
  deferredUpdatesInterval: 5000,
  foregroundService: {
    notificationTitle: 'Recording your flight',
    notificationBody: 'Chockmark logs times and landings until you end the flight.',
    killServiceOnDestroy: false,
  },
};

export type LocationTaskData = { locations?: Location.LocationObject[] } | null;

export interface ExpoLocationSource extends LocationSource {
  /** The executor of the task `LOCATION_TASK_NAME`. */
  handleTaskEvent(event: Pick<TaskManagerTaskBody<LocationTaskData>, 'data' | 'error'>): Promise<void>;
}

/** `restored` is the task of an earlier process, which Android runs without its foreground service. */
async function startTask(): Promise<'started' | 'restored' | 'failed'> {
  try {
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS);
    return 'started';
  } catch (error) {
    // Android rejects the call while the app is not visible, even if the task is already running.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) return 'restored';
    logServiceFailure('Location.startLocationUpdatesAsync', error);
    return 'failed';
  }
}

/** Also stops a task that an earlier process started. */
async function stopTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

export function createExpoLocationSource(): ExpoLocationSource {
  const mutex = new Mutex();
  let fixListener: FixListener | null = null;
  let watch: Location.LocationSubscription | null = null;
  /** Null while the native state is unknown: at launch, and after a failure. */
  let activeMode: LocationMode | null = null;
  /** Only another start, once the app is visible, gives a restored task its foreground service. */
  let needsTaskRestart = false;

  async function deliverLocations(locations: Location.LocationObject[], api: LocationApi): Promise<void> {
    const fixes = locations
      .flatMap((location) => convertLocation(location, Platform.OS, api) ?? [])
      .sort((first, second) => first.timestamp - second.timestamp);
    if (fixes.length > 0) await fixListener?.(fixes);
  }

  function handleWatchLocation(location: Location.LocationObject): void {
    deliverLocations([location], 'watch').catch((error: unknown) => logServiceFailure('FixListener', error));
  }

  /** An error ends the stream on iOS, so the next `setMode` must start a new watch. */
  function handleWatchError(reason: string): void {
    activeMode = null;
    logServiceFailure('Location.watchPositionAsync', reason);
  }

  async function switchSource(mode: LocationMode): Promise<LocationMode> {
    watch?.remove();
    watch = null;
    const taskStatus = mode === 'background' ? await startTask() : null;
    needsTaskRestart = taskStatus === 'restored';
    if (taskStatus === 'started' || taskStatus === 'restored') return 'background';
    await stopTask();
    if (mode === 'off') return 'off';
    watch = await Location.watchPositionAsync(WATCH_OPTIONS, handleWatchLocation, handleWatchError);
    return 'foreground';
  }

  async function applyMode(requestedMode: LocationMode): Promise<LocationMode> {
    try {
      const isUsable = requestedMode !== 'off' && (await getLocationAccess()) === 'granted';
      const mode = isUsable ? requestedMode : 'off';
      if (mode !== activeMode || needsTaskRestart) activeMode = await switchSource(mode);
      return activeMode;
    } catch (error) {
      logServiceFailure(`LocationSource.setMode('${requestedMode}')`, error);
      activeMode = null;
      return 'off';
    }
  }

  return {
    getAccess: getLocationAccess,
    requestAccess: requestLocationAccess,
    setFixListener(listener) {
      fixListener = listener;
    },
    setMode: (mode) => mutex.runExclusive(() => applyMode(mode)),
    async handleTaskEvent({ data, error }) {
      // The task stays registered after an error; iOS reports a temporary loss of reception this way.
      if (error) logServiceFailure(`Task ${LOCATION_TASK_NAME}`, error.message);
      await deliverLocations(data?.locations ?? [], 'task');
    },
  };
}
