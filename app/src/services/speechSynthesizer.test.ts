import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createExpoSpeechSynthesizer } from './speechSynthesizer';

jest.mock('@/utils/errors');
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn().mockResolvedValue(undefined) }));

const UTTERANCE = { text: 'Fahrwerk', language: 'de' };

function answerWith(callbackName) {
  jest.mocked(Speech.speak).mockImplementation((_text, options) => options[callbackName]?.());
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe.each(['ios', 'android'] as const)('on %s', (system) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', system));

  it.each([
    ['onDone', 'finished'],
    ['onStopped', 'stopped'],
    ['onError', 'failed'],
  ])('passes the language, and maps %s to %s', async (callbackName, expectedOutcome) => {
    answerWith(callbackName);
    expect(await createExpoSpeechSynthesizer().speakUtterance(UTTERANCE)).toBe(expectedOutcome);
    expect(Speech.speak).toHaveBeenCalledWith('Fahrwerk', expect.objectContaining({ language: 'de' }));
    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    ['never starts', 'none'],
    ['never ends', 'onStart'],
  ])('fails and cancels an utterance that %s', async (_name, callbackName) => {
    answerWith(callbackName);
    const onOutcome = jest.fn();
    void createExpoSpeechSynthesizer().speakUtterance(UTTERANCE).then(onOutcome);
    await jest.advanceTimersByTimeAsync(5000);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(5000);
    expect(onOutcome).toHaveBeenCalledWith('failed');
    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('never starts an utterance that was stopped during the audio session setup', async () => {
    const speech = createExpoSpeechSynthesizer();
    const outcome = speech.speakUtterance(UTTERANCE);
    speech.stopSpeaking();
    await jest.runAllTimersAsync();
    expect(await outcome).toBe('stopped');
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});

describe('audio session', () => {
  function speakOn(system) {
    jest.replaceProperty(Platform, 'OS', system);
    answerWith('onDone');
    return createExpoSpeechSynthesizer().speakUtterance(UTTERANCE);
  }

  it('plays in silent mode and behind another app on iOS, without ducking that app', async () => {
    await speakOn('ios');
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
    expect(setIsAudioActiveAsync).toHaveBeenCalledWith(true);
  });

  it('does not prevent speech if it cannot be configured', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is busy'));
    expect(await speakOn('ios')).toBe('finished');
  });

  it('is left unchanged on Android', async () => {
    await speakOn('android');
    expect(setAudioModeAsync).not.toHaveBeenCalled();
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });
});
