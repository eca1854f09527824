import { setTimeout as delay } from 'node:timers/promises';

import type { EndReason } from '@saidso/contracts/bots';

import type { Call } from '../bots/call';
import { getTimeMs } from '../clock';
import type { PlatformClient } from '../platform-client';
import type { ZoomEndpoints } from '../platform-endpoints';
import { type ClientCredentials, OAuthClient } from '../sign-in/oauth-client';
import { RtmsReceiver } from './rtms-receiver';
import { getZoomUserId, requestStream } from './zoom-api';

const WEBHOOK_POLL_INTERVAL_MS = 100;
const REQUEST_RETRY_INTERVAL_MS = 10_000;

export function createZoomClient(
  credentials: ClientCredentials,
  endpoints: ZoomEndpoints,
): PlatformClient {
  const { apiUrl, streamOriginPattern } = endpoints;
  const { clientId } = credentials;

  /** Resolves with a reason only if Zoom refuses permanently. */
  async function sendStreamRequest({ bot }: Call, accessToken: string): Promise<EndReason | null> {
    const { meetingId } = bot.record;
    const outcome = await requestStream({ apiUrl, clientId, meetingId, accessToken });
    if (outcome === 'retry') return null;
    bot.accessToken = undefined;
    if (outcome === 'accepted') await bot.updateRecord({ isStreamRequested: true });
    return outcome === 'accepted' || outcome === 'invalid_token' ? null : outcome;
  }

  return {
    // Zoom takes the scopes from the app's Marketplace settings.
    oauth: new OAuthClient({ ...credentials, endpoints }),
    validateToken: (accessToken) => getZoomUserId(apiUrl, accessToken),

    async attendCall(call) {
      const { bot, clock, signal } = call;
      let nextRequestMs = 0;
      while (!bot.record.stream) {
        if (bot.accessToken && getTimeMs(clock) >= nextRequestMs) {
          nextRequestMs = getTimeMs(clock) + REQUEST_RETRY_INTERVAL_MS;
          const refusal = await sendStreamRequest(call, bot.accessToken);
          if (refusal && !bot.record.stream) return refusal;
        }
        await delay(WEBHOOK_POLL_INTERVAL_MS, undefined, { signal });
      }
      bot.accessToken = undefined;
      const options = { ...credentials, ...bot.record.stream, streamOriginPattern };
      return new RtmsReceiver(call, options).receiveStream();
    },
  };
}
