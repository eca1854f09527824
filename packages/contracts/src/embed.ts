import { z } from 'zod';

import { MAX_EMBED_TEXT_COUNT, MAX_EMBED_TEXT_LENGTH } from './limits';

export const embedRequestSchema = z.object({
  texts: z.array(z.string().max(MAX_EMBED_TEXT_LENGTH)).max(MAX_EMBED_TEXT_COUNT),
});

export const embedResponseSchema = z.object({
  model: z.string(),
  vectors: z.array(z.array(z.number())),
});

export type EmbedRequest = z.infer<typeof embedRequestSchema>;
export type EmbedResponse = z.infer<typeof embedResponseSchema>;
