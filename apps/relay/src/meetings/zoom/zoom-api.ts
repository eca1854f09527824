import type { EndReason } from '@saidso/contracts/bots';
import { z } from 'zod';

import {
  createBearerHeaders,
  createTokenError,
  parseResponseBody,
  type PlatformResponse,
  sendPlatformRequest,
} from '../platform-request';

const MISSING_SCOPE_CODES = new Set<number | undefined>([4700, 4711]);

/** The meeting has not started, or the user has not joined it. */
const NOT_READY_CODES = new Set<number | undefined>([3000, 4927, 2312]);

type StreamRequestOutcome = 'accepted' | 'retry' | 'invalid_token' | EndReason;

function getErrorCode({ body }: PlatformResponse): number | undefined {
  return z.object({ code: z.number() }).safeParse(body).data?.code;
}

function isTokenRejected(response: PlatformResponse): boolean {
  return response.status === 401 || MISSING_SCOPE_CODES.has(getErrorCode(response));
}

export async function getZoomUserId(apiUrl: string, accessToken: string): Promise<string> {
  const response = await sendPlatformRequest(`${apiUrl}/users/me`, {
    headers: createBearerHeaders(accessToken),
  });
  if (isTokenRejected(response)) throw createTokenError();
  return parseResponseBody(response, z.object({ id: z.string() })).id;
}

/** `accepted` means only that Zoom received the request. A webhook reports its result. */
export async function requestStream(
  request: Record<'apiUrl' | 'clientId' | 'meetingId' | 'accessToken', string>,
): Promise<StreamRequestOutcome> {
  const url = `${request.apiUrl}/live_meetings/${request.meetingId}/rtms_app/status`;
  const response = await sendPlatformRequest(url, {
    method: 'PATCH',
    headers: { ...createBearerHeaders(request.accessToken), 'Content-Type': 'application/json' },
    body: JSON.stringify({ action: 'start', settings: { client_id: request.clientId } }),
  }).catch(() => undefined);
  if (!response || response.status === 429 || response.status >= 500) return 'retry';
  if (response.ok) return 'accepted';
  if (isTokenRejected(response)) return 'invalid_token';
  if (NOT_READY_CODES.has(getErrorCode(response))) return 'retry';
  return response.status === 404 ? 'meeting_not_found' : 'platform_refused';
}
