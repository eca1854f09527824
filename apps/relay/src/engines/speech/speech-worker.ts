import { join } from 'node:path';

import { MODEL_PATHS } from '../model-files/built-in-models';
import { serveTasks } from '../workers/serve-tasks';
import type { YieldControl } from '../workers/worker-protocol';
import { loadMoonshine, recognizeWindow } from './moonshine/moonshine';
import { loadSession } from './onnx-session';
import { computeSpeechProbabilities } from './silero';

export type SpeechTasks = {
  detectVoiceActivity: (samples: Float32Array, yieldControl: YieldControl) => Promise<Float32Array>;
  recognizeWindow: (samples: Float32Array, yieldControl: YieldControl) => Promise<string>;
};

const [modelsDirectory = ''] = process.argv.slice(2);

await serveTasks(async (): Promise<SpeechTasks> => {
  const silero = await loadSession(join(modelsDirectory, MODEL_PATHS.silero));
  const moonshine = await loadMoonshine(modelsDirectory);
  return {
    detectVoiceActivity: (samples, yieldControl) =>
      computeSpeechProbabilities(silero, samples, yieldControl),
    recognizeWindow: (samples, yieldControl) => recognizeWindow(moonshine, samples, yieldControl),
  };
});
