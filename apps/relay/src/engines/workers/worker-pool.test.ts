import { afterAll, expect, test, vi } from 'vitest';

import { WorkerPool } from './worker-pool';

vi.stubEnv('RELAY_KEY', 'secret');

const moduleUrl = new URL('../../../../../test/support/fake-worker.ts', import.meta.url);
const pool = new WorkerPool(1, { moduleUrl, moduleArguments: [], environment: {} });
const FILE_TASK = { priority: 'file', signal: new AbortController().signal };
const LIVE_TASK = { ...FILE_TASK, priority: 'live' };

afterAll(() => pool.close());

/** Occupies the worker with an endless file task, and returns a function that cancels it. */
function startInfiniteTask() {
  const controller = new AbortController();
  const task = pool.runTask('countSteps', null, { ...FILE_TASK, signal: controller.signal });
  return async () => {
    controller.abort();
    await expect(task).rejects.toThrow('aborted');
  };
}

test('suspends the file task while a live task runs', async () => {
  const cancelTask = startInfiniteTask();

  const concurrentStepCount = await pool.runTask('countConcurrentSteps', null, LIVE_TASK);
  await cancelTask();

  expect(concurrentStepCount).toBe(0);
});

test('frees the worker when a running task is cancelled', async () => {
  const cancelTask = startInfiniteTask();
  const pid = await pool.runTask('getPid', null, LIVE_TASK);

  await cancelTask();

  expect(await pool.runTask('getPid', null, FILE_TASK)).toBe(pid);
});

test("a worker does not inherit the relay's key", async () => {
  expect(await pool.runTask('getEnvironment', null, FILE_TASK)).not.toHaveProperty('RELAY_KEY');
});

test('restarts a worker that exits during a task', async () => {
  const pid = await pool.runTask('getPid', null, FILE_TASK);

  await expect(pool.runTask('exitProcess', null, FILE_TASK)).rejects.toMatchObject({
    code: 'engine_failed',
  });

  expect(await pool.runTask('getPid', null, FILE_TASK)).not.toBe(pid);
});
