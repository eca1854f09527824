import { startServer } from '@saidso/relay/start-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { createScopedTestDevice } from '../../../../test/support/test-services';
import { createRelayClient, INACTIVITY_TIMEOUT_MS } from './relay-client';

const REQUEST = {
  method: 'POST',
  path: '/call',
  responseSchema: z.object({ text: z.string() }),
} as const;
const PROGRESS_LINE = '{"event":"progress","fraction":0.5}\n';

async function startClient(handleRequest) {
  const server = await startServer(handleRequest, { HOST: '127.0.0.1', PORT: 0 });
  onTestFinished(() => server.close());
  const device = createScopedTestDevice();
  const client = createRelayClient(device, async () => ({
    url: `http://127.0.0.1:${server.port}`,
    key: 'key',
  }));
  return { client, device, server };
}

function createStalledResponse() {
  return new Response(
    new ReadableStream({ start: (controller) => controller.enqueue(Buffer.from(PROGRESS_LINE)) }),
  );
}

test('reports progress before the result', async () => {
  const { client } = await startClient(() => new Response(`${PROGRESS_LINE}{"text":"done"}\n`));
  const onProgress = vi.fn();

  expect(await client.sendRequest(REQUEST, { onProgress })).toEqual({ text: 'done' });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('sends only the bytes of a partial view', async () => {
  const { client } = await startClient(async (request) =>
    Response.json({ text: await request.text() }),
  );
  const bytes = new TextEncoder().encode('outside inside outside').subarray(8, 14);

  expect(await client.sendRequest({ ...REQUEST, body: { bytes, mimeType: 'text/plain' } })).toEqual(
    { text: 'inside' },
  );
});

test.each([
  ['invalid_relay_key', 403, '{"error":{"code":"invalid_relay_key","message":""}}'],
  ['engine_failed', 200, `${PROGRESS_LINE}{"error":{"code":"engine_failed","message":""}}`],
  ['unexpected_status', 502, '<html>Bad Gateway</html>'],
  ['invalid_response', 200, '{"text":'],
])('rejects with %s for status %i', async (code, status, body) => {
  const { client } = await startClient(() => new Response(body, { status }));

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code });
});

test('reads Retry-After', async () => {
  const { client } = await startClient(
    () => new Response('busy', { status: 429, headers: { 'Retry-After': '7' } }),
  );

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'relay_busy',
    retryAfterMs: 7_000,
  });
});

test('does not follow a redirect', async () => {
  const handleRequest = vi.fn(
    () => new Response('moved', { status: 307, headers: { Location: '/other' } }),
  );
  const { client } = await startClient(handleRequest);

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'unexpected_status' });
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('times out when the stream stalls', async () => {
  const { client, device } = await startClient(createStalledResponse);
  const onProgress = () => device.clock.advanceTime(INACTIVITY_TIMEOUT_MS);

  await expect(client.sendRequest(REQUEST, { onProgress })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('reports a relay that stops during the response as unreachable', async () => {
  const { client, server } = await startClient(createStalledResponse);

  await expect(
    client.sendRequest(REQUEST, { onProgress: () => server.close() }),
  ).rejects.toMatchObject({ code: 'relay_unreachable' });
});

async function failToSave() {
  throw new Error('ENOSPC');
}

test('does not report a download that cannot be saved as a network failure', async () => {
  const { client } = await startClient(createStalledResponse);

  await expect(client.downloadFile(REQUEST, failToSave)).rejects.toEqual(new Error('ENOSPC'));
});

test('closes the connection of a download that cannot be saved', async () => {
  const onClose = vi.fn();
  const { client } = await startClient((request) => {
    request.signal.addEventListener('abort', onClose);
    return createStalledResponse();
  });

  await client.downloadFile(REQUEST, failToSave).catch(() => {});

  await vi.waitFor(() => expect(onClose).toHaveBeenCalled(), 20_000);
});
