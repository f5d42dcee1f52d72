import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Raises the size limit of AsyncStorage's database on Android, which defaults to 6 MB. */
const withAsyncStorageSize: ConfigPlugin<{ maxSizeMb: number }> = (config, { maxSizeMb }) =>
  withGradleProperties(config, (properties) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      'AsyncStorage_db_size_in_MB',
      String(maxSizeMb),
    );
    return properties;
  });

export default withAsyncStorageSize;
