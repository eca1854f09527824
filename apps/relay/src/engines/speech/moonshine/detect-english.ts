import { SAMPLE_RATE } from '../../../speech/audio/sample-format';
import type { WindowTranscript } from './moonshine-tasks';

// Surprisal is the negative log-probability, in nats.
const MAX_SURPRISAL_PER_TOKEN = 0.5;
/** Keeps a short upload with one unclear word from being refused. */
const BASE_ALLOWANCE = 2;
/** Accepted speech excuses a noisy minute later on, but not a minute of another language. */
const ALLOWANCE_PER_PRECEDING_SECOND = 0.5;
const MAX_ALLOWANCE = 30;
const MIN_DETECTION_SECONDS = 3;

/** Counts distinct trigrams, because the model is confident in a loop but recognizes nothing. */
function countNovelTokens(tokens: number[]): number {
  const trigrams = tokens.map((_, index) => tokens.slice(index, index + 3).join());
  const endTokenCount = 1;
  return new Set(trigrams).size + endTokenCount;
}

/** Moonshine turns other languages into fluent English, but with far less probable tokens. */
export function isEnglishSpeech(
  transcripts: WindowTranscript[],
  precedingSpeechSeconds = 0,
): boolean {
  let excessSurprisal = 0;
  for (const { tokens, logProbability } of transcripts) {
    excessSurprisal += -logProbability - countNovelTokens(tokens) * MAX_SURPRISAL_PER_TOKEN;
  }
  const allowance = BASE_ALLOWANCE + ALLOWANCE_PER_PRECEDING_SECOND * precedingSpeechSeconds;
  return excessSurprisal <= Math.min(allowance, MAX_ALLOWANCE);
}

/** Improbable text from so little audio is more often a noise than another language. */
export function isTooShortForDetection(windows: Float32Array[]): boolean {
  const sampleCount = windows.reduce((sum, samples) => sum + samples.length, 0);
  return sampleCount < MIN_DETECTION_SECONDS * SAMPLE_RATE;
}
