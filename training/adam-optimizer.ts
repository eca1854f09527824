import type { Tensor } from '@saidso/relay/engines/classifier/tensor';

const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.999;
const WEIGHT_DECAY = 0.05;
const EPSILON = 1e-8;

/** Adam with decoupled weight decay (Loshchilov and Hutter, 2019). */
export class AdamOptimizer {
  private readonly states: (Tensor & { means: Float64Array; variances: Float64Array })[];
  private stepCount = 0;

  constructor(parameters: Iterable<Tensor>) {
    this.states = Array.from(parameters, (parameter) => ({
      ...parameter,
      means: new Float64Array(parameter.values.length),
      variances: new Float64Array(parameter.values.length),
    }));
  }

  /** Applies the accumulated gradients, and resets them. */
  updateParameters(learningRate: number): void {
    this.stepCount++;
    const stepSize =
      (learningRate * Math.sqrt(1 - VARIANCE_DECAY ** this.stepCount)) /
      (1 - MEAN_DECAY ** this.stepCount);
    for (const { values, gradients, means, variances } of this.states) {
      for (let index = 0; index < values.length; index++) {
        const gradient = gradients[index] ?? 0;
        const mean = MEAN_DECAY * (means[index] ?? 0) + (1 - MEAN_DECAY) * gradient;
        const variance =
          VARIANCE_DECAY * (variances[index] ?? 0) + (1 - VARIANCE_DECAY) * gradient * gradient;
        const decayedValue = (values[index] ?? 0) * (1 - learningRate * WEIGHT_DECAY);
        values[index] = decayedValue - (stepSize * mean) / (Math.sqrt(variance) + EPSILON);
        means[index] = mean;
        variances[index] = variance;
      }
      gradients.fill(0);
    }
  }
}
