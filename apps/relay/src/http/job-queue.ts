import { transcribeQuerySchema } from '@saidso/contracts/transcribe';
import type { MiddlewareHandler } from 'hono';
import PQueue from 'p-queue';

import type { RelayConfig } from '../config';
import { RelayError } from '../relay-error';
import { validateInput } from './read-request';
import type { RelayEnv } from './relay-env';

type QueueLimits = Pick<RelayConfig, 'MAX_CONCURRENT_JOBS' | 'MAX_QUEUED_JOBS'>;

/** Each queue has its own slots, so a job never waits for one of a slower kind. */
interface JobQueues {
  /** Calls that a user is waiting for. */
  interactive: MiddlewareHandler<RelayEnv>;
  /** Imports and analysis. */
  batch: MiddlewareHandler<RelayEnv>;
  /** Selects the queue of live chunks for `?live=1`, and `batch` otherwise. */
  transcription: MiddlewareHandler<RelayEnv>;
  /** Has no waiting list, because a binary response cannot carry heartbeats. */
  conversion: MiddlewareHandler<RelayEnv>;
}

/**
 * Admits a request before its body is read, which bounds memory. The wait for a slot happens later,
 * inside `respondWithJob`, so that a waiting client receives heartbeats.
 */
function createJobQueue(
  name: string,
  limits: QueueLimits,
  retryAfterSeconds: number,
): MiddlewareHandler<RelayEnv> {
  const queue = new PQueue({ concurrency: limits.MAX_CONCURRENT_JOBS });
  const capacity = limits.MAX_CONCURRENT_JOBS + limits.MAX_QUEUED_JOBS;
  let admittedCount = 0;

  return async (context, next) => {
    if (admittedCount >= capacity) {
      const message = `The ${name} queue is at its limit of ${capacity} requests`;
      throw new RelayError('relay_busy', message, { retryAfterSeconds });
    }
    const jobPromises: Promise<unknown>[] = [];
    context.set('scheduleJob', (runJob) => {
      const jobPromise = queue.add(runJob, { signal: context.req.raw.signal });
      jobPromises.push(jobPromise);
      return jobPromise;
    });
    admittedCount++;
    try {
      await next();
    } finally {
      // A streamed job outlives its handler.
      void Promise.allSettled(jobPromises).then(() => admittedCount--);
    }
  };
}

/** Usage: `app.post('/analyse', queues.batch, handler)`, where `handler` calls `respondWithJob`. */
export function createJobQueues(limits: QueueLimits): JobQueues {
  const live = createJobQueue('live', limits, 1);
  const batch = createJobQueue('batch', limits, 10);
  return {
    interactive: createJobQueue('interactive', limits, 2),
    batch,
    transcription(context, next) {
      const queue = validateInput(transcribeQuerySchema, context.req.query()).live ? live : batch;
      return queue(context, next);
    },
    conversion: createJobQueue('conversion', { ...limits, MAX_QUEUED_JOBS: 0 }, 30),
  };
}
