import sherpa from 'sherpa-onnx-node';

import { SAMPLE_RATE } from '../../../speech/audio/sample-format';
import { serveTasks } from '../../workers/serve-tasks';
import { describeSherpaModel } from './describe-sherpa-model';
import type { RecognizeWindow } from './recognize-with-sherpa';

/** Whisper's default of 6 truncates languages that take several tokens for each character. */
const MAX_TOKENS_PER_SECOND = 30;

export type SherpaTasks = { recognizeWindow: RecognizeWindow };

const [modelDirectory = '', threadCount] = process.argv.slice(2);

await serveTasks(async (): Promise<SherpaTasks> => {
  const { files } = await describeSherpaModel(modelDirectory);
  const recognizer = new sherpa.OfflineRecognizer({
    modelConfig: { ...files, numThreads: Number(threadCount) },
  });

  return {
    async recognizeWindow({ samples, language }) {
      const stream = recognizer.createStream();
      stream.setOption('max_tokens_per_second', String(MAX_TOKENS_PER_SECOND));
      // As a stream option, an unknown code gives an empty result. In the config, it exits.
      if (language !== undefined) stream.setOption('language', language);
      stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
      recognizer.decode(stream);
      const { text, lang } = recognizer.getResult(stream);
      return { text: text.trim(), language: lang };
    },
  };
});
