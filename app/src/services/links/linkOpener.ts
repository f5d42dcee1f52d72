export interface LinkOpener {
  /** Returns false if no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Brings an Android app to the front without a payload. Returns false if it is not installed. */
  openAndroidApp(packageName: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
