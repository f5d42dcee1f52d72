import type { GpsFix } from '@chockmark/core/geo/fix';
import { createMotionEstimator } from '@chockmark/core/geo/motionEstimator';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { AppServices } from '@/services/appServices';
import type { FixListener, LocationAccess, LocationMode } from '@/services/locationSource';

export interface LocationState {
  /** Null until the system has been queried. */
  access: LocationAccess | null;
  /** The mode in effect, which is weaker than the requested one if access is missing. */
  mode: LocationMode;
  /** For display: it has a speed and course where positions allow, and its timestamp is a system time. */
  latestFix: GpsFix | null;
}

/** A fix that follows another one within this time is live, whereas a first one may come from a cache. */
const MAX_LIVE_FIX_INTERVAL_MS = MS_PER_MINUTE;

/** Shares the one `LocationSource` between the flight recorder and the screens that display fixes. */
export class LocationController {
  readonly store = createStore<LocationState>(() => ({ access: null, mode: 'off', latestFix: null }));
  private readonly mutex = new Mutex();
  private recorderListener: FixListener | null = null;
  private isRecording = false;
  private viewerCount = 0;
  private readonly estimateMotion = createMotionEstimator();
  private previousTimestamp = -Infinity;

  constructor(private readonly services: Pick<AppServices, 'location' | 'appVisibility' | 'clock'>) {
    services.location.setFixListener(async (fixes) => {
      const latestFix = fixes.map((fix) => this.createDisplayFix(fix)).at(-1);
      if (latestFix) this.store.setState({ latestFix });
      await this.recorderListener?.(fixes);
    });
    // Access can change in the system settings, and Android starts the recording service only while the app is visible.
    services.appVisibility.subscribe((isVisible) => {
      if (isVisible && this.getRequestedMode() !== 'off') void this.applyMode();
    });
  }

  setRecorderListener(listener: FixListener): void {
    this.recorderListener = listener;
  }

  setRecording(isRecording: boolean): Promise<void> {
    this.isRecording = isRecording;
    return this.applyMode();
  }

  /** Keeps foreground fixes coming until the returned function is called. Never prompts for access. */
  addViewer(): () => void {
    this.changeViewerCount(1);
    return () => this.changeViewerCount(-1);
  }

  async requestAccess(): Promise<void> {
    await this.services.location.requestAccess();
    await this.applyMode();
  }

  /** A live fix must not look stale because the system clock differs from GPS time. */
  private createDisplayFix(fix: GpsFix): GpsFix {
    const intervalMs = fix.timestamp - this.previousTimestamp;
    this.previousTimestamp = fix.timestamp;
    const isLive = intervalMs > 0 && intervalMs <= MAX_LIVE_FIX_INTERVAL_MS;
    return {
      ...this.estimateMotion(fix),
      timestamp: isLive ? this.services.clock.getNowMs() : fix.timestamp,
    };
  }

  private changeViewerCount(change: number): void {
    this.viewerCount += change;
    void this.applyMode();
  }

  private getRequestedMode(): LocationMode {
    if (this.isRecording) return 'background';
    return this.viewerCount > 0 ? 'foreground' : 'off';
  }

  private applyMode(): Promise<void> {
    const { location } = this.services;
    return this.mutex.runExclusive(async () => {
      const mode = await location.setMode(this.getRequestedMode());
      this.store.setState({ mode, access: await location.getAccess() });
    });
  }
}
