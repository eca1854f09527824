import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeDotProduct } from '../vector-math';
import { loadWordVectors } from './load-word-vectors';
import { TextEmbedder } from './text-embedder';

const wordVectors = await loadWordVectors(20_000);
const embedder = new TextEmbedder(wordVectors);

function computeSimilarity(firstText, secondText) {
  return computeDotProduct(embedder.embedText(firstText), embedder.embedText(secondText));
}

test('loads the published vector of a word', () => {
  expect(wordVectors.getVector('the').slice(0, 2)).toEqual(Float32Array.of(-0.038194, -0.24487));
});

test('omits words ranked beyond wordCount', () => {
  expect(wordVectors.getVector('sandberger')).toBeUndefined();
});

test.each([
  ['a paraphrase', 'Who is the attorney?', 'We hired a lawyer', 'We went hiking'],
  ['a number', 'ticket 48213', 'ticket 48213 is open', 'ticket 90577 is open'],
  ['an unknown name', 'Zorblatt', 'Zorblatt signed', 'Quimpery signed'],
  ['Chinese text', '项目预算', '我们讨论了项目预算', '明天天气很好'],
])('ranks %s above unrelated text', (_name, query, relatedText, unrelatedText) => {
  expect(computeSimilarity(query, relatedText)).toBeGreaterThan(
    computeSimilarity(query, unrelatedText) + 0.1,
  );
});

test('ignores case, fillers and possessives', () => {
  expect(computeSimilarity('Um, so the CLIENT’S budget', 'client budget')).toBeCloseTo(1);
});

test('returns a unit vector for a text of stop words', () => {
  expect(Math.hypot(...embedder.embedText('Yeah, okay.'))).toBeCloseTo(1);
});

test('returns finite values for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) =>
      embedder.embedText(text).every(Number.isFinite),
    ),
    { seed: 1 },
  );
});
