import { computeRootMeanSquare } from '../../../speech/audio/sample-format';

const PRE_EMPHASIS_COEFFICIENT = 0.6;
const TARGET_LEVEL = 0.1;
const MIN_LEVEL = 1e-6;

/**
 * Raises high frequencies, which distant microphones and telephone lines attenuate, and returns the
 * result at a root mean square of `TARGET_LEVEL`.
 */
export function applyPreEmphasis(samples: Float32Array): Float32Array {
  const result = new Float32Array(samples.length);
  for (let index = 1; index < samples.length; index++) {
    result[index] = (samples[index] ?? 0) - PRE_EMPHASIS_COEFFICIENT * (samples[index - 1] ?? 0);
  }
  const gain = TARGET_LEVEL / Math.max(MIN_LEVEL, computeRootMeanSquare(result));
  for (let index = 0; index < result.length; index++) result[index] = (result[index] ?? 0) * gain;
  return result;
}
