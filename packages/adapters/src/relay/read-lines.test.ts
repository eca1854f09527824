import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitIntoBlocks } from '../files/split-into-blocks';
import { readLines } from './read-lines';

test('lines are intact wherever the bytes are split', async () => {
  const lineArbitrary = fc.string({ unit: 'grapheme', minLength: 1 });

  await fc.assert(
    fc.asyncProperty(
      fc.array(lineArbitrary),
      fc.integer({ min: 1, max: 20 }),
      async (expectedLines, chunkSize) => {
        const stream = splitIntoBlocks([Buffer.from(expectedLines.join('\n'))], chunkSize);
        const lines = [];
        for await (const line of readLines(stream)) lines.push(line);
        expect(lines).toEqual(expectedLines);
      },
    ),
    { seed: 1 },
  );
});
