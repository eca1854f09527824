import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type InferenceSession, Tensor } from 'onnxruntime-node';

import { MODEL_PATHS } from '../../model-files/built-in-models';
import { createSession, getOutput } from '../../onnx-session';
import type { PredictTokens } from './beam-search';
import { buildDecoderModel, TOP_TOKEN_COUNT } from './decoder-graph';
import { buildEncoderModel } from './encoder-graph';
import { HEAD_COUNT, HEAD_SIZE } from './moonshine-graph';
import { readOrtWeights } from './read-ort-weights';

const EMPTY_KEYS = new Tensor(new Float32Array(0), [1, HEAD_COUNT, HEAD_SIZE, 0]);
const EMPTY_VALUES = new Tensor(new Float32Array(0), [1, HEAD_COUNT, 0, HEAD_SIZE]);

type MoonshineSessions = Record<'encoder' | 'decoder', InferenceSession>;

export async function loadMoonshineSessions(modelsDirectory: string): Promise<MoonshineSessions> {
  const weights = new Map([
    ...readOrtWeights(await readFile(join(modelsDirectory, MODEL_PATHS.moonshineDecoder))),
    ...readOrtWeights(await readFile(join(modelsDirectory, MODEL_PATHS.moonshineEncoder))),
  ]);
  return {
    decoder: await createSession(buildDecoderModel(weights)),
    encoder: await createSession(buildEncoderModel(weights)),
  };
}

/** Encodes `samples`, and returns a function whose calls are the decoder's consecutive steps. */
export async function createWindowDecoder(
  { encoder, decoder }: MoonshineSessions,
  samples: Float32Array,
): Promise<PredictTokens> {
  const feeds = {
    ...(await encoder.run({ samples: new Tensor(samples, [1, 1, samples.length]) })),
  };
  const pastNames = decoder.inputNames.filter((name) => name.startsWith('past'));
  for (const name of pastNames) feeds[name] = name.endsWith('keys') ? EMPTY_KEYS : EMPTY_VALUES;
  let position = 0;

  return async (inputs) => {
    const outputs = await decoder.run({
      ...feeds,
      tokens: new Tensor(
        'int64',
        inputs.map(({ token }) => token),
      ),
      parentRows: new Tensor(
        'int64',
        inputs.map(({ parentRow }) => parentRow),
      ),
      position: new Tensor('int64', [position++]),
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
