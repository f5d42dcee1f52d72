import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

/** Gradle reads the variables, so that no password is written into the generated project. */
const RELEASE_SIGNING_SCRIPT = `
android {
    signingConfigs {
        release {
            storeFile = file(System.getenv('ANDROID_KEYSTORE_PATH') ?: 'release.keystore')
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}

gradle.taskGraph.whenReady { taskGraph ->
    def missingNames = ['ANDROID_KEYSTORE_PATH', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS'].findAll { !System.getenv(it) }
    if (missingNames && taskGraph.hasTask(':app:preReleaseBuild')) {
        throw new GradleException('A release build requires the environment variables ' + missingNames.join(', '))
    }
}
`;

/** Expo's template signs a release with the public debug key, and a later change of key erases the app's data. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(RELEASE_SIGNING_SCRIPT))
      gradle.modResults.contents += RELEASE_SIGNING_SCRIPT;
    return gradle;
  });

export default withReleaseSigning;
