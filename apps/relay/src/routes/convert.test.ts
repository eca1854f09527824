import { readdir } from 'node:fs/promises';

import { Hono } from 'hono';
import { afterEach, expect, test, vi } from 'vitest';

import { generateAudio } from '../../../../test/support/speech-audio';
import { createTestDirectory } from '../../../../test/support/test-directory';
import { createErrorResponse } from '../http/error-response';
import { decodeAudio } from '../speech/audio/decode-audio';
import { SAMPLE_RATE } from '../speech/audio/sample-format';
import { createConvertHandlers } from './convert';

const { handleConvert } = createConvertHandlers();
const app = new Hono().onError(createErrorResponse).post('/convert', handleConvert);
const alacFile = await generateAudio('sine=d=3', 'audio.m4a', ['-c:a', 'alac']);

async function postAudio(body) {
  return app.request('/convert', { method: 'POST', body });
}

afterEach(() => vi.unstubAllEnvs());

test('responds with AAC in M4A', async () => {
  const response = await postAudio(alacFile);

  expect(response.headers.get('Content-Type')).toBe('audio/mp4');
  expect(await response.text()).toMatch(/ftypM4A.*mp4a/s);
});

test('keeps the duration', async () => {
  const converted = Buffer.from(await (await postAudio(alacFile)).arrayBuffer());

  const samples = await decodeAudio(converted, new AbortController().signal);

  expect(samples.length / SAMPLE_RATE).toBeCloseTo(3, 1);
});

test('has no file with a path while the response is open', async () => {
  const directory = await createTestDirectory();
  vi.stubEnv('TMPDIR', directory);

  const response = await postAudio(alacFile);

  expect(await readdir(directory)).toEqual([]);
  await response.body.cancel();
});

test('rejects an empty body', async () => {
  expect((await postAudio('')).status).toBe(422);
});

test('rejects text', async () => {
  expect((await postAudio('These are notes, not audio.')).status).toBe(415);
});

test('rejects a header without samples', async () => {
  const file = await generateAudio('sine', 'audio.wav', ['-t', '0']);

  expect((await postAudio(file)).status).toBe(415);
});

test('rejects a small file that decodes to a disproportionate duration', async () => {
  const file = await generateAudio('anullsrc=r=16000:cl=mono', 'audio.flac', [
    '-t',
    '1300',
    '-frame_size',
    '32768',
  ]);

  expect((await postAudio(file)).status).toBe(413);
});
