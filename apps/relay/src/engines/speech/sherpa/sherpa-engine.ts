import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { Logger } from 'pino';

import { installModelArchive } from '../../model-files/install-model-archive';
import { PoolLoader } from '../../workers/pool-loader';
import { WorkerPool } from '../../workers/worker-pool';
import type { SpeechEngine } from '../speech-engine';
import { WORKER_ENVIRONMENT } from '../worker-environment';
import { describeSherpaModel } from './describe-sherpa-model';
import {
  recognizeEnglish,
  recognizeMultilingual,
  type RecognizeWindow,
} from './recognize-with-sherpa';
import { SHERPA_ARCHIVES } from './sherpa-archives';
import type { SherpaTasks } from './sherpa-worker';

interface SherpaEngineOptions {
  /** The name of one of `SHERPA_ARCHIVES`, or a model's directory. */
  speechModel: string;
  modelsDirectory: string;
  threadCount: number;
  englishDetector: SpeechEngine;
  logger: Logger;
}

export function createSherpaEngine(engineOptions: SherpaEngineOptions): SpeechEngine {
  const { speechModel, modelsDirectory, threadCount, englishDetector, logger } = engineOptions;
  const archive = SHERPA_ARCHIVES.find(({ name }) => name === speechModel);
  const modelDirectory = archive ? join(modelsDirectory, archive.name) : speechModel;
  // Until the files are there, a request in any language waits instead of being refused.
  let isMultilingual = true;

  const loader = new PoolLoader<SherpaTasks>({
    logger,
    async installFiles(signal, reportProgress) {
      if (archive) await installModelArchive(archive, { modelsDirectory, signal, reportProgress });
      if (!existsSync(modelDirectory)) {
        const names = SHERPA_ARCHIVES.map(({ name }) => name).join(', ');
        throw new Error(`SPEECH_MODEL is ${speechModel}; expected a directory or one of ${names}`);
      }
      ({ isMultilingual } = await describeSherpaModel(modelDirectory));
    },
    // One multithreaded process, because each would hold its own copy of up to 1 GB of weights.
    createPool: () =>
      new WorkerPool(1, {
        moduleUrl: new URL('sherpa-worker.ts', import.meta.url),
        moduleArguments: [modelDirectory, String(threadCount)],
        environment: WORKER_ENVIRONMENT,
      }),
  });

  return {
    getStatus: () => ({
      model: basename(speechModel),
      languages: [isMultilingual ? '*' : 'en'],
      ...loader.status,
    }),
    close: () => loader.close(),
    async recognizeSpeech(windows, options) {
      const pool = loader.getPool();
      const recognizeWindow: RecognizeWindow = (input) =>
        pool.runTask('recognizeWindow', input, options);
      return isMultilingual
        ? recognizeMultilingual(recognizeWindow, windows, options)
        : recognizeEnglish(recognizeWindow, windows, options, englishDetector);
    },
  };
}
