import { z } from 'zod';

export const NDJSON_MEDIA_TYPE = 'application/x-ndjson';

/** The relay writes a line at least this often, so clients can time out on inactivity. */
export const HEARTBEAT_INTERVAL_MS = 5_000;

/** A line of an NDJSON response before the last, which is the response body or an error. */
export const streamEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('heartbeat') }),
  z.object({ event: z.literal('progress'), fraction: z.number().min(0).max(1) }),
  z.object({ event: z.literal('text'), delta: z.string() }),
]);

export type StreamEvent = z.infer<typeof streamEventSchema>;
