import type { Utterance } from '@chockmark/core/checklists/runnerSpeech';
import { createStore } from 'zustand/vanilla';

import type { BaseRuntime } from '@/runtime/baseRuntime';

/** A pause ends at the tick or fix that is nearest to its deadline. */
const PAUSE_TOLERANCE_MS = 500;

export interface SpeechReading {
  utterances: readonly Utterance[];
  /** Silence after the last utterance. */
  pauseMs: number;
  /** Not called if the reading is cancelled. */
  onEnd: (outcome: 'finished' | 'failed') => void;
}

interface ActiveReading extends SpeechReading {
  spokenCount: number;
  /** Non-empty during the pause. */
  unsubscribers: (() => void)[];
}

/** Shares the speech engine between one checklist reading and announcements, which go first. */
export class Voice {
  /** `hasFailed` lasts until an utterance succeeds. */
  readonly store = createStore(() => ({ hasFailed: false }));
  private announcements: Utterance[] = [];
  private reading: ActiveReading | null = null;
  /** The origin of the utterance that the engine is speaking. */
  private speaker: ActiveReading | 'announcement' | null = null;

  constructor(private readonly runtime: Pick<BaseRuntime, 'services' | 'location'>) {}

  /** Speaks `utterances` as soon as the running utterance has ended. */
  addAnnouncement(utterances: readonly Utterance[]): void {
    this.announcements.push(...utterances);
    void this.speakQueue();
  }

  /** Replaces any earlier reading. Returns the function that cancels this one. */
  startReading(reading: SpeechReading): () => void {
    const activeReading = { ...reading, spokenCount: 0, unsubscribers: [] };
    this.cancelReading();
    this.reading = activeReading;
    void this.speakQueue();
    return () => {
      if (this.reading === activeReading) this.cancelReading();
    };
  }

  dismissFailure(): void {
    this.store.setState({ hasFailed: false });
  }

  private cancelReading(): void {
    const { reading } = this;
    this.reading = null;
    reading?.unsubscribers.forEach((unsubscribe) => unsubscribe());
    if (reading && this.speaker === reading) this.runtime.services.speech.stopSpeaking();
  }

  private endReading(outcome: 'finished' | 'failed'): void {
    const { reading } = this;
    this.cancelReading();
    reading?.onEnd(outcome);
  }

  private startPause(reading: ActiveReading): void {
    if (reading.unsubscribers.length > 0) return;
    const { services, location } = this.runtime;
    const startMs = services.clock.getNowMs();
    const checkDeadline = (): void => {
      // The absolute value ends the pause if the system clock is set back.
      const elapsedMs = Math.abs(services.clock.getNowMs() - startMs);
      if (this.reading === reading && elapsedMs >= reading.pauseMs - PAUSE_TOLERANCE_MS)
        this.endReading('finished');
    };
    // Behind another app, Android stops the ticks but still delivers fixes.
    reading.unsubscribers = [
      services.clock.subscribeToTicks(checkDeadline),
      location.store.subscribe(checkDeadline),
    ];
    checkDeadline();
  }

  private async speakQueue(): Promise<void> {
    while (!this.speaker) {
      const { reading } = this;
      const announcement = this.announcements.shift();
      const utterance = announcement ?? reading?.utterances[reading.spokenCount++];
      if (!utterance) return reading ? this.startPause(reading) : undefined;

      this.speaker = announcement ? 'announcement' : reading;
      const outcome = await this.runtime.services.speech.speakUtterance(utterance);
      const isCancelled = !announcement && this.reading !== reading;
      this.speaker = null;
      if (isCancelled) continue;
      const hasFailed = outcome !== 'finished';
      if (hasFailed !== this.store.getState().hasFailed) this.store.setState({ hasFailed });
      if (!hasFailed) continue;
      this.announcements = [];
      this.endReading('failed');
    }
  }
}
