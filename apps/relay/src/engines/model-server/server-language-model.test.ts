import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { createChatResponse, startFakeOllama } from '../../../../../test/support/fake-ollama';
import { parseConfig } from '../../config';
import { createLanguageModel } from '../create-text-models';

const REQUEST = {
  instructions: 'Write a title.',
  input: 'We moved the launch.',
  schema: z.object({ title: z.string().max(40) }),
  maxOutputTokens: 1000,
  signal: new AbortController().signal,
};

async function createFixture(serverOptions = {}, environment = {}) {
  const server = await startFakeOllama(serverOptions);
  const config = parseConfig({ RELAY_KEY: 'key', ...server.environment, ...environment });
  const model = createLanguageModel(config);
  onTestFinished(() => model.close().then(() => server.close()));
  return { server, model };
}

function createPendingReply() {
  return new Promise(() => {});
}

test('returns the object that the model generated', async () => {
  const { model } = await createFixture({ createReply: () => ({ title: 'Launch date' }) });

  expect(await model.generateObject(REQUEST)).toEqual({ title: 'Launch date' });
});

test('streams text as deltas', async () => {
  const { model } = await createFixture({ createReply: () => 'In März 🚀' });
  const deltas = [];

  await model.streamText({ ...REQUEST, schema: undefined, onDelta: (delta) => deltas.push(delta) });

  expect(deltas).toEqual(['In ', 'März ', '🚀']);
});

test('disables truncation, thinking and remote models', async () => {
  const { model, server } = await createFixture({ createReply: () => ({ title: 'Launch' }) });

  await model.generateObject(REQUEST);

  expect(server.chatRequests[0]).toMatchObject({
    model: 'fake-model:local',
    think: false,
    truncate: false,
    shift: false,
    options: { num_ctx: 16_384, num_predict: 1000 },
  });
});

test("limits the input budget to the model's own context", async () => {
  const { model } = await createFixture({ contextTokens: 4096 });

  expect(await model.getInputTokenBudget(REQUEST)).toBeLessThan(4096 - REQUEST.maxOutputTokens);
});

test('rejects a context that leaves no input budget', async () => {
  const { model } = await createFixture({ contextTokens: 1024 });

  await expect(model.getInputTokenBudget(REQUEST)).rejects.toThrow('context of 1024 tokens');
});

const FAILURES = [
  ['the token limit', 'model_output_truncated', () => createChatResponse('{"secret', 'length')],
  ['an unfinished stream', 'model_output_truncated', () => createChatResponse('secret', null)],
  ['empty output', 'invalid_model_output', () => ''],
  ['malformed JSON', 'invalid_model_output', () => '{secret'],
  ['a schema violation', 'invalid_model_output', () => ({ secret: 1 })],
  ['a malformed stream line', 'invalid_model_output', () => new Response('{"message":"secret')],
  ['an error line', 'engine_failed', () => Response.json({ error: 'secret' })],
  ['HTTP 500', 'engine_failed', () => Response.json({ error: 'secret' }, { status: 500 })],
];

test.each(FAILURES)('reports %s as %s, without content', async (_name, code, createReply) => {
  const { model } = await createFixture({ createReply });

  await expect(model.generateObject(REQUEST)).rejects.toMatchObject({
    code,
    message: expect.not.stringContaining('secret'),
  });
});

test('does not follow a redirect', async () => {
  const { server: otherServer } = await createFixture();
  const { model } = await createFixture({
    createReply: () => Response.redirect(`${otherServer.url}/api/chat`, 307),
  });

  await expect(model.generateObject(REQUEST)).rejects.toThrow('HTTP 307');
});

test('reports a server that is down', async () => {
  const { model, server } = await createFixture();
  await server.close();

  await expect(model.generateObject(REQUEST)).rejects.toMatchObject({
    code: 'model_server_unreachable',
    message: expect.stringContaining('OLLAMA_URL'),
  });
});

test('reports a connection that closes mid-response', async () => {
  const firstLine = new TextEncoder().encode('{"message":{"content":"The"}}\n');
  const { model, server } = await createFixture({
    createReply: () =>
      new Response(new ReadableStream({ start: (controller) => controller.enqueue(firstLine) })),
  });

  await expect(
    model.streamText({ ...REQUEST, onDelta: () => server.close() }),
  ).rejects.toMatchObject({ code: 'model_server_unreachable' });
});

test('reports a missing model in its status', async () => {
  const { model } = await createFixture({}, { LANGUAGE_MODEL: 'absent' });

  await expect
    .poll(() => model.getStatus(), { timeout: 30_000 })
    .toMatchObject({ state: 'failed', error: expect.stringContaining('no model "absent"') });
});

test('sends no content to a model on a remote host', async () => {
  const { model, server } = await createFixture({
    modelDetails: { remote_host: 'https://example.com' },
  });

  await expect(model.generateObject(REQUEST)).rejects.toThrow('remote host');
  expect(server.chatRequests).toEqual([]);
});

test('closes the connection to the server on abort', async () => {
  const controller = new AbortController();
  const { model, server } = await createFixture({
    createReply: () => {
      controller.abort();
      return createPendingReply();
    },
  });

  await expect(model.generateObject({ ...REQUEST, signal: controller.signal })).rejects.toThrow(
    'aborted',
  );
  await vi.waitUntil(() => server.chatRequests[0].signal.aborted, { timeout: 30_000 });
});

test('runs streamed text ahead of queued objects', async () => {
  const { model, server } = await createFixture(
    { createReply: () => ({ title: 'Launch' }) },
    { MAX_CONCURRENT_JOBS: '1' },
  );

  await Promise.all([
    model.generateObject({ ...REQUEST, input: 'running' }),
    model.generateObject({ ...REQUEST, input: 'queued' }),
    model.streamText({ ...REQUEST, input: 'streamed', onDelta: () => {} }),
  ]);

  const inputs = server.chatRequests.map((request) => request.messages[1].content);
  expect(inputs).toEqual(['running', 'streamed', 'queued']);
});
