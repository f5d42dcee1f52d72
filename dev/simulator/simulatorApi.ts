// Playwright tests import this file, so it must import only types.
import type { GpsFix } from '@chockmark/core/geo/fix';
import type { FailureMode, MailboxResponse } from '@chockmark/dev/backend/controlApi';

import type { PrintableDocument } from '@/services/fileExchange';
import type { LocationAccess, LocationMode } from '@/services/locationSource';
import type {
  LocalNotification,
  NotificationAccess,
  NotificationAction,
} from '@/services/notificationScheduler';

/** All depart from EDMA. The cross-country lands at EDML; the circuits have two touch-and-goes and a full stop. */
export type ScenarioName = 'cross-country' | 'circuits' | 'go-around';

export interface SimulatorSwitches {
  isGpsLost: boolean;
  isAccuracyPoor: boolean;
  /** The app's permission request changes `undetermined` to `granted`. */
  locationAccess: LocationAccess;
  hasBackgroundAccess: boolean;
  /** The app's permission request changes `undetermined` to `granted`. */
  notificationAccess: NotificationAccess;
  hasPhotoAccess: boolean;
  isAppVisible: boolean;
  isMovingMapInstalled: boolean;
  isConnected: boolean;
  isStorageFailing: boolean;
  isSpeechFailing: boolean;
}

/** The clock runs in real time while `standing`, at `speedFactor` while `playing`, and not at all while `paused`. */
export type PlaybackStatus = 'standing' | 'playing' | 'paused';

export interface PlaybackState {
  status: PlaybackStatus;
  speedFactor: number;
  trackName: string | null;
  elapsedMs: number;
  durationMs: number;
}

/** The clock, playback, switches and backend URL survive a reload. The recordings start empty again. */
export interface SimulatorState {
  nowMs: number;
  playback: PlaybackState;
  switches: SimulatorSwitches;
  backendUrl: string;
  locationMode: LocationMode;
  isWakeLockHeld: boolean;
  vibrationCount: number;
  /** Each utterance takes 2 s of simulated time. */
  spokenTexts: string[];
  /** URLs, `android-app://<packageName>` for an Android app, and `app-settings:` for the system settings. */
  openedLinks: string[];
  /** `displayed` holds those not yet dismissed, and `delivered` all that were ever displayed. */
  notifications: Record<'pending' | 'displayed' | 'delivered', LocalNotification[]>;
  printedDocuments: PrintableDocument[];
}

/** Controls the simulated phone. The panel and the Playwright tests use it as `window.simulator`. */
export interface SimulatorApi {
  /** Parks the aircraft at the start of the track, which begins with the next `play` or `advance`. */
  loadFixes(fixes: readonly GpsFix[], trackName?: string): Promise<void>;
  loadScenario(name: ScenarioName): Promise<void>;

  /** Without a loaded track, plays the cross-country scenario. */
  play(): Promise<void>;
  pause(): Promise<void>;
  setSpeedFactor(speedFactor: number): void;
  /**
   * Pauses, then moves the clock by `simulatedMs`, and resolves when the app has processed that
   * interval's fixes. Outside a track, the aircraft stands still and delivers one fix per second.
   */
  advance(simulatedMs: number): Promise<void>;
  /** Advances to the last fix of the track. */
  advanceToEnd(): Promise<void>;
  /** Pauses, then moves the clock and a started track without fixes or ticks, as if the app were not running. */
  skipTime(simulatedMs: number): Promise<void>;

  /** Changing an access also hides and shows a visible app, as a visit to the system settings does. */
  setSwitches(switches: Partial<SimulatorSwitches>): void;
  /** Presses a button of the displayed notification `id`, and throws if there is none. */
  pressNotificationAction(id: string, action: NotificationAction): void;
  /** Null selects the fake backend. */
  setBackendUrl(url: string | null): void;
  getState(): SimulatorState;
  /** Adds three aircraft and a year of flights to the stored data, and restarts the app. */
  loadDemoData(): Promise<void>;

  /** These two need the backend URL to be that of a fake backend. */
  getMailbox(): Promise<MailboxResponse>;
  setMailFailureMode(failureMode: FailureMode): Promise<void>;
}

declare global {
  interface Window {
    simulator: SimulatorApi;
  }
}
