import { createHash, randomUUID } from 'node:crypto';

import { type Clock, getTimeMs } from '@saidso/relay/meetings/clock';
import type { ClientCredentials } from '@saidso/relay/meetings/sign-in/oauth-client';
import { type Context, Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';
import { html } from 'hono/html';

import { renderPage } from './render-page';

export const TEST_ACCOUNT = { id: 'test-user-dana', email: 'dana@example.test' };

const TOKEN_LIFETIME_SECONDS = 3600;

type Form = Record<string, string | undefined>;

interface FakeOAuthOptions extends ClientCredentials {
  name: string;
  clock: Clock;
  rotatesRefreshTokens: boolean;
  requiredParameters?: Record<string, string>;
}

interface Grant {
  refreshToken: string;
  expiryTimesByAccessToken: Map<string, number>;
}

/** Requires PKCE, client authentication, a matching redirect URI and single-use codes. */
export class FakeOAuthServer {
  readonly routes = new Hono();
  readonly grants = new Set<Grant>();

  private readonly options: FakeOAuthOptions;
  private readonly requestsByCode = new Map<string, Form>();

  constructor(options: FakeOAuthOptions) {
    this.options = options;
    const requireClient = basicAuth({
      username: options.clientId,
      password: options.clientSecret,
      invalidUserMessage: { error: 'invalid_client' },
    });
    const consentForm = html`<form method="post">
      <p>Saidso asks for access to the meetings of ${TEST_ACCOUNT.email}.</p>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Decline</button>
    </form>`;
    this.routes
      .get('/authorize', (context) => context.html(renderPage(options.name, consentForm)))
      .post('/authorize', (context) => this.handleConsent(context))
      .post('/token', requireClient, async (context) => {
        const tokens = this.grantTokens(await context.req.parseBody<Record<string, string>>());
        return tokens ? context.json(tokens) : context.json({ error: 'invalid_grant' }, 400);
      })
      .post('/revoke', requireClient, async (context) => {
        const grant = this.findGrant((await context.req.parseBody<Record<string, string>>()).token);
        if (!grant) return context.json({ error: 'invalid_token' }, 400);
        this.grants.delete(grant);
        return context.json({ status: 'success' });
      });
  }

  isAuthorized(context: Context): boolean {
    return Boolean(this.findGrant(context.req.header('Authorization')?.split('Bearer ')[1]));
  }

  private findGrant(accessToken = ''): Grant | undefined {
    const nowMs = getTimeMs(this.options.clock);
    return [...this.grants].find(
      (grant) => (grant.expiryTimesByAccessToken.get(accessToken) ?? 0) > nowMs,
    );
  }

  private async handleConsent(context: Context): Promise<Response> {
    const query = context.req.query();
    const isValid = Object.entries({
      ...this.options.requiredParameters,
      client_id: this.options.clientId,
      response_type: 'code',
      code_challenge_method: 'S256',
    }).every(([name, value]) => query[name] === value);
    if (!isValid || !query.redirect_uri) return context.text('invalid_request', 400);

    const isAllowed = (await context.req.parseBody()).decision === 'allow';
    const code = randomUUID();
    this.requestsByCode.set(code, query);
    const result = new URLSearchParams(isAllowed ? { code } : { error: 'access_denied' });
    result.set('state', query.state ?? '');
    return context.redirect(`${query.redirect_uri}?${result.toString()}`);
  }

  private grantTokens(form: Form): object | undefined {
    if (form.grant_type === 'refresh_token') {
      const grant = [...this.grants].find(
        ({ refreshToken }) => refreshToken === form.refresh_token,
      );
      return grant && this.issueTokens(grant, this.options.rotatesRefreshTokens);
    }
    const { code = '', code_verifier: verifier = '' } = form;
    const request = this.requestsByCode.get(code);
    this.requestsByCode.delete(code);
    const isValid =
      form.grant_type === 'authorization_code' &&
      request?.code_challenge === createHash('sha256').update(verifier).digest('base64url') &&
      request.redirect_uri === form.redirect_uri;
    if (!isValid) return undefined;
    return this.issueTokens({ refreshToken: '', expiryTimesByAccessToken: new Map() }, true);
  }

  private issueTokens(grant: Grant, includesRefreshToken: boolean): object {
    const accessToken = `fake-token-${randomUUID()}`;
    const expiresAtMs = getTimeMs(this.options.clock) + TOKEN_LIFETIME_SECONDS * 1000;
    grant.expiryTimesByAccessToken.set(accessToken, expiresAtMs);
    if (includesRefreshToken) grant.refreshToken = `fake-token-${randomUUID()}`;
    this.grants.add(grant);
    return {
      token_type: 'bearer',
      access_token: accessToken,
      refresh_token: includesRefreshToken ? grant.refreshToken : undefined,
      expires_in: TOKEN_LIFETIME_SECONDS,
    };
  }
}
