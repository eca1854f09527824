import { z } from 'zod';

import { MEETING_PLATFORMS } from './meeting-link';

export const PLATFORM_TOKEN_HEADER = 'X-Platform-Token';

/** The relay redirects here with `state`, and with `ticket` unless the user declined. */
export const SIGN_IN_REDIRECT_URL = 'saidso://sign-in';

export const platformsResponseSchema = z.object({
  /** The platforms for which the relay has credentials. */
  platforms: z.array(z.enum(MEETING_PLATFORMS)),
});

export const signInRequestSchema = z.object({
  state: z.string().regex(/^[\w-]{16,128}$/),
  /** PKCE, method S256. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
});

export const signInResponseSchema = z.object({
  authorizationUrl: z.url({ protocol: /^https?$/ }),
});

export const tokenRequestSchema = z.object({
  ticket: z.string().max(8192),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const tokenResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresInSeconds: z.number(),
});

export type PlatformsResponse = z.infer<typeof platformsResponseSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
