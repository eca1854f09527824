import { expect, test } from 'vitest';

import { findPhrases } from './find-phrases';

test('joins speech across a gap that is shorter than a pause', () => {
  const probabilities = new Float32Array(100).fill(1, 10, 30).fill(1, 35, 60);

  expect(findPhrases(probabilities)).toEqual([{ start: 10, end: 60 }]);
});

test('keeps the uncertain edges of confident speech', () => {
  const probabilities = new Float32Array(100).fill(0.3, 10, 50).fill(1, 20, 40);

  expect(findPhrases(probabilities)).toEqual([{ start: 10, end: 50 }]);
});

test('ignores a sound that never becomes confident speech', () => {
  expect(findPhrases(new Float32Array(100).fill(0.5, 10, 50))).toEqual([]);
});

test('splits long speech at its least probable frames', () => {
  const probabilities = new Float32Array(100).fill(1).fill(0.5, 58, 63);

  expect(findPhrases(probabilities)).toEqual([
    { start: 0, end: 60 },
    { start: 60, end: 100 },
  ]);
});
