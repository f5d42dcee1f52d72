import { execFileSync } from 'node:child_process';
import path from 'node:path';

let ios;
let android;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../../app'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  ({ ios, android } = JSON.parse(output)._internal.modResults);
}, 120_000);

describe('iOS', () => {
  it('explains exactly the permissions that the app uses', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('your aircraft'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('times and landings'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('your aircraft'),
    });
  });

  it('has only the audio and location background modes, and no push entitlement', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
    expect(Object.keys(ios.entitlements)).toEqual(['com.apple.developer.usernotifications.time-sensitive']);
  });

  it('receives a copy of a PDF, table or track from another app', () => {
    expect(ios.infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          LSItemContentTypes: expect.arrayContaining(['com.adobe.pdf', 'public.text', 'com.topografix.gpx']),
        },
      ],
    });
  });

  it('includes the log in device backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('supports the URL scheme, landscape, Split View and automatic appearance', () => {
    expect(ios.infoPlist).toMatchObject({
      CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining(['chockmark']) }],
      UISupportedInterfaceOrientations: expect.arrayContaining(['UIInterfaceOrientationLandscapeLeft']),
      UIRequiresFullScreen: false,
      UIUserInterfaceStyle: 'Automatic',
    });
  });
});

describe('Android', () => {
  // CAMERA, POST_NOTIFICATIONS and the network state permissions are merged from library manifests later.
  it('declares exactly the permissions that the app uses', () => {
    const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => [
      $['android:name'].replace('android.permission.', ''),
      $['tools:node'] ?? $['android:maxSdkVersion'] ?? true,
    ]);
    expect(Object.fromEntries(permissions)).toEqual({
      ACCESS_COARSE_LOCATION: true,
      ACCESS_FINE_LOCATION: true,
      FOREGROUND_SERVICE: true,
      FOREGROUND_SERVICE_LOCATION: true,
      INTERNET: true,
      MODIFY_AUDIO_SETTINGS: true,
      RECEIVE_BOOT_COMPLETED: true,
      SCHEDULE_EXACT_ALARM: true,
      VIBRATE: true,
      WRITE_EXTERNAL_STORAGE: '28',
      READ_EXTERNAL_STORAGE: 'remove',
      RECORD_AUDIO: 'remove',
      SYSTEM_ALERT_WINDOW: 'remove',
    });
  });

  it('keeps the activity when a keyboard connects', () => {
    const [activity] = android.manifest.manifest.application[0].activity;
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  it.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('receives a PDF through the %s intent', (actionName) => {
    const [activity] = android.manifest.manifest.application[0].activity;
    const mimeTypes = activity['intent-filter']
      .filter(({ action }) => action[0].$['android:name'] === `android.intent.action.${actionName}`)
      .flatMap(({ data }) => data.map(({ $ }) => $['android:mimeType']));
    expect(mimeTypes).toContain('application/pdf');
  });

  it('allows backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
  });

  it('has storage for two copies of 20,000 flights of 2 kB', () => {
    const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    expect(Number(property.value)).toBeGreaterThanOrEqual(80);
  });

  it('can see the moving-map apps', () => {
    const packages = android.manifest.manifest.queries.flatMap((query) => query.package ?? []);
    expect(packages.map(({ $ }) => $['android:name'])).toEqual(
      expect.arrayContaining(['com.ds.avare', 'de.akaflieg_freiburg.enroute']),
    );
  });
});
