import type { MeetTranscript } from '@saidso/contracts/bots';
import { z } from 'zod';

import type { PlatformClient } from '../platform-client';
import {
  createBearerHeaders,
  createTokenError,
  parseResponseBody,
  sendPlatformRequest,
} from '../platform-request';
import { type ClientCredentials, OAuthClient } from '../sign-in/oauth-client';
import { attendMeetCall } from './attend-meet-call';
import { fetchMeetTranscript, type TranscriptQuery } from './meet-transcript';
import type { BrowserOptions } from './restricted-browser';

const MEET_SCOPE = 'https://www.googleapis.com/auth/meetings.space.readonly';

const tokenInfoSchema = z.object({ aud: z.string(), scope: z.string() });

export interface MeetClient extends PlatformClient {
  fetchTranscript(accessToken: string, query: TranscriptQuery): Promise<MeetTranscript>;
}

export function createMeetClient(
  credentials: ClientCredentials,
  options: BrowserOptions,
): MeetClient {
  const { endpoints } = options;
  return {
    oauth: new OAuthClient({
      ...credentials,
      endpoints,
      // Google issues a refresh token only for offline access, and only after a consent prompt.
      authorizationParameters: { scope: MEET_SCOPE, access_type: 'offline', prompt: 'consent' },
    }),

    async validateToken(accessToken) {
      const response = await sendPlatformRequest(endpoints.tokenInfoUrl, {
        method: 'POST',
        headers: createBearerHeaders(accessToken),
      });
      if (response.status === 400 || response.status === 401) throw createTokenError();
      const { aud, scope } = parseResponseBody(response, tokenInfoSchema);
      if (aud !== credentials.clientId || !scope.split(' ').includes(MEET_SCOPE))
        throw createTokenError();
      return null;
    },

    attendCall: (call) => attendMeetCall(call, options),
    fetchTranscript: (accessToken, query) =>
      fetchMeetTranscript({ apiUrl: endpoints.apiUrl, accessToken }, query),
  };
}
