import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createInsight } from '../../../../test/support/create-insight';
import { reconcileInsights } from './reconcile-insights';

test('a dismissed insight does not return in other words', () => {
  const existing = createInsight({ dismissed: true });
  const reworded = createInsight({ id: 'new', text: 'Deck to be sent', evidence: 'send the deck' });

  expect(reconcileInsights([existing], [reworded]).insightsToInsert).toEqual([]);
});

test('dismissing one follow-up of a sentence keeps the other', () => {
  const existing = createInsight({ text: 'Book the room', dismissed: true });
  const sibling = createInsight({ id: 'new-1', text: 'Send the deck' });
  const repeat = createInsight({ id: 'new-2', text: 'Book the room' });

  expect(reconcileInsights([existing], [sibling, repeat]).insightsToInsert).toEqual([sibling]);
});

test('a dismissal does not hide another sentence of its segment', () => {
  const existing = createInsight({ dismissed: true });
  const unrelated = createInsight({
    id: 'new',
    text: 'Call Ana',
    evidence: 'Tom calls Ana today.',
  });

  expect(reconcileInsights([existing], [unrelated]).insightsToInsert).toEqual([unrelated]);
});

test('an untouched insight that is no longer found is deleted', () => {
  const existing = createInsight();

  expect(reconcileInsights([existing], []).idsToDelete).toEqual([existing.id]);
});

test('repeating an analysis changes no id, whichever insights are dismissed', () => {
  const fields = fc.record({ text: fc.constantFrom('a', 'b', 'c'), dismissed: fc.boolean() });
  fc.assert(
    fc.property(fc.array(fields), (items) => {
      const existing = items.map((item, index) => createInsight({ ...item, id: `old-${index}` }));
      const repeated = items.map(({ text }, index) => createInsight({ text, id: `new-${index}` }));

      const { idsToDelete, insightsToInsert } = reconcileInsights(existing, repeated);

      const result = [
        ...existing.filter(({ id }) => !idsToDelete.includes(id)),
        ...insightsToInsert,
      ];
      expect(result.map(({ id }) => id).sort()).toEqual(existing.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});
