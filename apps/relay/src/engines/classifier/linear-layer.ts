import { allocateVector, type Tensor } from './tensor';

/** Reading each input once for four rows halves the time, so row counts are multiples of four. */
const ROWS_PER_PASS = 4;

/** Each row of `weights` has a weight for each of `inputs`, and then a bias. */
export function computeLinear(weights: Float32Array, inputs: Float32Array): Float32Array {
  const rowLength = inputs.length + 1;
  const outputs = allocateVector(weights.length / rowLength);
  for (let row = 0; row < outputs.length; row += ROWS_PER_PASS) {
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    for (let column = 0, index0 = row * rowLength; column < rowLength; column++, index0++) {
      const input = column < inputs.length ? (inputs[column] ?? 0) : 1;
      const index1 = index0 + rowLength;
      const index2 = index1 + rowLength;
      sum0 += (weights[index0] ?? 0) * input;
      sum1 += (weights[index1] ?? 0) * input;
      sum2 += (weights[index2] ?? 0) * input;
      sum3 += (weights[index2 + rowLength] ?? 0) * input;
    }
    outputs[row] = sum0;
    outputs[row + 1] = sum1;
    outputs[row + 2] = sum2;
    outputs[row + 3] = sum3;
  }
  return outputs;
}

/** Accumulates the gradients of both arguments of `computeLinear`. */
export function backpropagateLinear(
  matrix: Tensor,
  input: Tensor,
  outputGradients: Float32Array,
): void {
  const { values: weights, gradients: weightGradients } = matrix;
  const { values: inputs, gradients: inputGradients } = input;
  const rowLength = inputs.length + 1;
  for (let row = 0; row < outputGradients.length; row += ROWS_PER_PASS) {
    const gradient0 = outputGradients[row] ?? 0;
    const gradient1 = outputGradients[row + 1] ?? 0;
    const gradient2 = outputGradients[row + 2] ?? 0;
    const gradient3 = outputGradients[row + 3] ?? 0;
    for (let column = 0, index0 = row * rowLength; column < rowLength; column++, index0++) {
      const isBias = column === inputs.length;
      const value = isBias ? 1 : (inputs[column] ?? 0);
      const index1 = index0 + rowLength;
      const index2 = index1 + rowLength;
      const index3 = index2 + rowLength;
      weightGradients[index0] = (weightGradients[index0] ?? 0) + gradient0 * value;
      weightGradients[index1] = (weightGradients[index1] ?? 0) + gradient1 * value;
      weightGradients[index2] = (weightGradients[index2] ?? 0) + gradient2 * value;
      weightGradients[index3] = (weightGradients[index3] ?? 0) + gradient3 * value;
      if (isBias) continue;
      inputGradients[column] =
        (inputGradients[column] ?? 0) +
        gradient0 * (weights[index0] ?? 0) +
        gradient1 * (weights[index1] ?? 0) +
        gradient2 * (weights[index2] ?? 0) +
        gradient3 * (weights[index3] ?? 0);
    }
  }
}
