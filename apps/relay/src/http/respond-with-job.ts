import { HEARTBEAT_INTERVAL_MS, NDJSON_MEDIA_TYPE } from '@saidso/contracts/stream';
import type { Context } from 'hono';

import type { JobContext } from '../job-context';
import { sanitizeError, serializeError } from './error-response';
import type { RelayEnv } from './relay-env';

type Job = (jobContext: JobContext) => Promise<object>;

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

    const heartbeat = setInterval(() => writeLine({ event: 'heartbeat' }), HEARTBEAT_INTERVAL_MS);
    runJob({ signal: context.req.raw.signal, emitEvent: writeLine })
      .then(writeLine)
      .catch((error: unknown) => {
        if (hasSentHeaders) writeLine(serializeError(sanitizeError(context, error)));
        else reject(error);
      })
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
  const { scheduleJob } = context.var;
  const runQueuedJob: Job = async (jobContext) =>
    scheduleJob ? scheduleJob(() => runJob(jobContext)) : runJob(jobContext);

  if (context.req.header('Accept')?.includes(NDJSON_MEDIA_TYPE)) {
    return streamJob(context, runQueuedJob);
  }
  return context.json(await runQueuedJob({ signal: context.req.raw.signal, emitEvent: () => {} }));
}
