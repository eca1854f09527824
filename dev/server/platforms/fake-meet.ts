import { readFileSync } from 'node:fs';

import type { Clock } from '@saidso/relay/meetings/clock';
import { Hono } from 'hono';
import { html } from 'hono/html';

import { createConferenceRoutes } from './fake-meet-api';
import { FakeMeetMeeting } from './fake-meet-meeting';
import { FakeOAuthServer } from './fake-oauth-server';
import { renderPage } from './render-page';

export const GOOGLE_CREDENTIALS = {
  clientId: 'fake-google-client',
  clientSecret: 'fake-google-secret',
};

/** This meeting rejects a browser that shows signs of automation. */
export const BOT_CHECK_MEETING_CODE = 'bot-sban-ned';

const SCOPE = 'https://www.googleapis.com/auth/meetings.space.readonly';
const GUEST_SCRIPT = readFileSync(new URL('meet-guest.js', import.meta.url), 'utf8');

export class FakeMeet {
  readonly routes = new Hono();
  readonly siteRoutes = new Hono();
  readonly oauth: FakeOAuthServer;
  readonly meetings = new Map<string, FakeMeetMeeting>();

  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
    this.oauth = new FakeOAuthServer({
      ...GOOGLE_CREDENTIALS,
      name: 'Fake Google',
      clock,
      rotatesRefreshTokens: false,
      requiredParameters: { scope: SCOPE, access_type: 'offline' },
    });
    this.routes
      .route('/oauth', this.oauth.routes)
      .post('/tokeninfo', (context) =>
        this.oauth.isAuthorized(context)
          ? context.json({ aud: GOOGLE_CREDENTIALS.clientId, scope: SCOPE })
          : context.json({ error: 'invalid_token' }, 400),
      )
      .use('/v2/*', async (context, next) =>
        this.oauth.isAuthorized(context)
          ? next()
          : context.json({ error: { status: 'UNAUTHENTICATED' } }, 401),
      )
      .route('/v2/conferenceRecords', createConferenceRoutes(this.meetings));

    this.siteRoutes
      .get('/meet-guest.js', (context) =>
        context.body(GUEST_SCRIPT, 200, { 'Content-Type': 'text/javascript' }),
      )
      .get('/:code{[a-z]+-[a-z]+-[a-z]+}', (context) => {
        const { code } = context.req.param();
        const { redirectUrl } = this.getMeeting(code);
        if (redirectUrl) return context.redirect(redirectUrl);
        // Meet's own policy also forbids injected scripts and worklets.
        context.header(
          'Content-Security-Policy',
          "script-src 'self'; require-trusted-types-for 'script'",
        );
        const content = html`<main
            data-checks-bots="${String(code === BOT_CHECK_MEETING_CODE)}"
          ></main>
          <script type="module" src="/meet-guest.js"></script>`;
        return context.html(renderPage('Fake Meet', content));
      });
  }

  /** Every meeting code exists. */
  getMeeting(code: string): FakeMeetMeeting {
    const meeting = this.meetings.get(code) ?? new FakeMeetMeeting(this.clock);
    this.meetings.set(code, meeting);
    return meeting;
  }
}
