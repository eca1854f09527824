import { crc32 } from 'node:zlib';

/** Features are hashed into this many weights. */
export const FEATURE_COUNT = 2 ** 18;

export interface FeatureVector {
  indices: Int32Array;
  values: Float32Array;
}

export class FeatureVectorBuilder {
  private readonly indices: number[] = [];
  private readonly values: number[] = [];

  addFeature(name: string, value: number): void {
    this.addHashedFeature(crc32(name), value);
  }

  addDenseFeatures(name: string, values: ArrayLike<number>, scale = 1): void {
    const hash = crc32(name);
    for (let index = 0; index < values.length; index++) {
      this.addHashedFeature(hash + index, (values[index] ?? 0) * scale);
    }
  }

  /** Adds the distinct n-grams of `terms`, with boundary markers, as a group of L2 norm `norm`. */
  addNgrams(name: string, terms: readonly string[], maxLength: number, norm: number): void {
    const paddedTerms = ['^', ...terms, '$'];
    const hashes = new Set<number>();
    const groupHash = crc32(name);
    for (let startIndex = 0; startIndex < paddedTerms.length; startIndex++) {
      let hash = groupHash;
      for (const term of paddedTerms.slice(startIndex, startIndex + maxLength)) {
        hash = crc32(` ${term}`, hash);
        hashes.add(hash);
      }
    }
    for (const hash of hashes) this.addHashedFeature(hash, norm / Math.sqrt(hashes.size));
  }

  build(): FeatureVector {
    return { indices: Int32Array.from(this.indices), values: Float32Array.from(this.values) };
  }

  private addHashedFeature(hash: number, value: number): void {
    if (value === 0) return;
    this.indices.push(hash % FEATURE_COUNT);
    this.values.push(value);
  }
}

export function computeLogit({ indices, values }: FeatureVector, weights: Float32Array): number {
  let logit = 0;
  for (let position = 0; position < indices.length; position++) {
    logit += (weights[indices[position] ?? 0] ?? 0) * (values[position] ?? 0);
  }
  return logit;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
