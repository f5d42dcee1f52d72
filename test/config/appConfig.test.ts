import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

let projectDirectory;
let ios;
let android;

function runExpo(commandArguments, variables) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readPrebuiltFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/\s+/g, ' ');
}

// Works on a copy, because prebuild writes into the project.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'chockmark-prebuild-'));
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins'])
    cpSync(path.join(ROOT_DIRECTORY, 'app', name), path.join(projectDirectory, name), { recursive: true });
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  ({ ios, android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal.modResults);
}, 120_000);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('iOS', () => {
  it('explains exactly the permissions that the app uses', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('your aircraft'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('times and landings'),
      NSMotionUsageDescription: expect.stringContaining('works without'),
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

describe('prebuilt projects', () => {
  const variables = {
    APPLICATION_ID: 'org.example.log',
    BUILD_NUMBER: '42',
    FREE_APPLE_ID: '1',
    ANDROID_KEYSTORE_PASSWORD: 'test-keystore-password',
  };
  beforeAll(() => void runExpo(['prebuild', '--no-install'], variables), 120_000);

  it('adopt the scene life cycle', () => {
    expect(readPrebuiltFile('ios/Chockmark/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*ExpoAppSceneDelegate/,
    );
    const appDelegate = readPrebuiltFile('ios/Chockmark/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('UIWindow(frame:');
  });

  it('take the application id and the build number from the environment', () => {
    expect(readPrebuiltFile('ios/Chockmark/Info.plist')).toContain(
      '<key>CFBundleVersion</key> <string>42</string>',
    );
    expect(readPrebuiltFile('ios/Chockmark.xcodeproj/project.pbxproj')).toContain('org.example.log');
    expect(readPrebuiltFile('android/app/build.gradle')).toMatch(
      /applicationId .org\.example\.log.*versionCode 42 /,
    );
  });

  it('have no entitlement for a free Apple ID', () => {
    expect(readPrebuiltFile('ios/Chockmark/Chockmark.entitlements')).not.toContain('<key>');
  });

  it('sign an Android release with a key from the environment, and store no password', () => {
    const script = readPrebuiltFile('android/app/build.gradle');
    expect(script.match(/signingConfigs\.\w+/g).at(-1)).toBe('signingConfigs.release');
    expect(script).toContain("storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')");
    expect(script).not.toContain(variables.ANDROID_KEYSTORE_PASSWORD);
  });

  it("limit Android's cloud backup to the database, and transfer the files between phones", () => {
    const manifest = readPrebuiltFile('android/app/src/main/AndroidManifest.xml');
    const readRules = (attributeName) =>
      readPrebuiltFile(
        `android/app/src/main/res/${manifest.match(`android:${attributeName}="@(.*?)"`)[1]}.xml`,
      );
    const database = '<include domain="database" path="."/>';
    expect(readRules('dataExtractionRules')).toContain(
      `<cloud-backup> ${database} </cloud-backup> <device-transfer> ${database} <include domain="file" path="."/>`,
    );
    expect(readRules('fullBackupContent')).toContain(
      `${database} <include domain="file" path="." requireFlags="deviceToDeviceTransfer"/> </full-backup-content>`,
    );
  });
});
