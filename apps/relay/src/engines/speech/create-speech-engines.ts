import type { Logger } from 'pino';

import type { RelayConfig } from '../../config';
import { MOONSHINE_WHEEL, VOICE_WHEELS } from '../model-files/built-in-models';
import { downloadWheel } from '../model-files/download-wheel';
import { installWheelFiles } from '../model-files/install-wheel-files';
import { PoolLoader } from '../workers/pool-loader';
import { WorkerPool } from '../workers/worker-pool';
import type { SpeechEngines } from './speech-engine';
import type { SpeechTasks } from './speech-worker';

export function createSpeechEngines(config: RelayConfig, logger: Logger): SpeechEngines {
  const modelsDirectory = config.MODELS_DIRECTORY;
  const loader = new PoolLoader<SpeechTasks>({
    logger,
    installFiles: (signal, reportProgress) =>
      installWheelFiles([MOONSHINE_WHEEL, ...VOICE_WHEELS], {
        modelsDirectory,
        signal,
        reportProgress,
        downloadWheel,
      }),
    createPool: () =>
      new WorkerPool(config.SPEECH_WORKER_COUNT, {
        moduleUrl: new URL('speech-worker.ts', import.meta.url),
        moduleArguments: [modelsDirectory],
        // onnxruntime reads this when it loads.
        environment: { ORT_DISABLE_TELEMETRY: '1' },
      }),
  });

  return {
    speech: {
      getStatus: () => ({ model: 'moonshine-tiny-en', languages: ['en'], ...loader.status }),
      close: () => loader.close(),
      async recognizeSpeech(windows, options) {
        const pool = loader.getPool();
        let completedCount = 0;
        const texts = windows.map(async (window) => {
          const text = await pool.runTask('recognizeWindow', window, options);
          options.reportProgress(++completedCount / windows.length);
          return text;
        });
        return { language: 'en', texts: await Promise.all(texts) };
      },
    },
    voice: {
      getStatus: () => ({ model: 'silero-vad+resemblyzer', languages: ['*'], ...loader.status }),
      close: () => loader.close(),
      detectVoiceActivity: async (samples, options) =>
        loader.getPool().runTask('detectVoiceActivity', samples, options),
    },
  };
}
