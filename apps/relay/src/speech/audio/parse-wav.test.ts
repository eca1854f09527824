import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { generateAudio } from '../../../../../test/support/speech-audio';
import { parseWav } from './parse-wav';

const wav = await generateAudio('aevalsrc=0.25|-0.5:s=16000:d=0.001', 'audio.wav');

test('reads interleaved samples after a metadata chunk', () => {
  expect([...parseWav(wav).interleavedSamples.subarray(0, 2)]).toEqual([8192, -16_384]);
});

test('returns whole sample frames or nothing for any corrupted and truncated file', () => {
  const offsets = fc.nat(wav.length - 1);
  fc.assert(
    fc.property(offsets, fc.nat(255), offsets, (offset, byte, length) => {
      const corrupted = Buffer.from(wav).fill(byte, offset, offset + 1);

      const audio = parseWav(corrupted.subarray(0, length));

      expect(audio ? audio.interleavedSamples.length % audio.channelCount : 0).toBe(0);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
