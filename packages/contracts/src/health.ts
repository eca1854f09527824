import { z } from 'zod';

const engineStatusSchema = z.object({
  model: z.string(),
  /** ISO 639 codes, or `["*"]` for a model with no fixed language list. */
  languages: z.array(z.string()),
  state: z.enum(['downloading', 'loading', 'ready', 'failed']),
  /** Completed fraction of the download, present while `state` is `downloading`. */
  progress: z.number().min(0).max(1).optional(),
  /** The cause, present while `state` is `failed`. */
  error: z.string().optional(),
});

export const healthResponseSchema = z.object({
  ready: z.boolean(),
  engines: z.record(z.string(), engineStatusSchema),
  limits: z.object({
    maxChunkBytes: z.int().positive(),
    maxChunkSeconds: z.int().positive(),
  }),
});

export type EngineStatus = z.infer<typeof engineStatusSchema>;
export type HealthResponse = z.infer<typeof healthResponseSchema>;
