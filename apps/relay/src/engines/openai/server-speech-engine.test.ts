import { Hono } from 'hono';
import { expect, onTestFinished, test } from 'vitest';

import { startLoopbackServer } from '../../../../../test/support/loopback-server';
import { parseConfig } from '../../config';
import { decodeAudio } from '../../speech/audio/decode-audio';
import { createServerSpeechEngine } from './server-speech-engine';

const WINDOWS = [new Float32Array(1600).fill(0.5), new Float32Array(3200).fill(-0.25)];
const OPTIONS = {
  language: 'en',
  vocabulary: [],
  priority: 'file',
  reportProgress: () => {},
};

async function createFixture(createResponse = (_form) => Response.json({ text: 'Hello' })) {
  const forms = [];
  const app = new Hono().post('/v1/audio/transcriptions', async (context) => {
    const form = await context.req.parseBody();
    forms.push(form);
    return createResponse(form);
  });
  const server = await startLoopbackServer(app.fetch);
  const engine = createServerSpeechEngine(
    parseConfig({ RELAY_KEY: 'key', SPEECH_MODEL: 'model', SPEECH_SERVER_URL: `${server.url}/v1` }),
  );
  onTestFinished(() => engine.close().then(() => server.close()));
  const recognizeSpeech = (options = {}) =>
    engine.recognizeSpeech(WINDOWS, {
      ...OPTIONS,
      ...options,
      signal: new AbortController().signal,
    });
  return { server, forms, recognizeSpeech };
}

test('returns the trimmed text of each window in order', async () => {
  const { recognizeSpeech } = await createFixture(({ file }) =>
    Response.json({ text: ` ${file.size} bytes` }),
  );

  expect((await recognizeSpeech()).texts).toEqual(['3244 bytes', '6444 bytes']);
});

test('uploads a WAV file that decodes to the window', async () => {
  const { forms, recognizeSpeech } = await createFixture();

  await recognizeSpeech();

  const file = Buffer.from(await forms[0].file.arrayBuffer());
  const samples = await decodeAudio(file, new AbortController().signal);
  expect([...samples]).toEqual(Array(1600).fill(expect.closeTo(0.5)));
});

test('sends the vocabulary as the prompt', async () => {
  const { forms, recognizeSpeech } = await createFixture();

  await recognizeSpeech({ vocabulary: ['Saidso', 'Ngozi'] });

  expect(forms[0].prompt).toBe('Saidso, Ngozi');
});

test.each([
  ['de', 'de'],
  ['german', 'de'],
  ['Indonesian', 'id'],
  ['lao', 'lo'],
])('transcribes in the detected language %s as %s', async (reportedLanguage, expectedCode) => {
  const { recognizeSpeech } = await createFixture(({ language = '' }) =>
    Response.json({ text: language, language: reportedLanguage }),
  );

  expect(await recognizeSpeech({ language: undefined })).toEqual({
    language: expectedCode,
    texts: [expectedCode, expectedCode],
  });
});

test('transcribes without a language if the server rejects verbose_json', async () => {
  const { recognizeSpeech } = await createFixture(({ response_format, language = 'unset' }) =>
    Response.json({ text: language }, { status: response_format === 'json' ? 200 : 400 }),
  );

  expect(await recognizeSpeech({ language: undefined })).toEqual({
    language: 'und',
    texts: ['unset', 'unset'],
  });
});

test.each([
  ['unsupported_language', 400, { error: { message: "Unsupported language: 'xx'." } }],
  ['model_not_found', 404, { error: { message: 'The model does not exist.' } }],
  ['engine_failed', 401, { error: 'Unauthorized' }],
  ['invalid_model_output', 200, {}],
])('reports %s for HTTP %i with %j', async (code, status, body) => {
  const { recognizeSpeech } = await createFixture(() => Response.json(body, { status }));

  await expect(recognizeSpeech()).rejects.toMatchObject({ code });
});

test('reports a server that is down', async () => {
  const { server, recognizeSpeech } = await createFixture();
  await server.close();

  await expect(recognizeSpeech()).rejects.toMatchObject({ code: 'model_server_unreachable' });
});
