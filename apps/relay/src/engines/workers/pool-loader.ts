import type { EngineStatus } from '@saidso/contracts/health';
import type { Logger } from 'pino';

import { RelayError } from '../../relay-error';
import type { WorkerPool } from './worker-pool';
import type { TaskHandlers } from './worker-protocol';

const LOADING_RETRY_AFTER_SECONDS = 2;

type LoadStatus = Pick<EngineStatus, 'state' | 'progress' | 'error'>;

interface PoolLoaderOptions<Handlers extends TaskHandlers> {
  logger: Logger;
  installFiles: (signal: AbortSignal, reportProgress: (fraction: number) => void) => Promise<void>;
  createPool: () => WorkerPool<Handlers>;
}

/** Downloads model files and starts their worker pool in the background. */
export class PoolLoader<Handlers extends TaskHandlers> {
  status: LoadStatus = { state: 'loading' };

  private readonly options: PoolLoaderOptions<Handlers>;
  private readonly closeController = new AbortController();
  private pool: WorkerPool<Handlers> | undefined;
  private loading: Promise<void>;

  constructor(options: PoolLoaderOptions<Handlers>) {
    this.options = options;
    this.loading = this.loadPool();
  }

  /** After a failure this also starts another attempt, so that a retry needs no relay restart. */
  getPool(): WorkerPool<Handlers> {
    const { state, error } = this.status;
    if (state === 'ready' && this.pool !== undefined) return this.pool;
    if (state === 'failed') {
      this.loading = this.loadPool();
      throw new RelayError('engine_failed', `speech models failed to load: ${error}`);
    }
    throw new RelayError('engine_loading', `speech engine state is ${state}`, {
      retryAfterSeconds: LOADING_RETRY_AFTER_SECONDS,
    });
  }

  async close(): Promise<void> {
    this.closeController.abort();
    await this.pool?.close();
    await this.loading;
  }

  private async loadPool(): Promise<void> {
    const { signal } = this.closeController;
    try {
      this.status = { state: 'loading' };
      await this.options.installFiles(signal, (progress) => {
        this.status = { state: 'downloading', progress };
      });
      signal.throwIfAborted();
      this.status = { state: 'loading' };
      this.pool = this.options.createPool();
      await this.pool.waitUntilReady();
      this.status = { state: 'ready' };
    } catch (error) {
      await this.pool?.close();
      const cause = error instanceof Error ? error.message : String(error);
      this.status = { state: 'failed', error: cause };
      if (!signal.aborted) this.options.logger.error({ cause }, 'speech models failed to load');
    }
  }
}
