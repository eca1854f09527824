import { computeDotProduct } from '../../engines/vector-math';

/** The duration at which half of an embedding's energy is noise from what was said. */
const NOISE_SECONDS = 0.8;
/** A longer mean comes from repeated words, whose noise does not average out. */
const MAX_VOICE_NORM = 0.85;

/** The speech of one phrase or one speaker, summarized. */
export interface VoiceProfile {
  /** The duration-weighted mean of the embeddings. */
  centroid: Float32Array;
  norm: number;
  seconds: number;
}

export function createProfile(centroid: Float32Array, seconds: number): VoiceProfile {
  return { centroid, seconds, norm: Math.sqrt(computeDotProduct(centroid, centroid)) || 1 };
}

export function mergeProfiles(first: VoiceProfile, second: VoiceProfile): VoiceProfile {
  const seconds = first.seconds + second.seconds;
  const centroid = first.centroid.map(
    (value, index) =>
      (value * first.seconds + (second.centroid[index] ?? 0) * second.seconds) / seconds,
  );
  return createProfile(centroid, seconds);
}

/** Estimates the length that the centroid would have without noise. */
function estimateVoiceNorm({ norm, seconds }: VoiceProfile): number {
  return Math.min(MAX_VOICE_NORM, norm * Math.sqrt(seconds / (seconds + NOISE_SECONDS)));
}

/** Returns the cosine corrected for noise, so that one threshold serves a phrase and an hour alike. */
export function compareProfiles(first: VoiceProfile, second: VoiceProfile): number {
  const dotProduct = computeDotProduct(first.centroid, second.centroid);
  return dotProduct / (estimateVoiceNorm(first) * estimateVoiceNorm(second));
}
