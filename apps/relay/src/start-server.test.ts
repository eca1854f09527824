import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startLoopbackServer } from '../../../test/support/loopback-server';
import { startServer } from './start-server';

const LONG_GRACE_PERIOD_MS = 3_600_000;
const UPLOAD_STALL_MS = 750;

async function startServerWithOpenRequest() {
  let sendResponse;
  const server = await startLoopbackServer(
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  onTestFinished(() => server.close());
  const responsePromise = fetch(server.url).catch((error) => error);
  await vi.waitUntil(() => sendResponse, { timeout: 30_000 });
  return { server, responsePromise, sendResponse };
}

test('completes an open request during the grace period', async () => {
  const { server, responsePromise, sendResponse } = await startServerWithOpenRequest();

  const closePromise = server.close(LONG_GRACE_PERIOD_MS);
  sendResponse(new Response('complete'));
  await closePromise;

  expect(await (await responsePromise).text()).toBe('complete');
});

test('refuses new connections during the grace period', async () => {
  const { server } = await startServerWithOpenRequest();

  void server.close(LONG_GRACE_PERIOD_MS);

  await expect(fetch(server.url)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

test('disconnects a request that outlasts the grace period', async () => {
  const { server, responsePromise } = await startServerWithOpenRequest();

  await server.close(1);

  expect(await responsePromise).toBeInstanceOf(TypeError);
});

test('keeps a slow upload connected after an early response', async () => {
  const server = await startLoopbackServer(() => new Response(null, { status: 429 }));
  onTestFinished(() => server.close());
  const socket = connect(server.port, '127.0.0.1');
  onTestFinished(() => void socket.destroy());

  socket.write('POST / HTTP/1.1\r\nHost: relay\r\nContent-Length: 1000\r\n\r\npartial body');
  await once(socket, 'data');
  await setTimeout(UPLOAD_STALL_MS);

  expect(socket.readyState).toBe('open');
});

test('names a port that is in use', async () => {
  const { server } = await startServerWithOpenRequest();

  await expect(
    startServer(() => new Response(), { HOST: '127.0.0.1', PORT: server.port }),
  ).rejects.toThrow(`PORT=${server.port}: EADDRINUSE`);
});
