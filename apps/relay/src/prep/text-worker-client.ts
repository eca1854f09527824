import { WorkerPool } from '../engines/workers/worker-pool';
import type { TextTasks } from './text-worker';

export type TextWorkerClient = Pick<WorkerPool<TextTasks>, 'runTask' | 'close'>;

/**
 * Runs the text processing of `/brief` and `/coach` in a child process, so that it cannot delay
 * other requests. The first task starts the process. Short tasks use the `live` priority, which
 * suspends the scan of another request's documents.
 */
export function createTextWorkerClient(): TextWorkerClient {
  let pool: WorkerPool<TextTasks> | undefined;
  return {
    runTask(method, input, options) {
      options.signal.throwIfAborted();
      pool ??= new WorkerPool(1, {
        moduleUrl: new URL('text-worker.ts', import.meta.url),
        moduleArguments: [],
        environment: {},
      });
      return pool.runTask(method, input, options);
    },
    async close() {
      await pool?.close();
    },
  };
}
