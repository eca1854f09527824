import {
  computeLogit,
  FEATURE_COUNT,
  type FeatureVector,
} from '@saidso/relay/engines/classifier/feature-vector';
import { computeSigmoid } from '@saidso/relay/engines/classifier/tensor';

import { SeededRandom } from './seeded-random';

const EPOCH_COUNT = 12;
const BISECTION_STEP_COUNT = 20;

interface Example {
  features: FeatureVector;
  isPositive: boolean;
  /** The weight of the example's log loss. */
  cost: number;
}

/** Solves the one-variable dual problem. The result lies between 0 and `cost`. */
function solveDualVariable(
  dual: number,
  margin: number,
  squaredNorm: number,
  cost: number,
): number {
  let lowerLogit = -margin - squaredNorm * (cost - dual);
  let upperLogit = -margin + squaredNorm * dual;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const logit = (lowerLogit + upperLogit) / 2;
    if (logit + margin + squaredNorm * (cost * computeSigmoid(logit) - dual) > 0)
      upperLogit = logit;
    else lowerLogit = logit;
  }
  return cost * computeSigmoid(lowerLogit);
}

/**
 * Minimizes the weighted log loss plus half the squared weights, by dual coordinate
 * descent (Yu, Huang and Lin, 2011).
 */
export function trainLogisticRegression(examples: readonly Example[]): Float32Array {
  const random = new SeededRandom(1);
  const weights = new Float32Array(FEATURE_COUNT);
  const states = examples.map((example) => ({
    example,
    dual: 0,
    squaredNorm: example.features.values.reduce((sum, value) => sum + value * value, 0),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const state of random.shuffleItems(states)) {
      const { features, isPositive, cost } = state.example;
      const sign = isPositive ? 1 : -1;
      const dual = solveDualVariable(
        state.dual,
        sign * computeLogit(features, weights),
        state.squaredNorm,
        cost,
      );
      const stepSize = sign * (dual - state.dual);
      state.dual = dual;
      for (let position = 0; position < features.indices.length; position++) {
        const index = features.indices[position] ?? 0;
        weights[index] = (weights[index] ?? 0) + stepSize * (features.values[position] ?? 0);
      }
    }
  }
  return weights;
}
