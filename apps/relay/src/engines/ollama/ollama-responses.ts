import { z } from 'zod';

export const showResponseSchema = z.object({
  remote_host: z.string().optional(),
  capabilities: z.array(z.string()).default([]),
  model_info: z.record(z.string(), z.unknown()).nullish(),
});

export const chatLineSchema = z.object({
  error: z.string().optional(),
  message: z.object({ content: z.string() }).optional(),
  done_reason: z.string().optional(),
});

export const embedResponseSchema = z.object({
  embeddings: z.array(z.array(z.number()).min(1)),
});
