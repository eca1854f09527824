import { addScaledVector } from '../vector-math';
import { backpropagateLinear, computeLinear } from './linear-layer';
import {
  addProduct,
  allocateVector,
  computeSigmoid,
  createTensor,
  mapVector,
  type Tensor,
} from './tensor';

const NO_GRADIENTS = allocateVector(0);

/** `differentiate` takes the function's output. */
const ACTIVATIONS = {
  sigmoid: { apply: computeSigmoid, differentiate: (output: number) => output * (1 - output) },
  tanh: { apply: Math.tanh, differentiate: (output: number) => 1 - output * output },
  relu: { apply: (input: number) => Math.max(0, input), differentiate: Math.sign },
};

/** Vector operations with reverse-mode differentiation, so that training and inference share one definition of the network. */
export class ComputationGraph {
  private readonly backwardSteps: (() => void)[] = [];

  /** `nextRandom` turns on training: dropout applies, and operations are recorded. */
  constructor(private readonly nextRandom?: () => number) {}

  /** Accumulates the gradients of all inputs from those that the caller has set on the outputs. */
  backpropagate(): void {
    for (const runStep of this.backwardSteps.toReversed()) runStep();
  }

  applyLinear(matrix: Tensor, input: Tensor): Tensor {
    const outputs = computeLinear(matrix.values, input.values);
    return this.recordOperation(outputs, (gradients) =>
      backpropagateLinear(matrix, input, gradients),
    );
  }

  applyActivation(name: keyof typeof ACTIVATIONS, input: Tensor): Tensor {
    const { apply, differentiate } = ACTIVATIONS[name];
    const outputs = mapVector(input.values, apply);
    return this.recordOperation(outputs, (gradients) =>
      addProduct(input.gradients, gradients, mapVector(outputs, differentiate)),
    );
  }

  /** Zeroes each value, or with `scope` "vector" all values together, with probability `rate`. */
  applyDropout(input: Tensor, rate: number, scope: 'value' | 'vector' = 'value'): Tensor {
    const { nextRandom } = this;
    if (!nextRandom) return input;
    const sampleScale = (): number => (nextRandom() < rate ? 0 : 1 / (1 - rate));
    const mask =
      scope === 'value'
        ? mapVector(input.values, sampleScale)
        : allocateVector(input.values.length).fill(sampleScale());
    return this.multiplyVectors(input, createTensor(mask));
  }

  selectRow(matrix: Tensor, row: number, rowLength: number): Tensor {
    const [start, end] = [row * rowLength, (row + 1) * rowLength];
    return {
      values: matrix.values.subarray(start, end),
      gradients: matrix.gradients.subarray(start, end),
    };
  }

  concatenateVectors(inputs: readonly Tensor[]): Tensor {
    const offsets = [0];
    for (const input of inputs) offsets.push((offsets.at(-1) ?? 0) + input.values.length);
    const outputs = allocateVector(offsets.at(-1) ?? 0);
    inputs.forEach((input, index) => outputs.set(input.values, offsets[index]));
    return this.recordOperation(outputs, (gradients) => {
      inputs.forEach((input, index) =>
        addScaledVector(input.gradients, gradients.subarray(offsets[index]), 1),
      );
    });
  }

  /** Returns the sum of `inputs`, each multiplied by its entry in `scales`, or by 1. */
  sumVectors(inputs: readonly Tensor[], scales: readonly number[] = []): Tensor {
    const outputs = allocateVector(inputs[0]?.values.length ?? 0);
    inputs.forEach((input, index) => addScaledVector(outputs, input.values, scales[index] ?? 1));
    return this.recordOperation(outputs, (gradients) => {
      inputs.forEach((input, index) =>
        addScaledVector(input.gradients, gradients, scales[index] ?? 1),
      );
    });
  }

  multiplyVectors(first: Tensor, second: Tensor): Tensor {
    const outputs = allocateVector(first.values.length);
    addProduct(outputs, first.values, second.values);
    return this.recordOperation(outputs, (gradients) => {
      addProduct(first.gradients, gradients, second.values);
      addProduct(second.gradients, gradients, first.values);
    });
  }

  /** Returns the maximum of each dimension over `inputs`. */
  poolMaximum(inputs: readonly Tensor[]): Tensor {
    // The result outlives its inputs, so it must not keep their shared buffer in memory.
    const outputs = new Float32Array(inputs[0]?.values.length ?? 0).fill(-Infinity);
    const sources: Tensor[] = [];
    for (const input of inputs) {
      for (let index = 0; index < outputs.length; index++) {
        if ((input.values[index] ?? 0) <= (outputs[index] ?? 0)) continue;
        outputs[index] = input.values[index] ?? 0;
        sources[index] = input;
      }
    }
    return this.recordOperation(outputs, (gradients) => {
      sources.forEach((source, index) => {
        source.gradients[index] = (source.gradients[index] ?? 0) + (gradients[index] ?? 0);
      });
    });
  }

  private recordOperation(
    values: Float32Array,
    propagate: (gradients: Float32Array) => void,
  ): Tensor {
    if (!this.nextRandom) return { values, gradients: NO_GRADIENTS };
    const output = createTensor(values);
    this.backwardSteps.push(() => propagate(output.gradients));
    return output;
  }
}
