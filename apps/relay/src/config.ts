import { availableParallelism, homedir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

import { modelServerConfigShape } from './engines/model-server/model-server-config';

const configSchema = z.object({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RELAY_KEY: z
    .string('required: set it to a random secret that the app will send')
    .regex(/^[\x21-\x7e]+$/, 'expected printable ASCII without spaces'),
  MODELS_DIRECTORY: z
    .string()
    .min(1)
    .default(join(homedir(), '.cache', 'saidso', 'models')),
  SPEECH_WORKER_COUNT: z.coerce.number().int().min(1).default(Math.min(4, availableParallelism())),
  ...modelServerConfigShape,
  MAX_CONCURRENT_JOBS: z.coerce.number().int().min(1).default(4),
  MAX_QUEUED_JOBS: z.coerce.number().int().min(0).default(12),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type RelayConfig = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

export function parseConfig(environment: Record<string, string | undefined>): RelayConfig {
  // `NAME=` in an environment file means that the variable is unset.
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    throw new ConfigError(`Invalid relay configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
