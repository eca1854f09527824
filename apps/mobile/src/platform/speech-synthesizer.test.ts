import { speak } from 'expo-speech';

import { speechSynthesizer } from './speech-synthesizer';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test.each(['onDone', 'onStopped'] as const)('speakText resolves at %s', async (callbackName) => {
  jest.mocked(speak).mockImplementation((_text, options) => void options?.[callbackName]?.());

  await expect(speechSynthesizer.speakText('Why?', 'en')).resolves.toBeUndefined();
});

test('speakText rejects if the device has no speech engine', async () => {
  jest.mocked(speak).mockImplementation((_text, options) => void options?.onError?.(new Error()));

  await expect(speechSynthesizer.speakText('Why?')).rejects.toMatchObject({
    code: 'speech_unavailable',
  });
});
