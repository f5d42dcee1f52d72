import type { Utterance } from '@chockmark/core/checklists/runnerSpeech';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { logServiceFailure } from '@/utils/errors';

/** `failed` includes an engine that does not answer. */
export type SpeechOutcome = 'finished' | 'stopped' | 'failed';

export interface SpeechSynthesizer {
  /** Resolves when the utterance ends. */
  speakUtterance(utterance: Utterance): Promise<SpeechOutcome>;
  stopSpeaking(): void;
}

/** Covers the cold start of an Android engine. One that has been shut down sends no callback at all. */
const START_TIMEOUT_MS = 6000;
/** Three times the duration at the default rate. An iOS utterance that a phone call interrupts never ends. */
const TIMEOUT_PER_CHARACTER_MS = 200;

/**
 * expo-speech sets no audio session category, so the silent switch or another app in front would mute an iPhone.
 * Other apps are not ducked, because the moving map's traffic and airspace warnings must stay audible.
 * It is repeated for each utterance, because an interruption deactivates the session.
 */
async function activateAudioSession(): Promise<void> {
  // On Android the calls do not affect speech, and turn the speakerphone on.
  if (Platform.OS !== 'ios') return;
  try {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
    await setIsAudioActiveAsync(true);
  } catch (error) {
    logServiceFailure('Activating the audio session', error);
  }
}

export function createExpoSpeechSynthesizer(): SpeechSynthesizer {
  const pendingUtterances = new Set<(outcome: SpeechOutcome) => void>();

  function endAllUtterances(outcome: SpeechOutcome): void {
    // An utterance that has not started yet gets no native callback.
    pendingUtterances.forEach((endUtterance) => endUtterance(outcome));
    Speech.stop().catch((error: unknown) => logServiceFailure('Speech.stop', error));
  }

  return {
    speakUtterance: ({ text, language }) =>
      new Promise((resolve) => {
        let timeoutId: ReturnType<typeof setTimeout> | undefined;
        function restartTimeout(timeoutMs: number): void {
          clearTimeout(timeoutId);
          if (pendingUtterances.has(endUtterance))
            timeoutId = setTimeout(() => endAllUtterances('failed'), timeoutMs);
        }
        function endUtterance(outcome: SpeechOutcome): void {
          clearTimeout(timeoutId);
          pendingUtterances.delete(endUtterance);
          resolve(outcome);
        }
        function startUtterance(): void {
          if (!pendingUtterances.has(endUtterance)) return;
          Speech.speak(text, {
            language,
            onStart: () => restartTimeout(START_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS),
            onDone: () => endUtterance('finished'),
            onStopped: () => endUtterance('stopped'),
            onError: () => endUtterance('failed'),
          });
        }
        pendingUtterances.add(endUtterance);
        restartTimeout(START_TIMEOUT_MS);
        activateAudioSession()
          .then(startUtterance)
          .catch(() => endUtterance('failed'));
      }),

    stopSpeaking: () => endAllUtterances('stopped'),
  };
}
