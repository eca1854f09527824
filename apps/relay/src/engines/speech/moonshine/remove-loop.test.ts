import { expect, test } from 'vitest';

import { removeLoop } from './remove-loop';

test('keeps one period of a loop that stops partway', () => {
  expect(removeLoop([9, 1, 2, 3, 1, 2, 3, 1, 2, 3, 1])).toEqual([9, 1, 2, 3]);
});

test('keeps a repetition that is not at the end', () => {
  expect(removeLoop([1, 2, 1, 2, 3])).toEqual([1, 2, 1, 2, 3]);
});
