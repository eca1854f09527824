import type { FeatureVector } from '@saidso/relay/analysis/extractive/phrases/feature-vector';
import { computeSigmoid } from '@saidso/relay/engines/vector-math';

import { SeededRandom } from './seeded-random';

const EPOCH_COUNT = 12;
const BISECTION_STEP_COUNT = 20;

export interface Example {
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
export function trainLogisticRegression(examples: readonly Example[]): Map<string, number> {
  const random = new SeededRandom(1);
  const parameterByName = new Map<string, { weight: number }>();
  const states = examples.map(({ features, isPositive, cost }) => ({
    terms: features.map(([name, value]) => {
      const parameter = parameterByName.get(name) ?? { weight: 0 };
      parameterByName.set(name, parameter);
      return { parameter, value };
    }),
    sign: isPositive ? 1 : -1,
    cost,
    dual: 0,
    squaredNorm: features.reduce((sum, [, value]) => sum + value * value, 0),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const state of random.shuffleItems(states)) {
      const { terms, sign, cost, squaredNorm } = state;
      const logit = terms.reduce((sum, { parameter, value }) => sum + parameter.weight * value, 0);
      const dual = solveDualVariable(state.dual, sign * logit, squaredNorm, cost);
      for (const { parameter, value } of terms)
        parameter.weight += sign * (dual - state.dual) * value;
      state.dual = dual;
    }
  }
  return new Map(Array.from(parameterByName, ([name, { weight }]) => [name, weight]));
}
