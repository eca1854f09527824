import { countFrames, sliceFrames } from '../../speech/audio/sample-format';
import type { PoolLoader } from '../workers/pool-loader';
import type { WorkerPool } from '../workers/worker-pool';
import type { TaskOptions } from '../workers/worker-protocol';
import type { VoiceEngine } from './speech-engine';
import type { SpeechTasks } from './speech-worker';

const BLOCK_STRIDE_FRAMES = 256;
const BLOCK_FRAMES = 320;
const EMBEDDING_BATCH_SIZE = 8;

/**
 * Runs overlapping blocks in parallel, each from the initial state. Silero's state adapts to music
 * and noise, after which one long run would miss the first words.
 */
async function detectVoiceActivity(
  pool: WorkerPool<SpeechTasks>,
  samples: Float32Array,
  options: TaskOptions,
): Promise<Float32Array> {
  const probabilities = new Float32Array(countFrames(samples));
  const blockCount = Math.ceil(probabilities.length / BLOCK_STRIDE_FRAMES);
  const tasks = Array.from({ length: blockCount }, async (_, blockIndex) => {
    const start = blockIndex * BLOCK_STRIDE_FRAMES;
    const block = sliceFrames(samples, { start, end: start + BLOCK_FRAMES });
    const blockProbabilities = await pool.runTask('detectVoiceActivity', block, options);
    for (const [offset, probability] of blockProbabilities.entries()) {
      probabilities[start + offset] = Math.max(probability, probabilities[start + offset] ?? 0);
    }
  });
  await Promise.all(tasks);
  return probabilities;
}

async function embedVoices(
  pool: WorkerPool<SpeechTasks>,
  phrases: Float32Array[],
  options: TaskOptions,
): Promise<Float32Array[]> {
  // A batch costs as much as its longest phrase in every row, so similar lengths go together.
  const sortedPhrases = phrases.toSorted((first, second) => second.length - first.length);
  const tasks: Promise<Float32Array[]>[] = [];
  for (let start = 0; start < phrases.length; start += EMBEDDING_BATCH_SIZE) {
    const batch = sortedPhrases.slice(start, start + EMBEDDING_BATCH_SIZE);
    tasks.push(pool.runTask('embedVoices', batch, options));
  }
  const embeddings = (await Promise.all(tasks)).flat();
  return phrases.flatMap((phrase) => embeddings[sortedPhrases.indexOf(phrase)] ?? []);
}

export function createVoiceEngine(loader: PoolLoader<SpeechTasks>): VoiceEngine {
  return {
    getStatus: () => ({ model: 'silero-vad+resemblyzer', languages: ['*'], ...loader.status }),
    close: () => loader.close(),
    detectVoiceActivity: async (samples, options) =>
      detectVoiceActivity(loader.getPool(), samples, options),
    embedVoices: async (phrases, options) => embedVoices(loader.getPool(), phrases, options),
  };
}
