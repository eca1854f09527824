import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type InferenceSession, Tensor } from 'onnxruntime-node';

import { MODEL_PATHS } from '../../model-files/built-in-models';
import { createSession, getOutput } from '../onnx-session';
import type { PredictTokens } from './beam-search';
import {
  buildAudioCacheModel,
  buildStepModel,
  HEAD_COUNT,
  HEAD_SIZE,
  TOP_TOKEN_COUNT,
} from './decoder-graphs';
import { readOrtWeights } from './read-ort-weights';

const ROTARY_SIZE = 32;
const ROTARY_BASE = 10_000;

const EMPTY_KEYS = new Tensor(new Float32Array(0), [1, HEAD_COUNT, HEAD_SIZE, 0]);
const EMPTY_VALUES = new Tensor(new Float32Array(0), [1, HEAD_COUNT, 0, HEAD_SIZE]);

type MoonshineSessions = Record<'encoder' | 'audioCache' | 'step', InferenceSession>;

export async function loadMoonshineSessions(modelsDirectory: string): Promise<MoonshineSessions> {
  const weights = readOrtWeights(
    await readFile(join(modelsDirectory, MODEL_PATHS.moonshineDecoder)),
  );
  return {
    step: await createSession(buildStepModel(weights)),
    audioCache: await createSession(buildAudioCacheModel(weights)),
    encoder: await createSession(
      await readFile(join(modelsDirectory, MODEL_PATHS.moonshineEncoder)),
    ),
  };
}

/** The rotary position embedding as a matrix, which turns each pair of a head's first values. */
function createRotation(position: number): Tensor {
  const matrix = new Float32Array(HEAD_SIZE * HEAD_SIZE);
  for (let row = 0; row < HEAD_SIZE; row += 2) {
    const angle = row < ROTARY_SIZE ? position / ROTARY_BASE ** (row / ROTARY_SIZE) : 0;
    matrix.set([Math.cos(angle), Math.sin(angle)], row * HEAD_SIZE + row);
    matrix.set([-Math.sin(angle), Math.cos(angle)], (row + 1) * HEAD_SIZE + row);
  }
  return new Tensor(matrix, [HEAD_SIZE, HEAD_SIZE]);
}

/** Encodes `samples`, and returns a function whose calls are the decoder's consecutive steps. */
export async function createWindowDecoder(
  { encoder, audioCache, step }: MoonshineSessions,
  samples: Float32Array,
): Promise<PredictTokens> {
  const encoderOutputs = await encoder.run({
    input_values: new Tensor(samples, [1, samples.length]),
    attention_mask: new Tensor(new BigInt64Array(samples.length).fill(1n), [1, samples.length]),
  });
  const feeds = {
    ...(await audioCache.run({ encoderStates: getOutput(encoderOutputs, 'last_hidden_state') })),
  };
  const pastNames = step.inputNames.filter((name) => name.startsWith('past'));
  for (const name of pastNames) feeds[name] = name.endsWith('keys') ? EMPTY_KEYS : EMPTY_VALUES;
  let position = 0;

  return async (inputs) => {
    const outputs = await step.run({
      ...feeds,
      tokens: new Tensor(
        'int64',
        inputs.map(({ token }) => token),
      ),
      parentRows: new Tensor(
        'int64',
        inputs.map(({ parentRow }) => parentRow),
      ),
      rotation: createRotation(position++),
    });
    for (const name of pastNames) feeds[name] = getOutput(outputs, name.replace('past', 'present'));

    const nextTokens = getOutput(outputs, 'nextTokens').data;
    const logProbabilities = getOutput(outputs, 'logProbabilities').data;
    return inputs.map((_input, row) =>
      Array.from({ length: TOP_TOKEN_COUNT }, (_, rank) => ({
        token: Number(nextTokens[row * TOP_TOKEN_COUNT + rank]),
        logProbability: Number(logProbabilities[row * TOP_TOKEN_COUNT + rank]),
      })),
    );
  };
}
