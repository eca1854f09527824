import type { z } from 'zod';

import { RelayError } from '../relay-error';

const REQUEST_TIMEOUT_MS = 15_000;

export interface PlatformResponse {
  ok: boolean;
  status: number;
  /** Undefined if the body is not JSON. */
  body: unknown;
}

export function createTokenError(): RelayError {
  return new RelayError(
    'invalid_platform_token',
    'X-Platform-Token is missing, expired, revoked or lacks a scope',
  );
}

export function createStatusError({ status }: PlatformResponse): RelayError {
  return new RelayError(
    'platform_unavailable',
    `Unexpected platform response with status ${status}`,
  );
}

export function createBearerHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

export async function sendPlatformRequest(
  url: string,
  init: RequestInit,
): Promise<PlatformResponse> {
  const response = await fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new RelayError('platform_unavailable', `No response from ${new URL(url).host}`);
  });
  const body: unknown = await response.json().catch(() => undefined);
  return { ok: response.ok, status: response.status, body };
}

export function parseResponseBody<Body>(response: PlatformResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.body);
  if (!response.ok || !result.success) throw createStatusError(response);
  return result.data;
}
