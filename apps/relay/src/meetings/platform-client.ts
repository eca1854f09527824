import type { EndReason } from '@saidso/contracts/bots';

import type { Call } from './bots/call';
import type { OAuthClient } from './sign-in/oauth-client';

export interface PlatformClient {
  oauth: OAuthClient;
  /** Resolves with the id of the token's user, or null if the platform's bot needs none. */
  validateToken(accessToken: string): Promise<string | null>;
  /** Joins and records until the call ends. Its result is ignored once `call.signal` aborts. */
  attendCall(call: Call): Promise<EndReason>;
}
