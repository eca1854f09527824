import { expect, test } from 'vitest';

import { applyAnnotation } from './annotations';

const UTTERANCE = { speaker: 'A', text: 'We ship today.', labels: [], links: [] };
const ANNOTATION = {
  id: 'launch',
  utteranceCount: 2,
  indicesByLabel: { decision: [1] },
  phrases: [],
  topics: [{ startIndex: 0, phrases: [] }],
};

test('labels the utterances at the listed indices', () => {
  const utterances = applyAnnotation([UTTERANCE, UTTERANCE], ANNOTATION);
  expect(utterances.map(({ labels }) => labels)).toEqual([['topic_start'], ['decision']]);
});

test('refuses a transcript whose length has changed', () => {
  expect(() => applyAnnotation([UTTERANCE], ANNOTATION)).toThrow('expected 2');
});
