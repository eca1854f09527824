/** The duration at which half of a centroid's energy is noise from what was said. */
const NOISE_SECONDS = 0.8;

/** The speech of one phrase or one speaker, summarized. */
export interface VoiceProfile {
  /** The duration-weighted mean of the embeddings, scaled to unit length. */
  centroid: Float32Array;
  seconds: number;
}

export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

export function createProfile(vector: Float32Array, seconds: number): VoiceProfile {
  const norm = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return { centroid: vector.map((value) => value / norm), seconds };
}

/** Returns the expected cosine between a profile's centroid and its speaker's true centroid. */
function getReliability({ seconds }: VoiceProfile): number {
  return Math.sqrt(seconds / (seconds + NOISE_SECONDS));
}

export function mergeProfiles(first: VoiceProfile, second: VoiceProfile): VoiceProfile {
  const sum = first.centroid.map(
    (value, index) => value * first.seconds + (second.centroid[index] ?? 0) * second.seconds,
  );
  return createProfile(sum, first.seconds + second.seconds);
}

/**
 * Returns the cosine corrected for the noise of short speech, so that one threshold serves a single
 * phrase and an hour alike.
 */
export function compareProfiles(first: VoiceProfile, second: VoiceProfile): number {
  const cosine = computeDotProduct(first.centroid, second.centroid);
  return cosine / (getReliability(first) * getReliability(second));
}
