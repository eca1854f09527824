import { type ErrorResponse, STATUS_BY_ERROR_CODE } from '@saidso/contracts/errors';
import type { Context } from 'hono';

import { redactError } from '../redact-error';
import { RelayError } from '../relay-error';
import type { RelayEnv } from './relay-env';

/** Logs an unexpected error without its message, and returns the error to send instead. */
export function sanitizeError(context: Context<RelayEnv>, error: unknown): RelayError {
  if (error instanceof RelayError) return error;
  if (error instanceof Error && !context.req.raw.signal.aborted) {
    context.var.logger.error(redactError(error), 'unhandled error');
  }
  return new RelayError('internal_error', 'Unhandled error; see the relay log');
}

export function serializeError({ code, message, retryAfterSeconds }: RelayError): ErrorResponse {
  return { error: { code, message, retryAfterSeconds } };
}

export function createErrorResponse(error: unknown, context: Context<RelayEnv>): Response {
  const relayError = sanitizeError(context, error);
  if (relayError.retryAfterSeconds !== undefined) {
    context.header('Retry-After', String(relayError.retryAfterSeconds));
  }
  return context.json(serializeError(relayError), STATUS_BY_ERROR_CODE[relayError.code]);
}
