import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type InferenceSession, Tensor } from 'onnxruntime-node';

import { SAMPLE_RATE } from '../../../speech/audio/sample-format';
import { MODEL_PATHS } from '../../model-files/built-in-models';
import type { YieldControl } from '../../workers/worker-protocol';
import { getFloats, getOutput, loadSession } from '../onnx-session';
import { decodeTokens, parseTokenPieces } from './tokenizer';

const START_TOKEN = 1;
const END_TOKEN = 2;
const MAX_TOKENS_PER_SECOND = 6.5;
const EMPTY_CACHE = new Tensor(new Float32Array(0), [1, 8, 0, 36]);

export interface Moonshine {
  encoder: InferenceSession;
  decoder: InferenceSession;
  pieces: Buffer[];
}

export async function loadMoonshine(modelsDirectory: string): Promise<Moonshine> {
  return {
    encoder: await loadSession(join(modelsDirectory, MODEL_PATHS.moonshineEncoder)),
    decoder: await loadSession(join(modelsDirectory, MODEL_PATHS.moonshineDecoder)),
    pieces: parseTokenPieces(await readFile(join(modelsDirectory, MODEL_PATHS.moonshineTokenizer))),
  };
}

export async function recognizeWindow(
  { encoder, decoder, pieces }: Moonshine,
  samples: Float32Array,
  yieldControl: YieldControl,
): Promise<string> {
  const mask = new Tensor(new BigInt64Array(samples.length).fill(1n), [1, samples.length]);
  const encoded = await encoder.run({
    input_values: new Tensor(samples, [1, samples.length]),
    attention_mask: mask,
  });
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));
  const cache: Record<string, Tensor> = Object.fromEntries(
    cacheNames.map((name) => [name, EMPTY_CACHE]),
  );
  const tokens: number[] = [];
  while (tokens.length < (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND) {
    await yieldControl();
    const outputs = await decoder.run({
      ...cache,
      input_ids: new Tensor('int64', [tokens.at(-1) ?? START_TOKEN], [1, 1]),
      encoder_hidden_states: getOutput(encoded, 'last_hidden_state'),
      encoder_attention_mask: mask,
      use_cache_branch: new Tensor('bool', [tokens.length > 0]),
    });
    for (const name of cacheNames) {
      if (tokens.length > 0 && name.includes('encoder')) continue;
      cache[name] = getOutput(outputs, name.replace('past_key_values', 'present'));
    }
    const logits = getFloats(getOutput(outputs, 'logits'));
    const token = logits.indexOf(logits.reduce((max, logit) => Math.max(max, logit)));
    if (token === END_TOKEN) break;
    tokens.push(token);
  }
  return decodeTokens(pieces, tokens);
}
