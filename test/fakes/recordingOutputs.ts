import type { Clipboard } from '@/services/clipboard';
import type { Haptics, VibrationKind } from '@/services/haptics';
import type { LinkOpener } from '@/services/linkOpener';
import type { ScreenWakeLock } from '@/services/screenWakeLock';

export interface RecordingClipboard extends Clipboard {
  text: string | null;
}

export function createRecordingClipboard(): RecordingClipboard {
  const clipboard: RecordingClipboard = {
    text: null,
    async writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export interface RecordingHaptics extends Haptics {
  readonly vibrations: VibrationKind[];
}

export function createRecordingHaptics(): RecordingHaptics {
  const vibrations: VibrationKind[] = [];
  return { vibrations, playImpact: () => undefined, playVibration: (kind) => void vibrations.push(kind) };
}

export interface RecordingLinkOpener extends LinkOpener {
  /** URLs, `android-app://<packageName>` for an Android app, and `app-settings:` for the system settings. */
  readonly openedLinks: string[];
  isTargetInstalled: boolean;
}

export function createRecordingLinkOpener(): RecordingLinkOpener {
  const opener: RecordingLinkOpener = {
    openedLinks: [],
    isTargetInstalled: true,
    async openUrl(url) {
      if (opener.isTargetInstalled) opener.openedLinks.push(url);
      return opener.isTargetInstalled;
    },
    openAndroidApp: (packageName) => opener.openUrl(`android-app://${packageName}`),
    openSystemSettings: async () => void opener.openedLinks.push('app-settings:'),
  };
  return opener;
}

export interface RecordingWakeLock extends ScreenWakeLock {
  isHeld(): boolean;
}

export function createRecordingWakeLock(): RecordingWakeLock {
  const locks = new Set<symbol>();
  return {
    isHeld: () => locks.size > 0,
    acquireLock() {
      const lock = Symbol();
      locks.add(lock);
      return () => void locks.delete(lock);
    },
  };
}
