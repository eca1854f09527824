import { expect, test } from 'vitest';

import { removeInventedTexts } from './remove-invented-texts';

/** Returns the text of a window that follows a clear window of level 1. */
function filterWindow({ level = 1, logProbability = 0, text = 'Good morning.' }) {
  const clearTranscript = { text: 'Hello.', tokens: [5, 6], logProbability: 0 };
  const windows = [Float32Array.of(1), Float32Array.of(level)];
  return removeInventedTexts(windows, [
    clearTranscript,
    { text, tokens: [7, 8, 6], logProbability },
  ])[1];
}

test('removes the word that the model writes for noise', () => {
  expect(filterWindow({ text: 'You' })).toBe('');
});

test('removes faint, improbable text', () => {
  expect(filterWindow({ level: 0.01, logProbability: -5 })).toBe('');
});

test('keeps faint, probable text', () => {
  expect(filterWindow({ level: 0.01 })).toBe('Good morning.');
});

test('keeps improbable text at a normal level', () => {
  expect(filterWindow({ logProbability: -5 })).toBe('Good morning.');
});
