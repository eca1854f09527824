import { z } from 'zod';

/** Identifies the engine that produced a text result. */
export const engineInfoSchema = z.object({
  /** `extractive` selects sentences from its input; `generative` is a language model. */
  kind: z.enum(['extractive', 'generative']),
  model: z.string(),
});

export type EngineInfo = z.infer<typeof engineInfoSchema>;
