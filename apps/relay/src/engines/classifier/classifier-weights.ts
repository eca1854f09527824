import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';

import { FEATURE_COUNT } from './feature-vector';

const WEIGHTS_URL = new URL('classifier.weights.gz', import.meta.url);

/** Each weight is stored as a signed byte, in multiples of this step. */
const QUANTIZATION_STEP = 0.15;

export async function loadWeights(): Promise<Float32Array[]> {
  const weights = Float32Array.from(
    new Int8Array(gunzipSync(await readFile(WEIGHTS_URL))),
    (value) => value * QUANTIZATION_STEP,
  );
  return Array.from({ length: weights.length / FEATURE_COUNT }, (_, index) =>
    weights.subarray(index * FEATURE_COUNT, (index + 1) * FEATURE_COUNT),
  );
}

export async function saveWeights(weightsByLabel: Float32Array[]): Promise<void> {
  const bytes = Int8Array.from(
    weightsByLabel.flatMap((weights) => [...weights]),
    (weight) => Math.max(-127, Math.min(127, Math.round(weight / QUANTIZATION_STEP))),
  );
  await writeFile(WEIGHTS_URL, gzipSync(bytes, { level: 9 }));
}
