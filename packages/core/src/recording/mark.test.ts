import { expect, test } from 'vitest';

import { listSegmentMarks, type Mark } from './mark';

const SEGMENTS = [{ startMs: 1_000 }, { startMs: 5_000 }, { startMs: 9_000 }];

test.each([
  [0, 0],
  [4_999, 0],
  [5_000, 1],
  [60_000, 2],
])('a mark at %i ms belongs to segment %i only', (offsetMs, expectedIndex) => {
  const mark: Mark = { id: 'mark', conversationId: 'conversation', kind: 'bookmark', offsetMs };

  const indexes = [0, 1, 2].filter((index) => listSegmentMarks([mark], SEGMENTS, index).length > 0);

  expect(indexes).toEqual([expectedIndex]);
});
