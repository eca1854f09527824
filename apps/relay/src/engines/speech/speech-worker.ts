import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MODEL_PATHS } from '../model-files/built-in-models';
import { serveTasks } from '../workers/serve-tasks';
import type { YieldControl } from '../workers/worker-protocol';
import { loadMoonshineTasks, type MoonshineTasks } from './moonshine/moonshine-tasks';
import { createSession } from '../onnx-session';
import { convertCheckpoint } from './resemblyzer/convert-checkpoint';
import { computeVoiceEmbeddings } from './resemblyzer/resemblyzer';
import { computeSpeechProbabilities } from './silero';

type VoiceTasks = {
  detectVoiceActivity: (samples: Float32Array, yieldControl: YieldControl) => Promise<Float32Array>;
  embedVoices: (phrases: Float32Array[], yieldControl: YieldControl) => Promise<Float32Array[]>;
};

export type SpeechTasks = VoiceTasks & MoonshineTasks;

async function loadVoiceTasks(directory: string): Promise<VoiceTasks> {
  const silero = await createSession(await readFile(join(directory, MODEL_PATHS.silero)));
  const checkpoint = await readFile(join(directory, MODEL_PATHS.resemblyzer));
  const resemblyzer = await createSession(convertCheckpoint(checkpoint));
  // Without yielding first, a file's tasks would run between every two steps of a live task.
  return {
    detectVoiceActivity: (samples, yieldControl) =>
      yieldControl().then(() => computeSpeechProbabilities(silero, samples)),
    embedVoices: (phrases, yieldControl) =>
      yieldControl().then(() => computeVoiceEmbeddings(resemblyzer, phrases)),
  };
}

const [modelsDirectory = ''] = process.argv.slice(2);

await serveTasks(async () => ({
  ...(await loadVoiceTasks(modelsDirectory)),
  ...(await loadMoonshineTasks(modelsDirectory)),
}));
