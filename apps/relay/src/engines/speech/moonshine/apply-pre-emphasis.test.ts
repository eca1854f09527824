import { expect, test } from 'vitest';

import { computeRootMeanSquare, SAMPLE_RATE } from '../../../speech/audio/sample-format';
import { applyPreEmphasis } from './apply-pre-emphasis';

const TONE_SAMPLE_COUNT = 1600;

function createTone(frequency, amplitude = 1) {
  return new Float32Array(TONE_SAMPLE_COUNT).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE),
  );
}

test('raises a high tone relative to a low tone', () => {
  const result = applyPreEmphasis(Float32Array.of(...createTone(200), ...createTone(3000)));

  const lowLevel = computeRootMeanSquare(result.subarray(0, TONE_SAMPLE_COUNT));
  const highLevel = computeRootMeanSquare(result.subarray(TONE_SAMPLE_COUNT));
  expect(highLevel).toBeGreaterThan(2 * lowLevel);
});

test.each([0.001, 1])('returns the same level for an amplitude of %d', (amplitude) => {
  expect(computeRootMeanSquare(applyPreEmphasis(createTone(440, amplitude)))).toBeCloseTo(0.1);
});

test('leaves digital silence silent', () => {
  expect(applyPreEmphasis(new Float32Array(4))).toEqual(new Float32Array(4));
});
