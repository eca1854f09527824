import { computeSigmoid } from '@saidso/relay/engines/classifier/tensor';
import { expect, test } from 'vitest';

import { trainLogisticRegression } from './logistic-regression';

test("a feature's weight converges to its rate of positive examples", () => {
  const features = { indices: Int32Array.of(0), values: Float32Array.of(1) };
  const examples = Array.from({ length: 1000 }, (_, index) => ({
    features,
    isPositive: index < 800,
    cost: 1,
  }));
  expect(computeSigmoid(trainLogisticRegression(examples)[0])).toBeCloseTo(0.8);
});
