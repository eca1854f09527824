import { expect, test } from 'vitest';

import { createInsight } from '../../../../test/support/create-insight';
import { createInsightRows } from './insight-rows';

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
