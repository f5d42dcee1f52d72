import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createExpoSpeechSynthesizer } from './speechSynthesizer';

jest.mock('@/utils/errors');
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn().mockResolvedValue(undefined) }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn().mockResolvedValue(undefined) }));

beforeEach(() => jest.clearAllMocks());

describe('createExpoSpeechSynthesizer', () => {
  it.each([
    ['onDone', 'finished'],
    ['onStopped', 'stopped'],
    ['onError', 'failed'],
  ])('speaks in silent mode and maps %s to %s', async (callbackName, expectedOutcome) => {
    jest.mocked(Speech.speak).mockImplementation((_text, options) => options[callbackName]());
    expect(await createExpoSpeechSynthesizer().speakText('Fuel')).toBe(expectedOutcome);
    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  it('speaks although the audio session cannot be configured', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is busy'));
    jest.mocked(Speech.speak).mockImplementation((_text, options) => options.onDone());
    expect(await createExpoSpeechSynthesizer().speakText('Fuel')).toBe('finished');
  });

  it('leaves the audio mode unchanged on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(Speech.speak).mockImplementation((_text, options) => options.onDone());
    await createExpoSpeechSynthesizer().speakText('Fuel');
    platform.restore();
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  it('never starts an utterance that was stopped during the audio session setup', async () => {
    const speech = createExpoSpeechSynthesizer();
    const outcome = speech.speakText('Fuel');
    speech.stopSpeaking();
    await new Promise(setImmediate);
    expect(await outcome).toBe('stopped');
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});
