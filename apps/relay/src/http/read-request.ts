import { MAX_JSON_BODY_BYTES } from '@saidso/contracts/limits';
import type { Context } from 'hono';
import type { z } from 'zod';

import { RelayError } from '../relay-error';

const MAX_REPORTED_ISSUE_COUNT = 3;

export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  throw new RelayError('invalid_request', issues.join('; '));
}

function assertBodySize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new RelayError(
      'payload_too_large',
      `body has at least ${byteCount} bytes; the limit is ${maxBytes}`,
    );
  }
}

/** Yields the body without buffering it, and rejects as soon as it exceeds `maxBytes`. */
export async function* streamBody(context: Context, maxBytes: number): AsyncGenerator<Uint8Array> {
  assertBodySize(Number(context.req.header('Content-Length') ?? 0), maxBytes);
  let byteCount = 0;
  for await (const chunk of context.req.raw.body?.values({ preventCancel: true }) ?? []) {
    byteCount += chunk.length;
    assertBodySize(byteCount, maxBytes);
    yield chunk;
  }
}

export async function readBody(context: Context, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of streamBody(context, maxBytes)) chunks.push(chunk);
  return Buffer.concat(chunks);
}

export function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    // The parser's own message quotes the body.
    throw new RelayError('invalid_request', 'body is not valid JSON');
  }
}

export async function readJsonBody<Schema extends z.ZodType>(
  context: Context,
  schema: Schema,
): Promise<z.output<Schema>> {
  return validateInput(schema, parseJson(await readBody(context, MAX_JSON_BODY_BYTES)));
}
