import { type Clock, getTimeMs } from './clock';

export class ReplayGuard {
  private readonly clock: Clock;
  private readonly expiryTimesByNonce = new Map<string, number>();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Returns false if `nonce` has expired or was consumed before. */
  consumeNonce(nonce: string, expiresAtMs: number): boolean {
    const nowMs = getTimeMs(this.clock);
    for (const [usedNonce, expiryMs] of this.expiryTimesByNonce) {
      if (expiryMs < nowMs) this.expiryTimesByNonce.delete(usedNonce);
    }
    if (expiresAtMs < nowMs || this.expiryTimesByNonce.has(nonce)) return false;
    this.expiryTimesByNonce.set(nonce, expiresAtMs);
    return true;
  }
}
