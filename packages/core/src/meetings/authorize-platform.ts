import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { MeetingPlatform } from '@saidso/contracts/meeting-link';
import { SIGN_IN_REDIRECT_URL, type TokenResponse } from '@saidso/contracts/sign-in';
import { base64urlnopad } from '@scure/base';

import { AppError } from '../errors/app-error';
import type { ProcessingServices } from '../services';

const NONCE_BYTES = 32;

/** Runs the OAuth code flow with PKCE. Resolves with null if the user cancels or declines. */
export async function authorizePlatform(
  { agent, device }: ProcessingServices,
  platform: MeetingPlatform,
): Promise<TokenResponse | null> {
  const generateNonce = (): string =>
    base64urlnopad.encode(device.cryptography.generateRandomBytes(NONCE_BYTES));
  const state = generateNonce();
  const codeVerifier = generateNonce();
  const codeChallenge = base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier)));

  const { authorizationUrl } = await agent.startSignIn(platform, { state, codeChallenge });
  const url = await device.authBrowser.openAuthSession(authorizationUrl, SIGN_IN_REDIRECT_URL);
  if (url === null) return null;

  const parameters = new URL(url).searchParams;
  if (parameters.get('state') !== state) {
    throw new AppError('invalid_callback', 'state of the callback differs from the request');
  }
  const ticket = parameters.get('ticket');
  return ticket === null ? null : agent.redeemTicket(platform, { ticket, codeVerifier });
}
