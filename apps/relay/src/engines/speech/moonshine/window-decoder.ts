import { type InferenceSession, Tensor } from 'onnxruntime-node';

import { getFloats, getOutput } from '../onnx-session';
import type { ComputeLogits } from './beam-search';

const CACHE_INPUT_PREFIX = 'past_key_values';
const EMPTY_CACHE = new Tensor(new Float32Array(0), [1, 8, 0, 36]);

export interface MoonshineSessions {
  encoder: InferenceSession;
  decoder: InferenceSession;
}

function getRow(tensor: Tensor, row: number): Float32Array {
  const rowSize = tensor.size / (tensor.dims[0] ?? 1);
  return getFloats(tensor).subarray(row * rowSize, (row + 1) * rowSize);
}

function selectRows(tensor: Tensor, rows: number[]): Tensor {
  const isUnchanged = rows.length === tensor.dims[0] && rows.every((row, index) => row === index);
  if (isUnchanged) return tensor;
  const rowSize = getRow(tensor, 0).length;
  const values = new Float32Array(rows.length * rowSize);
  for (const [index, row] of rows.entries()) values.set(getRow(tensor, row), index * rowSize);
  return new Tensor(values, tensor.dims.with(0, rows.length));
}

/**
 * Encodes `samples`, and returns a function that runs one decoder step with a batch row for each
 * hypothesis. The audio's tensors keep one row, which the model broadcasts across the batch.
 */
export async function createWindowDecoder(
  { encoder, decoder }: MoonshineSessions,
  samples: Float32Array,
): Promise<ComputeLogits> {
  const mask = new Tensor(new BigInt64Array(samples.length).fill(1n), [1, samples.length]);
  const encoderOutputs = await encoder.run({
    input_values: new Tensor(samples, [1, samples.length]),
    attention_mask: mask,
  });

  const cacheNames = decoder.inputNames.filter((name) => name.startsWith(CACHE_INPUT_PREFIX));
  const selfAttentionNames = cacheNames.filter((name) => name.includes('.decoder.'));
  const cache: Record<string, Tensor> = Object.fromEntries(
    cacheNames.map((name) => [name, EMPTY_CACHE]),
  );
  let isFirstStep = true;

  return async (inputs) => {
    const parentRows = inputs.map(({ parentRow }) => parentRow);
    for (const name of selfAttentionNames) {
      cache[name] = selectRows(getOutput(cache, name), parentRows);
    }
    const tokens = inputs.map(({ token }) => token);
    const outputs = await decoder.run({
      ...cache,
      input_ids: new Tensor('int64', tokens, [tokens.length, 1]),
      encoder_hidden_states: getOutput(encoderOutputs, 'last_hidden_state'),
      encoder_attention_mask: mask,
      use_cache_branch: new Tensor('bool', [!isFirstStep]),
    });
    // Only the first step computes the keys and values of the cross-attention.
    for (const name of isFirstStep ? cacheNames : selfAttentionNames) {
      cache[name] = getOutput(outputs, name.replace(CACHE_INPUT_PREFIX, 'present'));
    }
    isFirstStep = false;
    return tokens.map((_, row) => getRow(getOutput(outputs, 'logits'), row));
  };
}
