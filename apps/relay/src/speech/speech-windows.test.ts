import { expect, test } from 'vitest';

import { joinPhrases, padWindows } from './speech-windows';

const PROBABILITIES = new Float32Array(100);
const PHRASES = [
  { start: 0, end: 20 },
  { start: 22, end: 40 },
  { start: 50, end: 70 },
];

test('ends a window where the speaker changes', () => {
  const phrases = PHRASES.map((phrase, index) => ({
    ...phrase,
    speakerIndex: index === 0 ? 0 : 1,
  }));

  expect(joinPhrases(phrases, PROBABILITIES, { pauseFrames: 30, maxFrames: 100 })).toEqual([
    { start: 0, end: 20, speakerIndex: 0 },
    { start: 22, end: 70, speakerIndex: 1 },
  ]);
});

test('splits a long turn at its longest pause', () => {
  expect(joinPhrases(PHRASES, PROBABILITIES, { pauseFrames: 30, maxFrames: 60 })).toEqual([
    { start: 0, end: 40 },
    { start: 50, end: 70 },
  ]);
});

test('pads windows without overlap', () => {
  expect(padWindows(PHRASES, 72, 4)).toEqual([
    { start: 0, end: 21 },
    { start: 21, end: 44 },
    { start: 46, end: 72 },
  ]);
});
