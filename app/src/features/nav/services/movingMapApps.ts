import type { Settings } from '@chockmark/core/settings/settings';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { LinkOpener } from '@/services/linkOpener';

/** Neither target carries a position or route, because a payload can replace the pilot's active route. */
type LaunchTarget = { url: string } | { packageName: string };

export interface MovingMapApp {
  id: string;
  name: string;
  target: LaunchTarget;
}

export const CUSTOM_APP_ID = 'custom';

const KNOWN_APPS: readonly { id: string; name: string; url?: string; packageName?: string }[] = [
  { id: 'foreflight', name: 'ForeFlight', url: 'foreflightmobile://' },
  { id: 'garmin-pilot', name: 'Garmin Pilot', url: 'garminpilot://', packageName: 'com.digcy.pilot' },
  {
    id: 'air-navigation-pro',
    name: 'Air Navigation Pro',
    url: 'airnavpro://',
    packageName: 'com.xample.airnavigation',
  },
  { id: 'enroute', name: 'Enroute', packageName: 'de.akaflieg_freiburg.enroute' },
  { id: 'avare', name: 'Avare', packageName: 'com.ds.avare' },
  { id: 'avarex', name: 'AvareX', packageName: 'com.apps4av.avaremp' },
  { id: 'apple-maps', name: 'Apple Maps', url: 'https://maps.apple.com/' },
];

export const customUrlSchema = z
  .string()
  .trim()
  .max(500, 'The link can have at most 500 characters.')
  .regex(
    /^(?!(javascript|data|file):)[a-z][a-z\d+.-]*:\S*$/i,
    'Enter the link that opens the app, such as mymap://',
  );

/** Returns the apps that can be opened on this platform. */
export function listMovingMapApps(): MovingMapApp[] {
  return KNOWN_APPS.flatMap(({ id, name, url, packageName }) => {
    const target = Platform.OS === 'android' ? packageName && { packageName } : url && { url };
    return target ? [{ id, name, target }] : [];
  });
}

export function getSelectedMovingMap({ movingMapAppId, movingMapCustomUrl }: Settings): MovingMapApp | null {
  if (movingMapAppId === CUSTOM_APP_ID)
    return { id: CUSTOM_APP_ID, name: movingMapCustomUrl, target: { url: movingMapCustomUrl } };
  return listMovingMapApps().find(({ id }) => id === movingMapAppId) ?? null;
}

/** Returns false if the app is not installed. */
export function openMovingMap(linkOpener: LinkOpener, { target }: MovingMapApp): Promise<boolean> {
  return 'url' in target ? linkOpener.openUrl(target.url) : linkOpener.openAndroidApp(target.packageName);
}
