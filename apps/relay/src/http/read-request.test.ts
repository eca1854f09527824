import { Hono } from 'hono';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startLoopbackServer } from '../../../../test/support/loopback-server';
import { readBody } from './read-request';

const MAX_BYTES = 1000;

/** Uploads `byteCount` bytes of a chunked body that never ends. */
async function startUnfinishedUpload(byteCount, signal) {
  let readPromise: Promise<{ code?: string }>;
  const app = new Hono().post('/', async (context) => {
    readPromise = readBody(context, MAX_BYTES).catch((error) => error);
    return context.json({ code: (await readPromise).code });
  });
  const server = await startLoopbackServer(app.fetch);
  onTestFinished(() => server.close());

  const body = new ReadableStream({
    start: (controller) => controller.enqueue(new Uint8Array(byteCount)),
  });
  const options = { method: 'POST', body, duplex: 'half', signal };
  const responsePromise = fetch(server.url, options).catch((error) => error);
  await vi.waitUntil(() => readPromise !== undefined, { timeout: 30_000 });
  return { readPromise, responsePromise };
}

test('rejects a chunked body as soon as it exceeds the limit', async () => {
  const { responsePromise } = await startUnfinishedUpload(MAX_BYTES + 1);

  expect(await (await responsePromise).json()).toEqual({ code: 'payload_too_large' });
});

test('rejects if the client disconnects during the upload', async () => {
  const controller = new AbortController();
  const { readPromise } = await startUnfinishedUpload(MAX_BYTES - 1, controller.signal);

  controller.abort();

  expect(await readPromise).toBeInstanceOf(Error);
});
