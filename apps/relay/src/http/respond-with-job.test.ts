import { Hono } from 'hono';
import { pino } from 'pino';
import { expect, test } from 'vitest';

import { RelayError } from '../relay-error';
import { createErrorResponse } from './error-response';
import { logRequests } from './log-requests';
import { respondWithJob } from './respond-with-job';

const ACCEPT_NDJSON = { headers: { Accept: 'application/x-ndjson' } };

function createJobApp(runJob, logLines: string[] = []) {
  return new Hono()
    .onError(createErrorResponse)
    .use(logRequests(pino({}, { write: (line) => logLines.push(line) })))
    .get('/', (context) => respondWithJob(context, runJob));
}

async function readLines(response) {
  const lines = (await response.text()).trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

async function emitProgressAndSucceed({ emitEvent }) {
  emitEvent({ event: 'progress', fraction: 0.5 });
  return { text: 'result' };
}

test('responds with plain JSON by default', async () => {
  const response = await createJobApp(emitProgressAndSucceed).request('/');

  expect(await response.json()).toEqual({ text: 'result' });
});

test('streams events before the result for NDJSON', async () => {
  const response = await createJobApp(emitProgressAndSucceed).request('/', ACCEPT_NDJSON);

  expect(await readLines(response)).toEqual([
    { event: 'progress', fraction: 0.5 },
    { text: 'result' },
  ]);
});

test('keeps the HTTP status of a failure before the first event', async () => {
  const app = createJobApp(() => Promise.reject(new RelayError('empty_audio', 'body has 0 bytes')));

  expect((await app.request('/', ACCEPT_NDJSON)).status).toBe(422);
});

test('ends the stream with a failure after the first event', async () => {
  const app = createJobApp(async ({ emitEvent }) => {
    emitEvent({ event: 'heartbeat' });
    throw new RelayError('engine_failed', 'worker exited');
  });

  const lines = await readLines(await app.request('/', ACCEPT_NDJSON));

  expect(lines.at(-1)).toEqual({ error: { code: 'engine_failed', message: 'worker exited' } });
});

test('omits the message of an unexpected error from the response and the log', async () => {
  const logLines: string[] = [];
  const app = createJobApp(() => Promise.reject(new Error('secret\n    at secret')), logLines);

  const body = await (await app.request('/')).text();

  expect(body + logLines.join('')).not.toContain('secret');
});
