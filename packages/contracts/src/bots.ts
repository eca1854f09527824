import { z } from 'zod';

import { transcriptSegmentSchema } from './transcribe';

/** Proves ownership of one bot. Every phone has the relay key; only one has this secret. */
export const BOT_SECRET_HEADER = 'X-Bot-Secret';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const ADMISSION_TIMEOUT_MS = 10 * MINUTE_MS;
export const ALONE_TIMEOUT_MS = 2 * MINUTE_MS;
export const SILENCE_TIMEOUT_MS = 30 * MINUTE_MS;
export const MAX_CALL_DURATION_MS = 240 * MINUTE_MS;
export const MAX_SCHEDULE_LEAD_MS = 90 * DAY_MS;
export const RECORDING_RETENTION_MS = 7 * DAY_MS;

export const BOT_STATES = [
  'scheduled',
  'joining',
  'in_call',
  'processing',
  'done',
  'failed',
] as const;

/** Why a bot stopped. Its state is `done` if it has a recording, and `failed` otherwise. */
export const END_REASONS = [
  'ended',
  'cancelled',
  'alone',
  'silent',
  'max_duration',
  'removed',
  'revoked',
  'interrupted',
  'denied',
  'not_admitted',
  'blocked',
  'sign_in_required',
  'meeting_not_found',
  'platform_refused',
  'missed',
  'relay_busy',
  'relay_error',
  'expired',
] as const;

export const hexKeySchema = z.string().regex(/^[0-9a-f]{64}$/, 'expected 32 bytes in hexadecimal');

export const meetingOccurrenceSchema = z.object({
  meetingUrl: z.string().max(4096),
  joinAt: z.iso.datetime({ offset: true }),
});

export const botRequestSchema = meetingOccurrenceSchema.extend({
  /** Chosen by the app, which makes the request idempotent. */
  id: z.uuid(),
  /** X25519. */
  publicKey: hexKeySchema,
});

export const botStatusSchema = z.object({
  id: z.uuid(),
  state: z.enum(BOT_STATES),
  endReason: z.enum(END_REASONS).nullable(),
  admittedAt: z.iso.datetime().nullable(),
  chunkCount: z.int().nonnegative(),
  /** Repeating `POST /bots` with a valid token lets the relay ask Zoom for the stream. */
  needsToken: z.boolean(),
});

export const meetTranscriptSchema = z.object({
  startedAt: z.iso.datetime(),
  language: z.string().nullable(),
  segments: z.array(transcriptSegmentSchema),
});

export type BotState = (typeof BOT_STATES)[number];
export type EndReason = (typeof END_REASONS)[number];
export type MeetingOccurrence = z.infer<typeof meetingOccurrenceSchema>;
export type BotRequest = z.infer<typeof botRequestSchema>;
export type BotStatus = z.infer<typeof botStatusSchema>;
export type MeetTranscript = z.infer<typeof meetTranscriptSchema>;

export function isTerminalState(state: BotState): boolean {
  return state === 'done' || state === 'failed';
}
