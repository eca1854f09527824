/** A vector, or a matrix in row-major order, with the gradient of the loss for each value. */
export interface Tensor {
  values: Float32Array;
  gradients: Float32Array;
}

const POOL_LENGTH = 64 * 1024;

let pool = new Float32Array(0);
let poolOffset = 0;

/** Returns zeros. Short vectors share a buffer, because allocating one each takes longer than their arithmetic. */
export function allocateVector(length: number): Float32Array {
  if (poolOffset + length > pool.length) {
    pool = new Float32Array(Math.max(POOL_LENGTH, length));
    poolOffset = 0;
  }
  poolOffset += length;
  return pool.subarray(poolOffset - length, poolOffset);
}

export function mapVector(vector: Float32Array, mapValue: (value: number) => number): Float32Array {
  const result = allocateVector(vector.length);
  for (let index = 0; index < vector.length; index++) result[index] = mapValue(vector[index] ?? 0);
  return result;
}

export function createTensor(values: Float32Array): Tensor {
  return { values, gradients: allocateVector(values.length) };
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Adds the elementwise product of `first` and `second` to `target` in place. */
export function addProduct(target: Float32Array, first: Float32Array, second: Float32Array): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + (first[index] ?? 0) * (second[index] ?? 0);
  }
}
