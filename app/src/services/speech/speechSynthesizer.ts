export type SpeechOutcome = 'finished' | 'stopped' | 'failed';

export interface SpeechSynthesizer {
  /** Resolves when the utterance ends. */
  speakText(text: string): Promise<SpeechOutcome>;
  stopSpeaking(): void;
}
