import { expect, test } from 'vitest';

import { renderTranscriptText } from './render-transcript-text';

test('each turn is one paragraph under its time and speaker', () => {
  const text = renderTranscriptText([
    { startMs: 0, speaker: 'Dana', text: 'One.' },
    { startMs: 5_000, speaker: 'Dana', text: 'Two.' },
    { startMs: 9_000, speaker: 'Ines', text: 'Three.' },
  ]);

  expect(text).toBe('0:00 Dana\nOne. Two.\n\n0:09 Ines\nThree.\n');
});

test('a monologue starts a new paragraph each minute', () => {
  const text = renderTranscriptText([
    { startMs: 0, speaker: null, text: 'One.' },
    { startMs: 60_000, speaker: null, text: 'Two.' },
  ]);

  expect(text).toBe('0:00\nOne.\n\n1:00\nTwo.\n');
});
