import type { TokenResponse } from '@saidso/contracts/sign-in';
import { z } from 'zod';

import { RelayError } from '../../relay-error';
import {
  createStatusError,
  createTokenError,
  parseResponseBody,
  type PlatformResponse,
  sendPlatformRequest,
} from '../platform-request';

export interface OAuthEndpoints {
  authorizationUrl: string;
  tokenUrl: string;
  revocationUrl: string;
}

export interface ClientCredentials {
  clientId: string;
  clientSecret: string;
}

interface OAuthOptions extends ClientCredentials {
  endpoints: OAuthEndpoints;
  authorizationParameters?: Record<string, string>;
}

const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_in: z.number(),
});

function getErrorCode({ body }: PlatformResponse): string | undefined {
  return z.object({ error: z.string() }).safeParse(body).data?.error;
}

/** The authorization code grant with PKCE, for a confidential client. */
export class OAuthClient {
  private readonly options: OAuthOptions;

  constructor(options: OAuthOptions) {
    this.options = options;
  }

  createAuthorizationUrl(
    request: Record<'redirectUri' | 'state' | 'codeChallenge', string>,
  ): string {
    const query = new URLSearchParams({
      ...this.options.authorizationParameters,
      response_type: 'code',
      client_id: this.options.clientId,
      redirect_uri: request.redirectUri,
      state: request.state,
      code_challenge: request.codeChallenge,
      code_challenge_method: 'S256',
    });
    return `${this.options.endpoints.authorizationUrl}?${query.toString()}`;
  }

  exchangeCode(
    grant: Record<'code' | 'redirectUri' | 'codeVerifier', string>,
  ): Promise<TokenResponse> {
    return this.requestTokens({
      grant_type: 'authorization_code',
      code: grant.code,
      redirect_uri: grant.redirectUri,
      code_verifier: grant.codeVerifier,
    });
  }

  refreshTokens(refreshToken: string): Promise<TokenResponse> {
    return this.requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
  }

  /** Both platforms revoke the refresh token along with the access token. */
  async revokeTokens(accessToken: string): Promise<void> {
    const response = await this.postForm(this.options.endpoints.revocationUrl, {
      token: accessToken,
    });
    if (getErrorCode(response) === 'invalid_token') throw createTokenError();
    if (!response.ok) throw createStatusError(response);
  }

  private async requestTokens(form: Record<string, string>): Promise<TokenResponse> {
    const response = await this.postForm(this.options.endpoints.tokenUrl, form);
    if (getErrorCode(response) === 'invalid_grant') throw createTokenError();
    if (getErrorCode(response) === 'invalid_client') {
      throw new RelayError(
        'platform_not_configured',
        'The platform rejected the client id or secret',
      );
    }
    const tokens = parseResponseBody(response, tokensSchema);
    // Google does not rotate refresh tokens.
    const refreshToken = tokens.refresh_token ?? form.refresh_token;
    if (refreshToken === undefined) throw createStatusError(response);
    return { accessToken: tokens.access_token, refreshToken, expiresInSeconds: tokens.expires_in };
  }

  private postForm(url: string, form: Record<string, string>): Promise<PlatformResponse> {
    const { clientId, clientSecret } = this.options;
    return sendPlatformRequest(url, {
      method: 'POST',
      headers: { Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` },
      body: new URLSearchParams(form),
    });
  }
}
