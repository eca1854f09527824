import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

import { RelayError } from '../relay-error';
import type { RelayEnv } from './relay-env';

/** Logs the route pattern instead of the URL, whose query or path can hold a credential. */
export function logRequests(logger: Logger): MiddlewareHandler<RelayEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    context.set('logger', logger);
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context, -1),
        status: context.res.status,
        errorCode: context.error instanceof RelayError ? context.error.code : undefined,
        timeToHeadersMs: Math.round(performance.now() - startTime),
      },
      'request',
    );
  };
}
