import { AppError } from '@saidso/core/errors/app-error';
import type { SpeechSynthesizer } from '@saidso/core/ports/speech-synthesizer';
import { speak, stop } from 'expo-speech';

export const speechSynthesizer: SpeechSynthesizer = {
  speakText: (text, language) =>
    new Promise((resolve, reject) => {
      speak(text, {
        language,
        // iOS then manages a separate audio session, whatever mode the recorder left behind.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: (cause) =>
          reject(new AppError('speech_unavailable', 'Speech synthesis failed', { cause })),
      });
    }),
  stopSpeaking: stop,
};
