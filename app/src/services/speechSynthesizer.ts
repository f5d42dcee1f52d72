import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { logServiceFailure } from '@/utils/errors';

export type SpeechOutcome = 'finished' | 'stopped' | 'failed';

export interface SpeechSynthesizer {
  /** Resolves when the utterance ends. */
  speakText(text: string): Promise<SpeechOutcome>;
  stopSpeaking(): void;
}

/**
 * expo-speech sets no audio session category, so the silent switch of an iPhone would mute it.
 * Other apps are not ducked, because the moving map's traffic and airspace warnings must stay audible.
 */
async function configureAudioSession(): Promise<void> {
  // On Android the call does not affect speech, and turns the speakerphone on.
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    (error: unknown) => logServiceFailure('Audio.setAudioModeAsync', error),
  );
}

export function createExpoSpeechSynthesizer(): SpeechSynthesizer {
  const pendingUtterances = new Set<(outcome: SpeechOutcome) => void>();
  let audioSessionSetup: Promise<void> | undefined;

  return {
    speakText: (text) =>
      new Promise((resolve) => {
        function endUtterance(outcome: SpeechOutcome): void {
          pendingUtterances.delete(endUtterance);
          resolve(outcome);
        }
        function startUtterance(): void {
          if (!pendingUtterances.has(endUtterance)) return;
          Speech.speak(text, {
            onDone: () => endUtterance('finished'),
            onStopped: () => endUtterance('stopped'),
            onError: () => endUtterance('failed'),
          });
        }
        pendingUtterances.add(endUtterance);
        audioSessionSetup ??= configureAudioSession();
        audioSessionSetup.then(startUtterance).catch(() => endUtterance('failed'));
      }),

    stopSpeaking() {
      // An utterance that has not started yet gets no native callback.
      pendingUtterances.forEach((endUtterance) => endUtterance('stopped'));
      Speech.stop().catch((error: unknown) => logServiceFailure('Speech.stop', error));
    },
  };
}
