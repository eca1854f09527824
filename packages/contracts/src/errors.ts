import { z } from 'zod';

/** The HTTP status that the relay sends with each error code. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_platform_token: 401,
  invalid_relay_key: 403,
  invalid_callback: 403,
  not_found: 404,
  transcript_not_found: 404,
  meeting_in_progress: 409,
  platform_not_configured: 409,
  unknown_bot: 410,
  upload_expired: 410,
  payload_too_large: 413,
  audio_too_long: 413,
  document_too_complex: 413,
  unsupported_audio: 415,
  unsupported_document: 415,
  empty_audio: 422,
  unsupported_language: 422,
  language_model_required: 422,
  damaged_document: 422,
  encrypted_document: 422,
  scanned_document: 422,
  empty_document: 422,
  unsupported_text_encoding: 422,
  unsupported_instruction: 422,
  topic_not_found: 422,
  brief_at_minimum_length: 422,
  brief_at_maximum_length: 422,
  answer_not_heard: 422,
  relay_busy: 429,
  internal_error: 500,
  engine_failed: 500,
  model_server_unreachable: 502,
  model_not_found: 502,
  model_output_truncated: 502,
  invalid_model_output: 502,
  platform_unavailable: 502,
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
