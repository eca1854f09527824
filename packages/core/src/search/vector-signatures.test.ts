import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { encodeSignatures, scanSignatures } from './vector-signatures';

test('selects the vectors whose signs agree best with the query, at any dimension count', () => {
  const vectorLists = fc.integer({ min: 1, max: 40 }).chain((length) =>
    fc.array(fc.int8Array({ minLength: length, maxLength: length }), {
      minLength: 2,
      maxLength: 30,
    }),
  );

  fc.assert(
    fc.property(vectorLists, ([queryVector, ...vectors]) => {
      const query = Array.from(queryVector, (value) => value / 1_000);
      const scores = vectors.map((vector) =>
        vector.reduce((sum, value, index) => sum + (value > 0 ? queryVector[index] : 0), 0),
      );
      const blocks = vectors.map((vector, key) => ({
        conversationKey: 0,
        ...encodeSignatures([{ key, vector }]),
      }));

      const keys = scanSignatures(blocks, query, 3);

      expect(keys.map((key) => scores[key])).toEqual(
        scores.toSorted((first, second) => second - first).slice(0, 3),
      );
    }),
    { seed: 1 },
  );
});
