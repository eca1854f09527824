import { z } from 'zod';

export const modelListSchema = z.array(
  z.object({
    id: z.string(),
    /** The context size, as vLLM reports it. */
    max_model_len: z.number().nullish(),
    /** The context size of one slot, as llama.cpp reports it. */
    meta: z.object({ n_ctx: z.number().optional() }).nullish(),
  }),
);

export const embeddingListSchema = z.array(
  z.object({ index: z.number(), embedding: z.array(z.number()).min(1) }),
);

export const transcriptionSchema = z.object({ text: z.string(), language: z.string().nullish() });

export type Transcription = z.infer<typeof transcriptionSchema>;
