import { MEETING_PLATFORMS } from '@saidso/contracts/meeting-link';
import {
  type PlatformsResponse,
  signInRequestSchema,
  type SignInResponse,
  tokenRequestSchema,
} from '@saidso/contracts/sign-in';
import { Hono } from 'hono';

import { readJsonBody } from '../http/read-request';
import { type MeetingServices, requireConfigured } from '../meetings/meeting-services';
import { readPlatformToken } from '../meetings/read-platform-token';
import type { OAuthClient } from '../meetings/sign-in/oauth-client';
import { SIGN_IN_CALLBACK_PATH } from './platform-callbacks';

export function createSignInRoutes(
  { platforms, signIn }: MeetingServices,
  publicUrl: string | undefined,
): Hono {
  const routes = new Hono();
  routes.get('/platforms', (context) =>
    context.json({
      platforms: MEETING_PLATFORMS.filter((name) => platforms[name]),
    } satisfies PlatformsResponse),
  );

  for (const platform of MEETING_PLATFORMS) {
    const getClient = (): OAuthClient => requireConfigured(platform, platforms[platform]).oauth;

    routes.post(`/sign-in/${platform}/start`, async (context) => {
      const request = await readJsonBody(context, signInRequestSchema);
      const redirectUri = `${publicUrl ?? new URL(context.req.url).origin}${SIGN_IN_CALLBACK_PATH}`;
      const state = signIn.createState(platform, redirectUri, request);
      const authorizationUrl = getClient().createAuthorizationUrl({
        ...request,
        redirectUri,
        state,
      });
      return context.json({ authorizationUrl } satisfies SignInResponse);
    });

    routes.post(`/sign-in/${platform}/token`, async (context) => {
      const request = await readJsonBody(context, tokenRequestSchema);
      const ticket = signIn.consumeTicket(platform, request);
      return context.json(await getClient().exchangeCode({ ...ticket, ...request }));
    });

    routes.post(`/sign-in/${platform}/refresh`, async (context) =>
      context.json(await getClient().refreshTokens(readPlatformToken(context))),
    );

    routes.post(`/sign-in/${platform}/revoke`, async (context) => {
      await getClient().revokeTokens(readPlatformToken(context));
      return context.json({});
    });
  }
  return routes;
}
