import { normalizeError } from '../errors/app-error';

const INVALID_OUTPUT_CODES = new Set(['invalid_response', 'invalid_model_output']);

/** Repeats `call` once if its result was not valid JSON for the schema. */
export async function retryOnInvalidOutput<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (!INVALID_OUTPUT_CODES.has(normalizeError(error).code)) throw error;
    return call();
  }
}
