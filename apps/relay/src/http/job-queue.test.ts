import { Hono } from 'hono';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startLoopbackServer } from '../../../../test/support/loopback-server';
import { createErrorResponse } from './error-response';
import { createJobQueues } from './job-queue';
import { logRequests } from './log-requests';
import { respondWithJob } from './respond-with-job';

const ACCEPT_NDJSON = { headers: { Accept: 'application/x-ndjson' } };
const WAIT_OPTIONS = { timeout: 30_000, interval: 5 };

/** Serves jobs that run until the test settles them, through a queue with one slot. */
async function startQueueServer(maxQueuedJobs) {
  const queues = createJobQueues({ MAX_CONCURRENT_JOBS: 1, MAX_QUEUED_JOBS: maxQueuedJobs });
  const admittedRequests = [];
  const startedJobs = [];
  const app = new Hono()
    .onError(createErrorResponse)
    .use(logRequests(pino({ level: 'silent' })))
    .get('/', queues.transcription, (context) => {
      admittedRequests.push(context.req.raw);
      return respondWithJob(
        context,
        (job) => new Promise((resolve, reject) => startedJobs.push({ ...job, resolve, reject })),
      );
    });
  const server = await startLoopbackServer(app.fetch);
  onTestFinished(() => server.close());

  async function admitRequest(path = '/', options = {}) {
    const expectedCount = admittedRequests.length + 1;
    const responsePromise = fetch(server.url + path, options).catch((error) => error);
    await vi.waitUntil(() => admittedRequests.length === expectedCount, WAIT_OPTIONS);
    return { responsePromise };
  }
  return { server, admitRequest, admittedRequests, startedJobs };
}

test('responds 429 with Retry-After when the queue is full', async () => {
  const { server, admitRequest } = await startQueueServer(1);
  await admitRequest();
  await admitRequest();

  const response = await fetch(server.url);

  expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '10']);
});

test('starts a queued job only after the running job ends', async () => {
  const { admitRequest, startedJobs } = await startQueueServer(1);
  const { responsePromise } = await admitRequest();
  await admitRequest();
  expect(startedJobs).toHaveLength(1);

  startedJobs[0].resolve({});
  await responsePromise;

  expect(startedJobs).toHaveLength(2);
});

test('starts a live chunk while the batch queue is full', async () => {
  const { admitRequest, startedJobs } = await startQueueServer(0);
  await admitRequest();

  await admitRequest('/?live=1');

  expect(startedJobs).toHaveLength(2);
});

test('counts a streamed job after its headers are sent', async () => {
  const { server, admitRequest, startedJobs } = await startQueueServer(0);
  const { responsePromise } = await admitRequest('/', ACCEPT_NDJSON);
  startedJobs[0].emitEvent({ event: 'heartbeat' });
  await responsePromise;

  expect((await fetch(server.url)).status).toBe(429);
});

test('frees the slot of a failed job', async () => {
  const { admitRequest, startedJobs } = await startQueueServer(0);
  const { responsePromise } = await admitRequest();
  startedJobs[0].reject(new Error('job failed'));
  await responsePromise;

  await admitRequest();

  expect(startedJobs).toHaveLength(2);
});

test('aborts the remaining steps of a failed job', async () => {
  const { admitRequest, startedJobs } = await startQueueServer(0);
  const { responsePromise } = await admitRequest();

  startedJobs[0].reject(new Error('job failed'));
  await responsePromise;

  expect(startedJobs[0].signal.aborted).toBe(true);
});

test('frees the slot of a client that disconnects', async () => {
  const { admitRequest, startedJobs } = await startQueueServer(0);
  const controller = new AbortController();
  await admitRequest('/', { signal: controller.signal });
  controller.abort();
  await vi.waitUntil(() => startedJobs[0].signal.aborted, WAIT_OPTIONS);

  await admitRequest();

  expect(startedJobs).toHaveLength(2);
});

test('never starts the queued job of a client that disconnects', async () => {
  const { admitRequest, admittedRequests, startedJobs } = await startQueueServer(1);
  const { responsePromise } = await admitRequest();
  const controller = new AbortController();
  await admitRequest('/', { signal: controller.signal });
  controller.abort();
  await vi.waitUntil(() => admittedRequests[1].signal.aborted, WAIT_OPTIONS);

  startedJobs[0].resolve({});
  await responsePromise;

  expect(startedJobs).toHaveLength(1);
});
