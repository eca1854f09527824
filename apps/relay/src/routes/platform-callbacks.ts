import { Hono } from 'hono';

import { readBody } from '../http/read-request';
import { type MeetingServices, requireConfigured } from '../meetings/meeting-services';

export const SIGN_IN_CALLBACK_PATH = '/sign-in/callback';

const MAX_WEBHOOK_BYTES = 64 * 1024;

/** These routes have no relay key. Each authenticates its own request. */
export function createPlatformCallbackRoutes({ signIn, zoomWebhooks }: MeetingServices): Hono {
  const routes = new Hono();

  routes.get(SIGN_IN_CALLBACK_PATH, (context) => {
    const { state = '', code } = context.req.query();
    return context.redirect(signIn.createAppRedirectUrl(state, code));
  });

  routes.post('/webhooks/zoom', async (context) => {
    const response = await requireConfigured('zoom', zoomWebhooks).handleWebhook({
      body: await readBody(context, MAX_WEBHOOK_BYTES),
      signature: context.req.header('x-zm-signature') ?? '',
      timestamp: context.req.header('x-zm-request-timestamp') ?? '',
    });
    return context.json(response);
  });
  return routes;
}
