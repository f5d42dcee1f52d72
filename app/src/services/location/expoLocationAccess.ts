import * as Location from 'expo-location';

import type { LocationAccess } from './locationSource';

export async function getLocationAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports every app as denied while Location Services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services-disabled';
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** A task started while the app is visible continues in the background, so "Always" is never requested. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();
  return getLocationAccess();
}
