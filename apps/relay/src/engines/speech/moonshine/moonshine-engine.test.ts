import { expect, test } from 'vitest';

import { SAMPLE_RATE } from '../../../speech/audio/sample-format';
import { createMoonshineEngine } from './moonshine-engine';

const IMPROBABLE_TRANSCRIPT = { text: 'Invented text', tokens: [1, 2, 3], logProbability: -10 };

function recognizeImprobableAudio(durationSeconds) {
  const engine = createMoonshineEngine({
    getPool: () => ({ runTask: async () => IMPROBABLE_TRANSCRIPT }),
  });
  return engine.recognizeSpeech([new Float32Array(durationSeconds * SAMPLE_RATE)], {
    priority: 'file',
    vocabulary: [],
    reportProgress() {},
  });
}

test('a brief unrecognizable sound gives no text', async () => {
  expect((await recognizeImprobableAudio(2)).texts).toEqual(['']);
});

test('longer unrecognizable speech is refused as another language', async () => {
  await expect(recognizeImprobableAudio(4)).rejects.toMatchObject({ code: 'unsupported_language' });
});
