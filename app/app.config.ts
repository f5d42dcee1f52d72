import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.chockmark';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER))
  throw new RangeError(`BUILD_NUMBER must be an integer in 1..999999999, got ${BUILD_NUMBER}`);
const IS_FREE_APPLE_ID = process.env.FREE_APPLE_ID === '1';

const BRAND_COLOR = '#0077CC';
const NOTIFICATION_ICON = './assets/notification-icon.png';

/** Android 11 and later hide every other installed app from `LinkOpener.openAndroidApp`. */
const MOVING_MAP_PACKAGES = [
  'com.apps4av.avaremp',
  'com.digcy.pilot',
  'com.ds.avare',
  'com.xample.airnavigation',
  'de.akaflieg_freiburg.enroute',
];

/** Mail apps and messengers disagree on MIME types, so the importer is chosen by content. */
const INCOMING_MIME_TYPES = [
  'application/pdf',
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'text/markdown',
  'application/json',
  'application/zip',
  'application/gpx+xml',
  'application/gpx',
  'application/vnd.google-earth.kml+xml',
  'application/vnd.google-earth.kmz',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

/** File types that iOS does not declare itself. */
const IMPORTED_TYPES = [
  { identifier: 'com.topografix.gpx', extension: 'gpx', parent: 'public.xml' },
  { identifier: 'com.google.earth.kml', extension: 'kml', parent: 'public.xml' },
  { identifier: 'com.google.earth.kmz', extension: 'kmz', parent: 'public.zip-archive' },
  { identifier: 'net.daringfireball.markdown', extension: 'md', parent: 'public.plain-text' },
  { identifier: 'com.garmin.ace', extension: 'ace', parent: 'public.data' },
];

const config: ExpoConfig = {
  name: 'Chockmark',
  slug: 'chockmark',
  version,
  scheme: 'chockmark',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets a tank reminder through a Focus such as Do Not Disturb. A free Apple ID cannot sign it.
    entitlements: IS_FREE_APPLE_ID ? {} : { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // AsyncStorage excludes itself from device backups by default, and it holds the flight log.
      RCTAsyncStorageExcludeFromBackup: false,
      // Checklists are spoken while the moving map is in front.
      UIBackgroundModes: ['audio'],
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Checklists, logbooks, tracks and backups',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            'com.adobe.pdf',
            'public.text',
            'public.zip-archive',
            ...IMPORTED_TYPES.map(({ identifier }) => identifier),
          ],
        },
      ],
      UTImportedTypeDeclarations: IMPORTED_TYPES.map(({ identifier, extension, parent }) => ({
        UTTypeIdentifier: identifier,
        UTTypeConformsTo: [parent],
        UTTypeTagSpecification: { 'public.filename-extension': [extension] },
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: true,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [...INCOMING_MIME_TYPES, 'text/plain'].map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      // expo-task-manager schedules persisted jobs, and does not declare the permission that they need.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it, the system may defer a tank reminder.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Mods run in reverse order, so the first plugin sees what all others have added.
    './plugins/withMinimalCapabilities.ts',
    // A limit, not an allocation. It holds 20,000 flights twice, as a restore requires, many times over.
    ['./plugins/withAsyncStorageSize.ts', { maxSizeMb: 256 }],
    './plugins/withBackupRules.ts',
    './plugins/withKeyboardConfigChanges.ts',
    ['./plugins/withPackageQueries.ts', { packageNames: MOVING_MAP_PACKAGES }],
    './plugins/withReleaseSigning.ts',
    // iOS 27 terminates an app without the scene life cycle at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Chockmark uses your position to bring up the right checklist, show the nearest airfield, and log your times and landings.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links CoreMotion, so App Store Connect requires a text.
        motionUsagePermission:
          'Chockmark detects take-offs and landings from your position, and works without your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Chockmark uses the camera to take a photo of your aircraft.',
        photosPermission: 'Chockmark uses the photo that you choose as the picture of your aircraft.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Without text/plain, because expo-sharing drops the file of such a share.
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: INCOMING_MIME_TYPES,
          multipleShareMimeTypes: INCOMING_MIME_TYPES,
        },
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FAF8F5',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#111111' },
      },
    ],
  ],
};

export default config;
