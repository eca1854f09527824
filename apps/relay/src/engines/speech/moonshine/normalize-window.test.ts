import { expect, test } from 'vitest';

import { computeRootMeanSquare, SAMPLE_RATE } from '../../../speech/audio/sample-format';
import { normalizeWindow } from './normalize-window';

const TONE_SAMPLE_COUNT = 1600;

function createTone(frequency, amplitude) {
  return new Float32Array(TONE_SAMPLE_COUNT).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE),
  );
}

/** Returns the gain of a 3 kHz tone relative to that of a preceding 200 Hz tone of amplitude 1. */
function measureHighToneGain(amplitude) {
  const result = normalizeWindow(
    Float32Array.of(...createTone(200, 1), ...createTone(3000, amplitude)),
  );
  const lowLevel = computeRootMeanSquare(result.subarray(0, TONE_SAMPLE_COUNT));
  return computeRootMeanSquare(result.subarray(TONE_SAMPLE_COUNT)) / lowLevel / amplitude;
}

test('amplifies attenuated high frequencies', () => {
  expect(measureHighToneGain(0.1)).toBeGreaterThan(2);
});

test('leaves strong high frequencies unchanged', () => {
  expect(measureHighToneGain(0.5)).toBeCloseTo(1);
});

test.each([0.001, 1])('returns the same level for an amplitude of %d', (amplitude) => {
  expect(computeRootMeanSquare(normalizeWindow(createTone(440, amplitude)))).toBeCloseTo(0.1);
});

test('leaves digital silence silent', () => {
  expect(normalizeWindow(new Float32Array(4))).toEqual(new Float32Array(4));
});
