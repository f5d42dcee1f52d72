import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** A connecting Bluetooth keyboard would otherwise recreate the activity, which shuts the speech engine down. */
const withKeyboardConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handledChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [
      ...new Set([...handledChanges, 'keyboard', 'keyboardHidden', 'navigation']),
    ].join('|');
    return manifest;
  });

export default withKeyboardConfigChanges;
