import { PLATFORM_TOKEN_HEADER } from '@saidso/contracts/sign-in';
import type { Context } from 'hono';

import { createTokenError } from './platform-request';

export function readPlatformToken(context: Context): string {
  const token = context.req.header(PLATFORM_TOKEN_HEADER);
  if (!token) throw createTokenError();
  return token;
}
