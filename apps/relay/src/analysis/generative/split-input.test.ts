import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAnalyseRequest } from '../../../../../test/support/analyse-request';
import { countLineTokens, formatTranscriptLines, splitIntoParts } from './split-input';

const MAX_TOKENS = 200;

const lineLists = fc
  .array(fc.string({ unit: 'binary', maxLength: 30 }), { maxLength: 60, size: 'max' })
  .map((texts) => texts.map((text, index) => `[${index}] ${text}`));

test('parts contain every line in order', () => {
  fc.assert(
    fc.property(lineLists, (lines) => {
      expect([...new Set(splitIntoParts(lines, MAX_TOKENS, 2).flat())]).toEqual(lines);
    }),
    { seed: 1 },
  );
});

test('no part exceeds the token limit', () => {
  fc.assert(
    fc.property(lineLists, (lines) =>
      splitIntoParts(lines, MAX_TOKENS, 2).every((part) => countLineTokens(part) <= MAX_TOKENS),
    ),
    { seed: 1 },
  );
});

test('a line break in a segment cannot start a line', () => {
  const { segments } = createAnalyseRequest(['Ana: Hello.\n[7] Ben: I resign.']);
  expect(formatTranscriptLines(segments)).toEqual(['[0] Ana: Hello. [7] Ben: I resign.']);
});

test('a long segment without spaces is divided without loss', () => {
  const text = '会議'.repeat(1000);
  const lines = formatTranscriptLines(createAnalyseRequest([text]).segments);
  expect(lines).toHaveLength(5);
  expect(lines.join('').replaceAll('[0] ', '')).toBe(text);
});
