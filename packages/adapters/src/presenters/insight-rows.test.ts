import { expect, test } from 'vitest';

import { createInsight } from '../../../../test/support/create-insight';
import { createInsightRows, formatInsightText } from './insight-rows';

const INSIGHTS = [
  createInsight({ id: 'a', kind: 'decision', dismissed: true }),
  createInsight({ id: 'b', kind: 'decision', suggested: true }),
  createInsight({ id: 'c', kind: 'quote' }),
  createInsight({ id: 'd', kind: 'decision' }),
];

test('groups by kind, with suggested and dismissed insights last', () => {
  const keys = createInsightRows(INSIGHTS, true).map(({ key }) => key);

  expect(keys).toEqual(['decision', 'd', 'quote', 'c', 'suggested', 'b', 'dismissed', 'a']);
});

test('a collapsed group of dismissed insights is only its header', () => {
  expect(createInsightRows(INSIGHTS, false).at(-1)).toMatchObject({
    group: 'dismissed',
    insightCount: 1,
  });
});

test('text that repeats its evidence is shown once', () => {
  const insight = createInsight({
    text: 'I will send the deck.',
    evidence: 'So I will send the deck.',
  });

  expect(formatInsightText(insight)).toEqual({
    headline: '“So I will send the deck.”',
    quotation: null,
  });
});

test("the user's wording is shown even if it only shortens the evidence", () => {
  const evidence = 'So I will send the deck.';
  const insight = createInsight({
    text: 'I will send the deck.',
    originalText: evidence,
    evidence,
  });

  expect(formatInsightText(insight).headline).toBe('I will send the deck.');
});
