import { computeRootMeanSquare } from '../../../speech/audio/sample-format';
import type { WindowTranscript } from './moonshine-tasks';

/** What the model writes for a sound that holds no words. */
const NON_SPEECH_PATTERN = /^(you)?\W*$/i;

/** 20 dB below the median window. */
const LOW_LEVEL_RATIO = 0.1;
const MIN_LOW_LEVEL_LOG_PROBABILITY = -0.7;

/**
 * Returns each window's text, or an empty string where the model invented it. Faint speech that
 * the model is confident of stays; a faint echo that it has to guess at does not.
 */
export function removeInventedTexts(
  windows: Float32Array[],
  transcripts: WindowTranscript[],
): string[] {
  const levels = Float32Array.from(windows, computeRootMeanSquare);
  const medianLevel = levels.toSorted()[Math.floor(levels.length / 2)] ?? 0;
  return transcripts.map(({ text, tokens, logProbability }, index) => {
    const hasLowLevel = (levels[index] ?? 0) < LOW_LEVEL_RATIO * medianLevel;
    const isImprobable = logProbability / (tokens.length + 1) < MIN_LOW_LEVEL_LOG_PROBABILITY;
    return NON_SPEECH_PATTERN.test(text) || (hasLowLevel && isImprobable) ? '' : text;
  });
}
