import type { MiddlewareHandler } from 'hono';
import { timingSafeEqual } from 'hono/utils/buffer';

import { RelayError } from '../relay-error';

export function requireRelayKey(relayKey: string): MiddlewareHandler {
  return async (context, next) => {
    const authorization = context.req.header('Authorization') ?? '';
    if (!(await timingSafeEqual(authorization, `Bearer ${relayKey}`))) {
      throw new RelayError('invalid_relay_key', 'Authorization must be "Bearer <RELAY_KEY>"');
    }
    await next();
  };
}
