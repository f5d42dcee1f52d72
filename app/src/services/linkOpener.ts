import { openApplication } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';

export interface LinkOpener {
  /** Returns false if no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Brings an Android app to the front without a payload. Returns false if it is not installed. */
  openAndroidApp(packageName: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

/** Both platforms report a missing app by throwing. */
async function tryToOpen(openTarget: () => unknown): Promise<boolean> {
  try {
    await openTarget();
    return true;
  } catch {
    return false;
  }
}

export const systemLinkOpener: LinkOpener = {
  // `canOpenURL` works only for schemes declared at build time, which would exclude a custom link.
  openUrl: (url) => tryToOpen(() => openURL(url)),
  // `packageName` must be listed in app.config.ts, or Android 11 and later hide the app.
  openAndroidApp: (packageName) => tryToOpen(() => openApplication(packageName)),
  openSystemSettings: () => openSettings(),
};
