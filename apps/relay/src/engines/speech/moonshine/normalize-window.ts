import { computeRootMeanSquare } from '../../../speech/audio/sample-format';

const PRE_EMPHASIS_COEFFICIENT = 0.6;
/** The level of the first difference relative to the signal's. A 500 Hz tone has this ratio. */
const MIN_DIFFERENCE_RATIO = 0.2;
const TARGET_LEVEL = 0.1;
const MIN_LEVEL = 1e-6;

function applyPreEmphasis(samples: Float32Array, coefficient: number): Float32Array {
  const result = new Float32Array(samples.length);
  for (let index = 1; index < samples.length; index++) {
    result[index] = (samples[index] ?? 0) - coefficient * (samples[index - 1] ?? 0);
  }
  return result;
}

function lacksHighFrequencies(samples: Float32Array): boolean {
  const differenceLevel = computeRootMeanSquare(applyPreEmphasis(samples, 1));
  return differenceLevel < MIN_DIFFERENCE_RATIO * computeRootMeanSquare(samples);
}

/**
 * Scales a window to `TARGET_LEVEL`. Pre-emphasis lowers the error rate where a microphone has
 * attenuated the high frequencies, but raises it elsewhere.
 */
export function normalizeWindow(samples: Float32Array): Float32Array {
  const coefficient = lacksHighFrequencies(samples) ? PRE_EMPHASIS_COEFFICIENT : 0;
  const result = applyPreEmphasis(samples, coefficient);
  const gain = TARGET_LEVEL / Math.max(MIN_LEVEL, computeRootMeanSquare(result));
  for (let index = 0; index < result.length; index++) result[index] = (result[index] ?? 0) * gain;
  return result;
}
