import { BOT_STATES, END_REASONS } from '@saidso/contracts/bots';
import { MEETING_PLATFORMS } from '@saidso/contracts/meeting-link';
import { z } from 'zod';

const zoomStreamSchema = z.object({
  streamId: z.string(),
  meetingUuid: z.string(),
  signalingUrl: z.string(),
});

/** Everything about a bot that survives a restart. It never includes a platform token. */
export const botRecordSchema = z.object({
  id: z.uuid(),
  platform: z.enum(MEETING_PLATFORMS),
  meetingId: z.string(),
  userId: z.string().nullable(),
  publicKey: z.string(),
  secretHash: z.string(),
  joinAtMs: z.number(),
  /** Extended during a call, so that it also limits rejoining after a restart. */
  admissionDeadlineMs: z.number(),
  state: z.enum(BOT_STATES),
  admittedAtMs: z.number().optional(),
  endedAtMs: z.number().optional(),
  endReason: z.enum(END_REASONS).optional(),
  hasSound: z.boolean().optional(),
  isStreamRequested: z.boolean().optional(),
  stream: zoomStreamSchema.optional(),
});

export type BotRecord = z.infer<typeof botRecordSchema>;
export type ZoomStream = z.infer<typeof zoomStreamSchema>;
