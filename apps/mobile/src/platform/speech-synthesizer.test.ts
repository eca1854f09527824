import nativeSpeech from 'expo-speech/build/ExponentSpeech';

import { speechSynthesizer } from './speech-synthesizer';

jest.mock('expo-speech/build/ExponentSpeech', () =>
  Object.assign(new globalThis.expo.NativeModule(), { speak: jest.fn() }),
);

function emitUtteranceEvent(eventName: string) {
  const [id] = nativeSpeech.speak.mock.lastCall;
  nativeSpeech.emit(`Exponent.${eventName}`, { id });
}

test.each(['speakingDone', 'speakingStopped'])('speakText resolves at %s', async (eventName) => {
  const speechPromise = speechSynthesizer.speakText('Why?', 'en');

  emitUtteranceEvent(eventName);

  await expect(speechPromise).resolves.toBeUndefined();
});

test('speakText rejects if the device has no speech engine', async () => {
  const speechPromise = speechSynthesizer.speakText('Why?');

  emitUtteranceEvent('speakingError');

  await expect(speechPromise).rejects.toMatchObject({ code: 'speech_unavailable' });
});
