import { errorResponseSchema } from '@saidso/contracts/errors';
import { streamEventSchema } from '@saidso/contracts/stream';
import type { CallOptions } from '@saidso/core/agent/agent-service';
import { AppError } from '@saidso/core/errors/app-error';
import { z } from 'zod';

export interface RelayResponse {
  status: number;
  retryAfterSeconds: number | undefined;
  lines: AsyncIterable<string>;
}

/** Returns undefined for invalid JSON, which no schema accepts. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Dispatches the stream events and returns the rest of the body. */
async function readBody(lines: AsyncIterable<string>, options: CallOptions): Promise<unknown> {
  let body = '';
  for await (const line of lines) {
    const { data: event } = streamEventSchema.safeParse(parseJson(line));
    if (!event) body += line;
    else if (event.event === 'progress') options.onProgress?.(event.fraction);
    else if (event.event === 'text') options.onText?.(event.delta);
  }
  return parseJson(body);
}

export async function readRelayResponse<Result>(
  response: RelayResponse,
  schema: z.ZodType<Result>,
  options: CallOptions,
): Promise<Result> {
  const body = await readBody(response.lines, options);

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
