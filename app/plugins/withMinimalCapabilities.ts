import {
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** expo-task-manager adds background fetch, which a location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return plist;
  });

/** expo-notifications adds the push entitlement, which local notifications do not use. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-image-picker declares the permission up to Android 12, but its camera needs it only up to Android 9. */
const withLimitedStoragePermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    for (const { $: attributes } of manifest.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] !== STORAGE_PERMISSION) continue;
      Object.assign(attributes, {
        'android:maxSdkVersion': ANDROID_9_API_LEVEL,
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    return manifest;
  });

const withMinimalCapabilities: ConfigPlugin = (config) =>
  withLimitedStoragePermission(withoutPushEntitlement(withoutBackgroundFetch(config)));

export default withMinimalCapabilities;
