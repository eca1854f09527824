import { computeSigmoid } from '@saidso/relay/engines/vector-math';
import { expect, test } from 'vitest';

import { trainLogisticRegression } from './logistic-regression';

test("a feature's weight converges to its rate of positive examples", () => {
  const features = [['bias', 1]] as const;
  const examples = Array.from({ length: 1000 }, (_, index) => ({
    features,
    isPositive: index < 800,
    cost: 1,
  }));
  expect(computeSigmoid(trainLogisticRegression(examples).get('bias'))).toBeCloseTo(0.8);
});
