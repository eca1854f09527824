import { z } from 'zod';

import { baseUrlSchema } from '../../base-url';

const modelNameSchema = z
  .string()
  .refine((name) => !/:(?:.*-)?cloud$/i.test(name), 'a cloud model sends content to a third party');

export const modelServerConfigShape = {
  OLLAMA_URL: baseUrlSchema.default('http://127.0.0.1:11434'),
  LANGUAGE_MODEL: modelNameSchema.optional(),
  LANGUAGE_CONTEXT_TOKENS: z.coerce.number().int().min(8192).default(16_384),
  LANGUAGE_SERVER_URL: baseUrlSchema.optional(),
  LANGUAGE_SERVER_KEY: z.string().optional(),
  EMBEDDING_MODEL: modelNameSchema.optional(),
  EMBEDDING_SERVER_URL: baseUrlSchema.optional(),
  EMBEDDING_SERVER_KEY: z.string().optional(),
  SPEECH_SERVER_URL: baseUrlSchema.optional(),
  SPEECH_SERVER_KEY: z.string().optional(),
};
