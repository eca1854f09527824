import { pino } from 'pino';
import { expect, test, vi } from 'vitest';

import { PoolLoader } from './pool-loader';

const FAKE_POOL = { waitUntilReady: async () => {}, close: async () => {} };

function createLoader(installFiles) {
  return new PoolLoader({
    installFiles,
    createPool: () => FAKE_POOL,
    logger: pino({ level: 'silent' }),
  });
}

function stallDownload(_signal, reportProgress) {
  reportProgress(0.25);
  return new Promise(() => {});
}

test('reports the progress of a download', () => {
  expect(createLoader(stallDownload).status).toEqual({ state: 'downloading', progress: 0.25 });
});

test('rejects calls with engine_loading during a download', () => {
  expect(() => createLoader(stallDownload).getPool()).toThrow(
    expect.objectContaining({ code: 'engine_loading' }),
  );
});

test('retries a failed download after a call has reported its cause', async () => {
  const loader = createLoader(vi.fn().mockRejectedValueOnce(new Error('network is unreachable')));
  await vi.waitUntil(() => loader.status.state === 'failed');

  expect(() => loader.getPool()).toThrow('network is unreachable');

  await vi.waitUntil(() => loader.status.state === 'ready');
  expect(loader.getPool()).toBe(FAKE_POOL);
});
