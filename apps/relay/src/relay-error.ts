import type { RelayErrorCode } from '@saidso/contracts/errors';

interface RelayErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An expected failure. Its message reaches the client, so it must contain no user content. */
export class RelayError extends Error {
  readonly code: RelayErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: RelayErrorCode, message: string, options: RelayErrorOptions = {}) {
    super(message, options);
    this.name = 'RelayError';
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
