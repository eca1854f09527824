import { RelayError } from '../../../relay-error';
import type { PoolLoader } from '../../workers/pool-loader';
import { recognizeWindows } from '../recognize-windows';
import type { SpeechEngine } from '../speech-engine';
import type { SpeechTasks } from '../speech-worker';
import { isEnglishSpeech, isTooShortForDetection } from './detect-english';
import { removeInventedTexts } from './remove-invented-texts';

const MODEL_NAME = 'moonshine-tiny-en';

export function createMoonshineEngine(loader: PoolLoader<SpeechTasks>): SpeechEngine {
  return {
    getStatus: () => ({ model: MODEL_NAME, languages: ['en'], ...loader.status }),
    close: () => loader.close(),

    async recognizeSpeech(windows, options) {
      const { language, priority, vocabulary, reportProgress } = options;
      const pool = loader.getPool();
      const transcripts = await recognizeWindows(
        windows,
        (samples) => pool.runTask('recognizeWindow', { samples, vocabulary }, options),
        reportProgress,
      );

      // A live chunk is too short to judge.
      const shouldDetect = language === undefined && priority === 'file';
      if (shouldDetect && !isEnglishSpeech(transcripts, options.precedingSpeechSeconds)) {
        if (isTooShortForDetection(windows))
          return { language: 'en', texts: windows.map(() => '') };
        throw new RelayError(
          'unsupported_language',
          `the speech does not appear to be English, the only language of ${MODEL_NAME}; ` +
            'set SPEECH_MODEL to a multilingual model, or send language=en to skip this check',
        );
      }
      return { language: 'en', texts: removeInventedTexts(windows, transcripts) };
    },
  };
}
