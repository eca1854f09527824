import type { Context, MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Logger } from 'pino';

import { RelayError } from '../relay-error';
import type { RelayEnv } from './relay-env';

function describeOutcome({ req, res, error }: Context): object {
  if (req.raw.signal.aborted) return { disconnected: true };
  return { status: res.status, errorCode: error instanceof RelayError ? error.code : undefined };
}

/** Logs the route pattern instead of the URL, whose query or path can hold a credential. */
export function logRequests(logger: Logger): MiddlewareHandler<RelayEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    context.set('logger', logger);
    await next();
    // Middleware and the 404 handler are registered for `ALL` methods.
    const route = matchedRoutes(context).find(({ method }) => method !== 'ALL')?.path;
    // Load balancers poll `/health` every few seconds.
    const level = route === '/health' ? 'debug' : 'info';
    logger[level](
      {
        method: context.req.method,
        route,
        ...describeOutcome(context),
        timeToHeadersMs: Math.round(performance.now() - startTime),
      },
      'request',
    );
  };
}
