import { createHmac } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { type Clock, getTimeMs } from '@saidso/relay/meetings/clock';
import { Hono } from 'hono';
import type { WebSocket } from 'ws';

import { FakeOAuthServer, TEST_ACCOUNT } from './fake-oauth-server';
import { type Channel, FakeRtmsStream } from './fake-rtms-stream';
import { FakeZoomMeeting } from './fake-zoom-meeting';

export const ZOOM_CREDENTIALS = {
  clientId: 'fake-zoom-client',
  clientSecret: 'fake-zoom-secret',
  webhookSecret: 'fake-zoom-webhook-secret',
};

const START_REQUEST = { action: 'start', settings: { client_id: ZOOM_CREDENTIALS.clientId } };

export class FakeZoom {
  readonly routes = new Hono();
  readonly oauth: FakeOAuthServer;
  readonly meetings = new Map<string, FakeZoomMeeting>();
  /** Set once the relay listens. */
  webhookUrl = '';
  socketOrigin: string;

  private readonly clock: Clock;

  constructor(clock: Clock, socketOrigin: string) {
    this.clock = clock;
    this.socketOrigin = socketOrigin;
    this.oauth = new FakeOAuthServer({
      ...ZOOM_CREDENTIALS,
      name: 'Fake Zoom',
      clock,
      rotatesRefreshTokens: true,
    });
    this.routes
      .route('/oauth', this.oauth.routes)
      .use('/v2/*', async (context, next) =>
        this.oauth.isAuthorized(context) ? next() : context.json({ code: 124 }, 401),
      )
      .get('/v2/users/me', (context) => context.json(TEST_ACCOUNT))
      .patch('/v2/live_meetings/:id/rtms_app/status', async (context) => {
        const meeting = this.getMeeting(context.req.param('id'));
        const code = isDeepStrictEqual(await context.req.json(), START_REQUEST)
          ? meeting.errorCode
          : 300;
        meeting.requestCount += 1;
        if (code) return context.json({ code }, 400);
        meeting.isStreamRequested = true;
        return context.body(null, 204);
      });
  }

  /** Every meeting id exists. */
  getMeeting(id: string): FakeZoomMeeting {
    const meeting = this.meetings.get(id) ?? new FakeZoomMeeting(id, this);
    this.meetings.set(id, meeting);
    return meeting;
  }

  createStream(): FakeRtmsStream {
    return new FakeRtmsStream(ZOOM_CREDENTIALS, this.socketOrigin);
  }

  acceptSocket(path: string, socket: WebSocket): void {
    const channel: Channel = path.includes('/media/') ? 'media' : 'signaling';
    const meeting = [...this.meetings.values()].find(({ stream }) =>
      stream?.getSocketUrl(channel).endsWith(path),
    );
    if (meeting?.stream) meeting.stream.acceptSocket(channel, socket);
    else socket.close();
  }

  createWebhook(event: string, payload: object, secret = ZOOM_CREDENTIALS.webhookSecret): Request {
    const nowMs = getTimeMs(this.clock);
    const timestamp = String(Math.floor(nowMs / 1000));
    const body = JSON.stringify({ event, event_ts: nowMs, payload });
    const signature = createHmac('sha256', secret)
      .update(['v0', timestamp, body].join(':'))
      .digest('hex');
    const headers = { 'x-zm-request-timestamp': timestamp, 'x-zm-signature': `v0=${signature}` };
    return new Request(this.webhookUrl, { method: 'POST', headers, body });
  }

  async sendWebhook(event: string, payload: object): Promise<void> {
    const response = await fetch(this.createWebhook(event, payload));
    if (!response.ok) throw new Error(`The relay answered ${event} with ${response.status}`);
  }
}
