import { errorResponseSchema } from '@saidso/contracts/errors';
import { streamEventSchema } from '@saidso/contracts/stream';
import type { CallOptions } from '@saidso/core/agent/agent-service';
import { AppError } from '@saidso/core/errors/app-error';
import type { ByteStream } from '@saidso/core/files/byte-source';
import { z } from 'zod';

import { readLines } from './read-lines';

export interface RelayResponse {
  status: number;
  retryAfterSeconds: number | undefined;
  content: ByteStream;
}

/** Returns undefined for invalid JSON, which no schema accepts. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Dispatches the stream events, and returns the JSON value of the last other line. */
async function readBody(content: ByteStream, options: CallOptions): Promise<unknown> {
  let body: unknown;
  for await (const line of readLines(content)) {
    const value = parseJson(line);
    const { data: event } = streamEventSchema.safeParse(value);
    if (!event) body = value;
    else if (event.event === 'progress') options.onProgress?.(event.fraction);
    else if (event.event === 'text') options.onText?.(event.delta);
  }
  return body;
}

export async function readRelayResponse<Result>(
  response: RelayResponse,
  schema: z.ZodType<Result>,
  options: CallOptions,
): Promise<Result> {
  const body = await readBody(response.content, options);

  const error = errorResponseSchema.safeParse(body).data?.error;
  if (error || response.status >= 300) {
    // A reverse proxy's own error page has a status but no error body.
    const statusCode = response.status === 429 ? 'relay_busy' : 'unexpected_status';
    const retryAfterSeconds = error?.retryAfterSeconds ?? response.retryAfterSeconds;
    throw new AppError(
      error?.code ?? statusCode,
      error?.message ?? `HTTP status ${response.status}`,
      {
        retryAfterMs: retryAfterSeconds ? retryAfterSeconds * 1000 : undefined,
      },
    );
  }

  const result = schema.safeParse(body);
  if (!result.success) throw new AppError('invalid_response', z.prettifyError(result.error));
  return result.data;
}
