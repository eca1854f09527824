import { RelayError } from '../../relay-error';

export interface ModelServerTarget {
  model: string;
  url: string;
  key?: string | undefined;
  /** Errors name this variable instead of its value, because `/health` shows them without a key. */
  urlVariable: string;
}

const INPUT_TOO_LONG_PATTERN = /context (?:length|size)|too large to process/i;
const UNSUPPORTED_LANGUAGE_PATTERN = /unsupported language/i;
const OUT_OF_MEMORY_PATTERN = /out of memory|more system memory/i;

/** Maps a server's error text to a fixed phrase, because that text can quote user content. */
function describeFailure(status: number | undefined, errorText: string): string {
  if (status === 401 || status === 403) return 'it rejected the configured key';
  if (INPUT_TOO_LONG_PATTERN.test(errorText)) return 'the input exceeds its context length';
  if (OUT_OF_MEMORY_PATTERN.test(errorText)) return 'it is out of memory';
  return 'see its log';
}

export function createModelNotFoundError({ model, urlVariable }: ModelServerTarget): RelayError {
  return new RelayError(
    'model_not_found',
    `The server at ${urlVariable} has no model "${model}", or the URL has the wrong path`,
  );
}

/** `status` is `undefined` for an error that arrived inside a streamed response. */
export function createResponseError(
  target: ModelServerTarget,
  status: number | undefined,
  errorText: string,
): RelayError {
  if (status === 404) return createModelNotFoundError(target);
  if (status === 400 && UNSUPPORTED_LANGUAGE_PATTERN.test(errorText)) {
    const message = `Model "${target.model}" does not support the requested language`;
    return new RelayError('unsupported_language', message);
  }
  const outcome = status === undefined ? 'failed mid-response' : `returned HTTP ${status}`;
  return new RelayError(
    'engine_failed',
    `The server at ${target.urlVariable} ${outcome} for model "${target.model}": ${describeFailure(status, errorText)}`,
  );
}

/** Returns the innermost code in the chain of causes, such as `ECONNREFUSED`. */
function findErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const ownCode = 'code' in error && typeof error.code === 'string' ? error.code : undefined;
  return findErrorCode(error.cause) ?? ownCode;
}

export function createConnectionError(target: ModelServerTarget, error: unknown): RelayError {
  return new RelayError(
    'model_server_unreachable',
    `The connection to the server at ${target.urlVariable} failed: ${findErrorCode(error) ?? 'no response'}`,
  );
}

/** Converts a failure to connect, read or parse into an error without user content. */
export function createTransportError(target: ModelServerTarget, error: unknown): RelayError {
  if (error instanceof RelayError) return error;
  if (findErrorCode(error) !== undefined) return createConnectionError(target, error);
  return new RelayError(
    'invalid_model_output',
    `The server at ${target.urlVariable} sent a response that does not match its protocol`,
  );
}
