import { expect, test } from 'vitest';

import { INITIAL_BIAS_STATE, VocabularyBias } from './vocabulary-bias';

function computeBonus(text) {
  const bias = new VocabularyBias(['Dana', 'Harper Valley']);
  return bias.appendText(INITIAL_BIAS_STATE, `${text} `).earnedBonus;
}

test('a longer term earns a larger bonus', () => {
  expect(computeBonus('harper valley')).toBeGreaterThan(computeBonus('dana'));
});

test('different terms each earn their bonus', () => {
  expect(computeBonus('dana of harper valley')).toBeGreaterThan(computeBonus('harper valley'));
});

test('a repeated term earns its bonus once', () => {
  expect(computeBonus('harper valley harper valley')).toBe(computeBonus('harper valley'));
});

test('a term inside a longer word earns no bonus', () => {
  expect(computeBonus('bandana')).toBe(0);
});
