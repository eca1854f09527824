import { z } from 'zod';

/**
 * A phone's `fetch` holds the whole request body in memory, so a large file is sent in parts: all
 * but the last to `POST /convert/parts`, in order, and the last to `POST /convert`.
 */
export const convertQuerySchema = z.object({
  /** From the response to the previous part. */
  uploadId: z.uuid().optional(),
});

export const uploadPartResponseSchema = z.object({ uploadId: z.uuid() });
