import { expect, test } from 'vitest';

import { isEnglishSpeech } from './detect-english';

function createTranscript({ tokenCount, meanLogProbability, period = tokenCount }) {
  const tokens = Array.from({ length: tokenCount }, (_, index) => index % period);
  return { tokens, logProbability: tokenCount * meanLogProbability };
}

const CLEAR = createTranscript({ tokenCount: 100, meanLogProbability: -0.2 });
const IMPROBABLE = createTranscript({ tokenCount: 40, meanLogProbability: -0.9 });

test('refuses improbable text', () => {
  expect(isEnglishSpeech([IMPROBABLE])).toBe(false);
});

test('refuses a confident loop', () => {
  const loop = createTranscript({ tokenCount: 60, meanLogProbability: -0.2, period: 12 });

  expect(isEnglishSpeech([loop])).toBe(false);
});

test('accepts one improbable window among clear ones', () => {
  expect(isEnglishSpeech([CLEAR, IMPROBABLE])).toBe(true);
});

test('accepts one unclear word', () => {
  expect(isEnglishSpeech([createTranscript({ tokenCount: 2, meanLogProbability: -1.5 })])).toBe(
    true,
  );
});

test('accepts a short improbable chunk after accepted speech', () => {
  expect(isEnglishSpeech([IMPROBABLE], 60)).toBe(true);
});

test('refuses a long improbable chunk after any amount of accepted speech', () => {
  expect(isEnglishSpeech([IMPROBABLE, IMPROBABLE, IMPROBABLE], 3600)).toBe(false);
});
