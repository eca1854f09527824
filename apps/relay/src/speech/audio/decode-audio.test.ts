import { expect, test } from 'vitest';

import { generateAudio } from '../../../../../test/support/speech-audio';
import { decodeAudio } from './decode-audio';
import { computeRootMeanSquare, SAMPLE_RATE } from './sample-format';

const TONE = '0.5*sin(2*PI*440*t)';
const { signal } = new AbortController();

test.each([
  ['audio.mp3', []],
  ['audio.aac', []],
  ['audio.flac', []],
  ['vorbis.ogg', []],
  ['opus.ogg', ['-c:a', 'libopus']],
  ['alac.m4a', ['-c:a', 'alac']],
  ['float.wav', ['-c:a', 'pcm_f32le']],
  ['adpcm.wav', ['-c:a', 'adpcm_ima_wav']],
  ['mu-law.wav', ['-c:a', 'pcm_mulaw', '-ar', '8000']],
  ['rf64.wav', ['-rf64', 'always']],
  ['16-khz.wav', ['-ar', '16000']],
])('decodes the whole duration of %s', async (fileName, outputArguments) => {
  const file = await generateAudio('sine=d=2', fileName, outputArguments);

  const samples = await decodeAudio(file, signal);

  expect(Math.abs(samples.length / SAMPLE_RATE - 2)).toBeLessThan(0.1);
});

test('decodes a long M4A file whose index is at the end', async () => {
  const file = await generateAudio('anoisesrc=d=30:r=16000:seed=1', 'audio.m4a', ['-c:a', 'alac']);

  expect(await decodeAudio(file, signal)).toHaveLength(30 * SAMPLE_RATE);
});

test.each([
  ['the right channel only', `0|${TONE}`],
  ['channels in opposite phase', `${TONE}|-${TONE}`],
  ['the third of three channels', `0|0|${TONE}`],
  ['the fourth of six channels', `0|0|0|${TONE}|0|0`],
])('keeps a signal in %s', async (_description, channelExpressions) => {
  const file = await generateAudio(`aevalsrc=${channelExpressions}:d=1`, 'audio.wav');

  expect(computeRootMeanSquare(await decodeAudio(file, signal))).toBeGreaterThan(0.05);
});

test('rejects an empty body', async () => {
  await expect(decodeAudio(Buffer.alloc(0), signal)).rejects.toMatchObject({ code: 'empty_audio' });
});

test('rejects a header without samples', async () => {
  const file = await generateAudio('sine=r=16000', 'audio.wav', ['-t', '0']);

  await expect(decodeAudio(file, signal)).rejects.toMatchObject({ code: 'empty_audio' });
});

test('rejects text', async () => {
  const file = Buffer.from('These are notes, not audio.');

  await expect(decodeAudio(file, signal)).rejects.toMatchObject({ code: 'unsupported_audio' });
});

test('rejects a small file that decodes to more than the chunk limit', async () => {
  const file = await generateAudio('anullsrc=r=8000:cl=mono', 'audio.flac', ['-t', '700']);

  await expect(decodeAudio(file, signal)).rejects.toMatchObject({ code: 'audio_too_long' });
});
