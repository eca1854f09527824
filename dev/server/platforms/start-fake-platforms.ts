import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { type Clock, systemClock } from '@saidso/relay/meetings/clock';
import type { PlatformEndpoints } from '@saidso/relay/meetings/platform-endpoints';
import type { OAuthEndpoints } from '@saidso/relay/meetings/sign-in/oauth-client';
import { Hono } from 'hono';
import { WebSocketServer } from 'ws';
import { z } from 'zod';

import { FakeMeet, GOOGLE_CREDENTIALS } from './fake-meet';
import type { FakeMeeting } from './fake-meeting';
import { FakeZoom, ZOOM_CREDENTIALS } from './fake-zoom';
import { createHostPage } from './host-page';

export const FAKE_PLATFORM_ENVIRONMENT = {
  ZOOM_CLIENT_ID: ZOOM_CREDENTIALS.clientId,
  ZOOM_CLIENT_SECRET: ZOOM_CREDENTIALS.clientSecret,
  ZOOM_WEBHOOK_SECRET: ZOOM_CREDENTIALS.webhookSecret,
  GOOGLE_CLIENT_ID: GOOGLE_CREDENTIALS.clientId,
  GOOGLE_CLIENT_SECRET: GOOGLE_CREDENTIALS.clientSecret,
};

interface FakePlatformOptions {
  clock?: Clock;
  /** Another origin that serves `app`, at which the user's browser opens the consent pages. */
  consentOrigin?: string;
}

export interface FakePlatforms {
  app: Hono;
  zoom: FakeZoom;
  meet: FakeMeet;
  endpoints: PlatformEndpoints;
  close(): void;
}

export function createFakeEndpoints(port: number, consentOrigin?: string): PlatformEndpoints {
  const origin = `http://127.0.0.1:${port}`;
  const createApiEndpoints = (name: string): OAuthEndpoints & { apiUrl: string } => ({
    authorizationUrl: `${consentOrigin ?? origin}/fake/${name}/oauth/authorize`,
    tokenUrl: `${origin}/fake/${name}/oauth/token`,
    revocationUrl: `${origin}/fake/${name}/oauth/revoke`,
    apiUrl: `${origin}/fake/${name}/v2`,
  });
  return {
    zoom: {
      ...createApiEndpoints('zoom'),
      streamOriginPattern: new RegExp(`^ws://127\\.0\\.0\\.1:${port}$`),
    },
    meet: {
      ...createApiEndpoints('google'),
      tokenInfoUrl: `${origin}/fake/google/tokeninfo`,
      siteOrigin: origin,
      allowedAddresses: [`127.0.0.1:${port}`],
      // Chromium gathers loopback candidates, without mDNS, only with this flag and permission.
      browserArguments: [
        '--allow-loopback-in-peer-connection',
        '--use-fake-device-for-media-stream',
      ],
      browserPermissions: ['microphone'],
    },
  };
}

/** Serves both fake platforms on one ephemeral loopback port. */
export async function startFakePlatforms({
  clock = systemClock,
  consentOrigin,
}: FakePlatformOptions = {}): Promise<FakePlatforms> {
  const app = new Hono();
  const server = createServer(getRequestListener(app.fetch)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());

  const zoom = new FakeZoom(clock, `ws://127.0.0.1:${port}`);
  const meet = new FakeMeet(clock);
  app.route(
    '/',
    createHostPage(() => new Map<string, FakeMeeting>([...zoom.meetings, ...meet.meetings])),
  );
  app.route('/fake/zoom', zoom.routes);
  app.route('/fake/google', meet.routes);
  app.route('/', meet.siteRoutes);

  const socketServer = new WebSocketServer({ server }).on('connection', (socket, { url = '' }) => {
    const [, service, code = '', guestName = ''] = url.split('/');
    if (service === 'guest')
      meet.getMeeting(code).acceptGuest(decodeURIComponent(guestName), socket);
    else zoom.acceptSocket(url, socket);
  });

  return {
    app,
    zoom,
    meet,
    endpoints: createFakeEndpoints(port, consentOrigin),
    close() {
      for (const socket of socketServer.clients) socket.terminate();
      server.close().closeAllConnections();
    },
  };
}
