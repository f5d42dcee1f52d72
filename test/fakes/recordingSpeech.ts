import type { Clock } from '@/services/clock';
import type { SpeechOutcome, SpeechSynthesizer } from '@/services/speechSynthesizer';

export interface RecordingSpeech extends SpeechSynthesizer {
  readonly spokenTexts: string[];
  /** The language of the latest utterance. */
  language: string | null;
  /** Makes each new utterance fail. */
  isFailing: boolean;
  /** Clock time that an utterance takes. With 0 it finishes without a tick. */
  utteranceDurationMs: number;
}

export function createRecordingSpeech(clock: Clock): RecordingSpeech {
  const utterances = new Set<{ endTimeMs: number; resolve(outcome: SpeechOutcome): void }>();

  function endUtterances(maxEndTimeMs: number, outcome: SpeechOutcome): void {
    for (const utterance of utterances) {
      if (utterance.endTimeMs > maxEndTimeMs) continue;
      utterances.delete(utterance);
      utterance.resolve(outcome);
    }
  }

  const speech: RecordingSpeech = {
    spokenTexts: [],
    language: null,
    isFailing: false,
    utteranceDurationMs: 0,
    speakUtterance: ({ text, language }) =>
      new Promise((resolve) => {
        if (speech.isFailing) return resolve('failed');
        speech.language = language;
        speech.spokenTexts.push(text);
        utterances.add({ endTimeMs: clock.getNowMs() + speech.utteranceDurationMs, resolve });
        endUtterances(clock.getNowMs(), 'finished');
      }),
    stopSpeaking: () => endUtterances(Infinity, 'stopped'),
  };
  clock.subscribeToTicks(() => endUtterances(clock.getNowMs(), 'finished'));
  return speech;
}
