import { randomUUID } from 'node:crypto';

import { MEETING_PLATFORMS, type MeetingPlatform } from '@saidso/contracts/meeting-link';
import {
  SIGN_IN_REDIRECT_URL,
  type SignInRequest,
  signInRequestSchema,
  type TokenRequest,
} from '@saidso/contracts/sign-in';
import { z } from 'zod';

import { RelayError } from '../../relay-error';
import { type Clock, getTimeMs } from '../clock';
import { createJsonCipher, hashSecret, type JsonCipher } from '../encryption';
import { ReplayGuard } from '../replay-guard';

const STATE_LIFETIME_MS = 15 * 60_000;
const TICKET_LIFETIME_MS = 60_000;

const stateSchema = signInRequestSchema.extend({
  platform: z.enum(MEETING_PLATFORMS),
  redirectUri: z.string(),
  nonce: z.string(),
  expiresAtMs: z.number(),
});

const ticketSchema = stateSchema.extend({ code: z.string() });

type SignInState = z.infer<typeof stateSchema>;
type Ticket = z.infer<typeof ticketSchema>;

/** Carries a sign-in through the browser in encrypted single-use values, so nothing is stored. */
export class SignInFlow {
  private readonly clock: Clock;
  private readonly replayGuard: ReplayGuard;
  private readonly stateCipher: JsonCipher<SignInState>;
  private readonly ticketCipher: JsonCipher<Ticket>;

  constructor(relayKey: string, clock: Clock) {
    this.clock = clock;
    this.replayGuard = new ReplayGuard(clock);
    this.stateCipher = createJsonCipher(relayKey, 'sign-in state', stateSchema);
    this.ticketCipher = createJsonCipher(relayKey, 'sign-in ticket', ticketSchema);
  }

  createState(platform: MeetingPlatform, redirectUri: string, request: SignInRequest): string {
    return this.stateCipher.encryptValue({
      ...request,
      platform,
      redirectUri,
      ...this.createNonce(STATE_LIFETIME_MS),
    });
  }

  /** `code` is undefined if the user declined. */
  createAppRedirectUrl(encryptedState: string, code: string | undefined): string {
    const signIn = this.stateCipher.decryptValue(encryptedState);
    if (!signIn || !this.replayGuard.consumeNonce(signIn.nonce, signIn.expiresAtMs)) {
      throw new RelayError('invalid_callback', 'state is invalid, expired or already used');
    }
    const query = new URLSearchParams({ state: signIn.state });
    if (code) {
      const ticket = { ...signIn, code, ...this.createNonce(TICKET_LIFETIME_MS) };
      query.set('ticket', this.ticketCipher.encryptValue(ticket));
    }
    return `${SIGN_IN_REDIRECT_URL}?${query.toString()}`;
  }

  /** Another app can intercept the redirect, but does not have the verifier. */
  consumeTicket(platform: MeetingPlatform, request: TokenRequest): Ticket {
    const ticket = this.ticketCipher.decryptValue(request.ticket);
    if (
      ticket?.platform !== platform ||
      ticket.codeChallenge !== hashSecret(request.codeVerifier) ||
      !this.replayGuard.consumeNonce(ticket.nonce, ticket.expiresAtMs)
    ) {
      throw new RelayError(
        'invalid_callback',
        'ticket is expired, used or not for this codeVerifier',
      );
    }
    return ticket;
  }

  private createNonce(lifetimeMs: number): Pick<SignInState, 'nonce' | 'expiresAtMs'> {
    return { nonce: randomUUID(), expiresAtMs: getTimeMs(this.clock) + lifetimeMs };
  }
}
