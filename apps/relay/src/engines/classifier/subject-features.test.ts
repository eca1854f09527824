import { expect, test } from 'vitest';

import { WordVectors } from '../glove/word-vectors';
import { extractSubjectFeatures } from './subject-features';
import { tagSentence } from './tagged-sentence';

function extractFeatures(...texts: string[]) {
  const sentences = texts.map((text) => tagSentence({ speaker: null, text }));
  return extractSubjectFeatures(sentences, new WordVectors(new Map(), new Float32Array()));
}

test.each([
  ['continues', 'The boiler is off.', 1],
  ['changes', 'The budget is off.', 0],
])(
  'where the subject %s, the passages around a sentence reflect it',
  (_name, text, expectedCosine) => {
    expect(extractFeatures('The boiler is on.', 'Yes.', text)[1].at(-1)).toBeCloseTo(
      expectedCosine,
    );
  },
);

test('a sentence without subjects has finite features', () => {
  expect(extractFeatures('Yes.')[0].every(Number.isFinite)).toBe(true);
});
