import { expect, test } from 'vitest';

import { parseDefinition } from './parse-definition';

test.each([
  ['A tariff is a tax on imports.', 'tariff', 'A tax on imports.'],
  ['Half-life refers to the time to halve.', 'Half-life', 'The time to halve.'],
  ['By churn rate I mean the share who leave.', 'churn rate', 'The share who leave.'],
  [
    'Metal under load slowly drifts in what we call creep, so check it.',
    'creep',
    'Metal under load slowly drifts in what we call creep.',
  ],
  ['One risk is creep, which is slow drift.', 'creep', 'Slow drift.'],
  ['This slow drift is called creep.', 'creep', 'This slow drift is called creep.'],
])('parses "%s"', (sentence, term, definition) => {
  expect(parseDefinition(sentence)).toEqual({ term, definition });
});

test('a consequence is not a definition', () => {
  expect(parseDefinition('Yeast makes alcohol and gas, which is why bread rises.')).toBeUndefined();
});

test('a pronoun is not a term', () => {
  expect(parseDefinition('It is a tax on imports.')).toBeUndefined();
});
