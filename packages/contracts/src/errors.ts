import { z } from 'zod';

/** The HTTP status that the relay sends with each error code. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_platform_token: 401,
  invalid_relay_key: 403,
  not_found: 404,
  payload_too_large: 413,
  audio_too_long: 413,
  unsupported_audio: 415,
  empty_audio: 422,
  unsupported_language: 422,
  relay_busy: 429,
  internal_error: 500,
  engine_failed: 500,
  model_server_unreachable: 502,
  model_not_found: 502,
  model_output_truncated: 502,
  invalid_model_output: 502,
  engine_loading: 503,
} as const;

export type RelayErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `code` is an open string, so that an older app can parse the errors of a newer relay. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Repeats `Retry-After`, which a streamed response cannot set after its first line. */
    retryAfterSeconds: z.number().nonnegative().optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
