import type { Checklist, ItemContent } from '@chockmark/core/checklists/checklist';
import { createStore } from 'zustand/vanilla';

import type { SpeechSynthesizer } from '@/services/speechSynthesizer';

export type ReadingStatus = 'idle' | 'reading' | 'paused';

function getSpokenText({ kind, challenge, response }: ItemContent): string {
  const text = response ? `${challenge}: ${response}` : challenge;
  return kind === 'warning' ? `Warning: ${text}` : text;
}

/** Reads one checklist aloud, one utterance per item. */
export class ChecklistReader {
  readonly store = createStore<{ status: ReadingStatus }>(() => ({ status: 'idle' }));
  private remainingTexts: string[] = [];
  /** Incremented by each interruption, which invalidates the running loop. */
  private generation = 0;
  private isMuted = false;

  constructor(private readonly speech: SpeechSynthesizer) {}

  readChecklist({ title, items }: Checklist, skippedItemIds: readonly string[] = []): void {
    const spokenItems = items.filter(({ id }) => !skippedItemIds.includes(id));
    const announcement = /checklist$/i.test(title) ? title : `${title} checklist`;
    this.remainingTexts = [announcement, ...spokenItems.map(getSpokenText)];
    this.setStatus('reading');
  }

  pauseReading(): void {
    if (this.store.getState().status === 'reading') this.setStatus('paused');
  }

  /** Continues with the item that was interrupted. */
  resumeReading(): void {
    if (this.store.getState().status === 'paused') this.setStatus('reading');
  }

  stopReading(): void {
    if (this.store.getState().status !== 'idle') this.setStatus('idle');
  }

  /** Muting pauses the current reading. A reading that is requested while muted begins on unmuting. */
  setMuted(isMuted: boolean): void {
    if (isMuted === this.isMuted) return;
    this.isMuted = isMuted;
    if (isMuted) this.pauseReading();
    else this.setStatus(this.store.getState().status);
  }

  private setStatus(status: ReadingStatus): void {
    this.generation++;
    if (this.store.getState().status === 'reading') this.speech.stopSpeaking();
    this.store.setState({ status });
    if (status === 'reading' && !this.isMuted) void this.speakRemainingTexts(this.generation);
  }

  private async speakRemainingTexts(generation: number): Promise<void> {
    for (const text of this.remainingTexts.slice()) {
      const outcome = await this.speech.speakUtterance({ text, language: 'en' });
      if (generation !== this.generation) return;
      if (outcome !== 'finished') return this.store.setState({ status: 'paused' });
      this.remainingTexts.shift();
    }
    this.store.setState({ status: 'idle' });
  }
}
