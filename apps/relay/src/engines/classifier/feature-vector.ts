import { crc32 } from 'node:zlib';

/** Features are hashed into this many weights. */
export const FEATURE_COUNT = 2 ** 18;

export interface FeatureVector {
  indices: Int32Array;
  values: Float32Array;
}

const FNV_PRIME = 16_777_619;

function combineHashes(first: number, second: number): number {
  return (Math.imul(first, FNV_PRIME) ^ second) >>> 2;
}

export class FeatureVectorBuilder {
  private readonly indices: number[];
  private readonly values: number[];

  constructor(initialFeatures?: FeatureVector) {
    this.indices = [...(initialFeatures?.indices ?? [])];
    this.values = [...(initialFeatures?.values ?? [])];
  }

  addFeature(name: string, value: number): void {
    this.addHashedFeature(crc32(name), value);
  }

  addDenseFeatures(name: string, values: ArrayLike<number>, scale = 1): void {
    const hash = crc32(name);
    for (let index = 0; index < values.length; index++) {
      this.addHashedFeature(hash + index, (values[index] ?? 0) * scale);
    }
  }

  /** Adds the n-grams of `terms`, with boundary markers, as a group of L2 norm `norm`. */
  addNgrams(name: string, terms: readonly string[], maxLength: number, norm: number): void {
    const termHashes = ['^', ...terms, '$'].map((term) => crc32(term));
    const hashes = new Set<number>();
    const groupHash = crc32(name);
    for (let startIndex = 0; startIndex < termHashes.length; startIndex++) {
      let hash = groupHash;
      for (const termHash of termHashes.slice(startIndex, startIndex + maxLength)) {
        hash = combineHashes(hash, termHash);
        hashes.add(hash);
      }
    }
    this.addGroup(hashes, norm);
  }

  /** Adds the ordered pairs of `terms` that are at most `maxDistance` apart, as a group of L2 norm 1. */
  addSkipGrams(name: string, terms: readonly string[], maxDistance: number): void {
    const termHashes = terms.map((term) => crc32(name + term));
    const hashes = new Set<number>();
    for (const [index, firstHash] of termHashes.entries()) {
      for (const secondHash of termHashes.slice(index + 1, index + 1 + maxDistance)) {
        hashes.add(combineHashes(firstHash, secondHash));
      }
    }
    this.addGroup(hashes, 1);
  }

  build(): FeatureVector {
    return { indices: new Int32Array(this.indices), values: new Float32Array(this.values) };
  }

  private addGroup(hashes: ReadonlySet<number>, norm: number): void {
    for (const hash of hashes) this.addHashedFeature(hash, norm / Math.sqrt(hashes.size));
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
