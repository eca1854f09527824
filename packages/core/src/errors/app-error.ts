export type ErrorDetails = Record<string, string | number>;

interface AppErrorOptions extends ErrorOptions {
  /** Values that the user-facing text for `code` interpolates. */
  details?: ErrorDetails;
  retryAfterMs?: number;
}

/** An expected failure. `code` selects the user-facing text; `message` is technical. */
export class AppError extends Error {
  readonly code: string;
  readonly details: ErrorDetails;
  readonly retryAfterMs: number | undefined;

  constructor(code: string, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.details = options.details ?? {};
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function normalizeError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return new AppError('unexpected', String(error), { cause: error });
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('aborted', 'The operation was aborted');
}
