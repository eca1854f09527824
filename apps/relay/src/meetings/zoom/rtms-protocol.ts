import type { EndReason } from '@saidso/contracts/bots';
import { z } from 'zod';

/** The constants of Realtime Media Streams, protocol version 1. */
export const PROTOCOL_VERSION = 1;

export const MESSAGE_TYPE = {
  signalingHandshake: 1,
  signalingHandshakeResponse: 2,
  mediaHandshake: 3,
  mediaHandshakeResponse: 4,
  eventUpdate: 6,
  clientReady: 7,
  streamStateUpdate: 8,
  keepAlive: 12,
  keepAliveResponse: 13,
  audio: 14,
  closeStream: 21,
} as const;

export const HANDSHAKE_STATUS = {
  ok: 0,
  invalidStreamId: 2,
  duplicateSignaling: 8,
  duplicateMedia: 16,
  internalError: 45,
};
export const MEDIA_INTERRUPTED_EVENT = 7;
export const TERMINATED_STREAM_STATE = 4;

/** Raw 16 kHz mono L16, one stream a participant, in packets of 20 ms. */
export const AUDIO_SUBSCRIPTION = {
  media_type: 1,
  payload_encryption: false,
  media_params: {
    audio: { content_type: 2, sample_rate: 1, channel: 1, codec: 1, data_opt: 2, send_rate: 20 },
  },
};

const END_REASON_BY_STOP_REASON: Record<number, EndReason | undefined> = {
  1: 'removed', // The host stopped the stream.
  2: 'cancelled', // The user stopped it.
  3: 'alone', // The user left.
  4: 'removed', // The user was ejected.
  5: 'removed', // The host disabled the app.
  6: 'ended',
  7: 'cancelled',
  8: 'revoked', // Zoom requires deleting what was captured.
  9: 'removed', // The host disabled all apps.
  18: 'platform_refused',
  20: 'cancelled', // The relay closed the stream.
  23: 'removed', // An administrator disabled the app.
};

export function convertStopReason(stopReason = 0): EndReason {
  return END_REASON_BY_STOP_REASON[stopReason] ?? 'interrupted';
}

const audioContentSchema = z.object({
  user_id: z.number(),
  user_name: z.string().optional(),
  /** Base64. */
  data: z.string(),
  timestamp: z.number(),
});

/** The fields that the relay reads, of all message types. */
export const rtmsMessageSchema = z.object({
  msg_type: z.number(),
  timestamp: z.number().optional(),
  status_code: z.number().optional(),
  state: z.number().optional(),
  /** A handshake response has text here. */
  reason: z.number().optional().catch(undefined),
  event: z.object({ event_type: z.number().optional() }).optional(),
  media_server: z
    .object({ server_urls: z.object({ audio: z.string().optional() }).optional() })
    .optional(),
  content: audioContentSchema.optional(),
});

export type RtmsMessage = z.infer<typeof rtmsMessageSchema>;
export type AudioContent = z.infer<typeof audioContentSchema>;
