import { setMaxListeners } from 'node:events';

import {
  HEARTBEAT_INTERVAL_MS,
  NDJSON_MEDIA_TYPE,
  type StreamEvent,
} from '@saidso/contracts/stream';
import type { Context } from 'hono';

import type { JobContext } from '../job-context';
import { sanitizeError, serializeError } from './error-response';
import type { RelayEnv } from './relay-env';

type Job = (jobContext: JobContext) => Promise<object>;

/** The job's signal also aborts when the job ends, which stops the siblings of a failed step. */
async function executeJob(
  context: Context<RelayEnv>,
  runJob: Job,
  emitEvent: (event: StreamEvent) => void,
): Promise<object> {
  const requestSignal = context.req.raw.signal;
  requestSignal.throwIfAborted();
  const controller = new AbortController();
  requestSignal.addEventListener('abort', () => controller.abort());
  // Every queued step of a long job adds a listener.
  setMaxListeners(Infinity, controller.signal);

  const startJob = (): Promise<object> => runJob({ signal: controller.signal, emitEvent });
  const { scheduleJob } = context.var;
  try {
    return await (scheduleJob ? scheduleJob(startJob) : startJob());
  } finally {
    controller.abort();
  }
}

/** Headers wait for the first line, so that an early failure keeps its HTTP status. */
function streamJob(context: Context<RelayEnv>, runJob: Job): Promise<Response> {
  const { readable, writable } = new TextEncoderStream();
  const writer = writable.getWriter();
  let hasSentHeaders = false;

  return new Promise((resolve, reject) => {
    function writeLine(value: object): void {
      writer.write(`${JSON.stringify(value)}\n`).catch(ignoreDisconnect);
      if (hasSentHeaders) return;
      hasSentHeaders = true;
      resolve(
        context.body(readable, 200, {
          'Content-Type': NDJSON_MEDIA_TYPE,
          'X-Accel-Buffering': 'no',
        }),
      );
    }

    function reportFailure(error: unknown): void {
      if (!hasSentHeaders) return reject(error);
      if (context.req.raw.signal.aborted) return;
      const relayError = sanitizeError(context, error);
      context.var.logger.warn({ errorCode: relayError.code }, 'streamed job failed');
      writeLine(serializeError(relayError));
    }

    const heartbeat = setInterval(() => writeLine({ event: 'heartbeat' }), HEARTBEAT_INTERVAL_MS);
    executeJob(context, runJob, writeLine)
      .then(writeLine)
      .catch(reportFailure)
      .finally(() => {
        clearInterval(heartbeat);
        writer.close().catch(ignoreDisconnect);
      });
  });
}

/** A write rejects only after the client disconnects, which also aborts the job's signal. */
function ignoreDisconnect(): void {}

/** Responds with the job's result as JSON, or as NDJSON events if the client accepts them. */
export async function respondWithJob(context: Context<RelayEnv>, runJob: Job): Promise<Response> {
  if (context.req.header('Accept')?.includes(NDJSON_MEDIA_TYPE)) return streamJob(context, runJob);
  return context.json(await executeJob(context, runJob, () => {}));
}
