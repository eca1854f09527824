import { REQUEST_LOG_RETENTION_DAYS } from '@saidso/core/privacy/request-log';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { startTestServices } from '../../../../test/support/test-services';
import { createLoggingRelayClient } from './logging-relay-client';

const UPLOAD = {
  method: 'POST',
  path: '/transcribe',
  query: { language: 'de' },
  headers: { 'X-Vocabulary': 'Dana' },
  body: { bytes: new Uint8Array(100), mimeType: 'audio/wav' },
  responseSchema: z.object({}),
} as const;

async function createClient() {
  const { device, stores } = await startTestServices();
  const client = createLoggingRelayClient(
    { ...device, fetch: async () => Response.json({}) },
    stores.requestLog,
    () => ({ url: 'http://localhost:8787', key: 'key' }),
  );
  return { client, clock: device.clock, requestLog: stores.requestLog };
}

test('logs the time, host, endpoint and size', async () => {
  const { client, clock, requestLog } = await createClient();

  await client.sendRequest(UPLOAD);

  expect(await requestLog.listEntries()).toMatchObject([
    {
      lastSentAt: clock.getCurrentTime(),
      host: 'localhost:8787',
      endpoint: 'POST /transcribe',
      sizeBytes: 104,
    },
  ]);
});

test('merges the requests to one endpoint by hour', async () => {
  const { client, clock, requestLog } = await createClient();

  await client.sendRequest(UPLOAD);
  await client.sendRequest(UPLOAD);
  clock.advanceTime(hoursToMilliseconds(1));
  await client.sendRequest(UPLOAD);

  expect(await requestLog.listEntries()).toMatchObject([
    { requestCount: 1, sizeBytes: 104 },
    { requestCount: 2, sizeBytes: 208 },
  ]);
});

test('omits the identifiers in a path', async () => {
  const { client, requestLog } = await createClient();
  const path = `/bots/${crypto.randomUUID()}/chunks/3`;

  await client.downloadFile({ method: 'GET', path }, async () => {});

  expect(await requestLog.listEntries()).toMatchObject([{ endpoint: 'GET /bots/:id/chunks/:id' }]);
});

test('deletes entries after the retention period', async () => {
  const { client, clock, requestLog } = await createClient();
  await client.sendRequest(UPLOAD);
  clock.advanceTime(hoursToMilliseconds(REQUEST_LOG_RETENTION_DAYS * 24 + 1));

  await client.sendRequest(UPLOAD);

  expect(await requestLog.listEntries()).toMatchObject([{ firstSentAt: clock.getCurrentTime() }]);
});
