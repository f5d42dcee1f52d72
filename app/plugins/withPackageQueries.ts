import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Makes the Android apps in `packageNames` visible to this app. */
const withPackageQueries: ConfigPlugin<{ packageNames: string[] }> = (config, { packageNames }) =>
  withAndroidManifest(config, (manifest) => {
    const { queries } = manifest.modResults.manifest;
    const declaredNames = queries.flatMap((query) => query.package ?? []).map(({ $ }) => $['android:name']);
    const missingNames = packageNames.filter((name) => !declaredNames.includes(name));
    if (missingNames.length > 0) {
      queries.push({ package: missingNames.map((name) => ({ $: { 'android:name': name } })) });
    }
    return manifest;
  });

export default withPackageQueries;
