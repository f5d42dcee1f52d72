import { MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';

import type { SimulatedDevice } from './simulatedDevice';
import type { PlaybackState } from './simulatorApi';
import type { SimulatorStore } from './simulatorStore';
import { getNextWholeSecondMs, getTrackDurationMs, selectFixes, type Track } from './track';

export const MAX_SPEED_FACTOR = 100;
/** Bounds the renders per `advance`. The app accepts batches of any size, as it must in the background. */
const MAX_STEP_COUNT = 60;
/** Playback keeps its speed for this long after the track, so that the parked flight closes promptly. */
const PLAYBACK_OVERRUN_MS = 3 * MS_PER_MINUTE;

function assertDuration(simulatedMs: number): void {
  if (!Number.isFinite(simulatedMs) || simulatedMs < 0) {
    throw new RangeError(`simulatedMs must be finite and non-negative, got ${simulatedMs}`);
  }
}

/** Moves the simulated clock, only ever forward, and delivers the fixes on the way. Calls must not overlap. */
export class TrackPlayer {
  private track: Track | null = null;

  constructor(
    private readonly store: SimulatorStore,
    private readonly device: SimulatedDevice,
  ) {}

  /** Sets the track that the stored playback position refers to. */
  restoreTrack(track: Track | null): void {
    this.track = track;
  }

  loadTrack(track: Track): void {
    this.track = track;
    this.store.setState(({ status }) => ({
      trackStartMs: null,
      status: status === 'playing' ? 'standing' : status,
    }));
  }

  getPlaybackState(): PlaybackState {
    const { nowMs, status, speedFactor, trackStartMs } = this.store.getState();
    const durationMs = getTrackDurationMs(this.track);
    const elapsedMs = Math.min(Math.max(nowMs - (trackStartMs ?? nowMs), 0), durationMs);
    return { status, speedFactor, trackName: this.track?.name ?? null, elapsedMs, durationMs };
  }

  setSpeedFactor(speedFactor: number): void {
    if (!(speedFactor >= 1 && speedFactor <= MAX_SPEED_FACTOR)) {
      throw new RangeError(`speedFactor must be in 1..${MAX_SPEED_FACTOR}, got ${speedFactor}`);
    }
    this.store.setState({ speedFactor });
  }

  play(): void {
    this.startTrack();
    this.store.setState({ status: 'playing' });
  }

  pause(): void {
    this.store.setState({ status: 'paused' });
  }

  async advance(simulatedMs: number): Promise<void> {
    assertDuration(simulatedMs);
    this.pause();
    this.startTrack();
    const stepMs = Math.max(MS_PER_SECOND, Math.ceil(simulatedMs / MAX_STEP_COUNT));
    for (let remainingMs = Math.round(simulatedMs); remainingMs > 0; remainingMs -= stepMs) {
      await this.runStep(Math.min(stepMs, remainingMs));
      // Lets the promise chains that the tick has started finish before the next step.
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  async advanceToEnd(): Promise<void> {
    this.startTrack();
    await this.advance(Math.max(this.getRemainingTrackMs() ?? 0, 0));
  }

  skipTime(simulatedMs: number): void {
    assertDuration(simulatedMs);
    this.pause();
    this.moveClock(Math.round(simulatedMs));
  }

  /** Simulates what `realMs` of real time amount to under the current status. */
  async followRealTime(realMs: number): Promise<void> {
    const { status, speedFactor } = this.store.getState();
    if (status === 'paused') return;
    const stepMs = Math.round(status === 'playing' ? realMs * speedFactor : realMs);
    const remainingPlaybackMs = (this.getRemainingTrackMs() ?? Infinity) + PLAYBACK_OVERRUN_MS;
    if (remainingPlaybackMs > 0 && remainingPlaybackMs <= stepMs) this.store.setState({ status: 'standing' });
    await this.runStep(stepMs);
  }

  /** Returns null if no track has started, and a negative value after its end. */
  private getRemainingTrackMs(): number | null {
    const { nowMs, trackStartMs } = this.store.getState();
    return trackStartMs === null ? null : trackStartMs + getTrackDurationMs(this.track) - nowMs;
  }

  private startTrack(): void {
    const { nowMs, trackStartMs } = this.store.getState();
    if (this.track && trackStartMs === null)
      this.store.setState({ trackStartMs: getNextWholeSecondMs(nowMs) });
  }

  private moveClock(durationMs: number): void {
    const nowMs = this.store.getState().nowMs + durationMs;
    // Stored before the app can read it, so that a reload never finds an earlier time.
    this.store.setState({ nowMs });
    this.device.services.clock.setNowMs(nowMs);
  }

  private async runStep(durationMs: number): Promise<void> {
    const { nowMs: fromMs, trackStartMs } = this.store.getState();
    const toMs = fromMs + durationMs;
    this.moveClock(durationMs);
    await this.device.receiveFixes(selectFixes(this.track, trackStartMs, fromMs, toMs));
    if (toMs >= getNextWholeSecondMs(fromMs)) this.device.services.clock.emitTick();
  }
}
