import { availableParallelism, homedir } from 'node:os';
import { join } from 'node:path';

import { RELAY_KEY_PATTERN } from '@saidso/contracts/pairing';
import { z } from 'zod';

import { baseUrlSchema } from './base-url';
import { modelServerConfigShape } from './engines/model-server/model-server-config';
import { checkPlatformCredentials, meetingConfigShape } from './meetings/meeting-config';

const LOOPBACK_HOSTS = new Set(['127.0.0.1', 'localhost', '::1']);
const MIN_EXPOSED_KEY_LENGTH = 16;

const configSchema = z.object({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RELAY_KEY: z
    .string('required: set it to a random secret that the app will send')
    .regex(RELAY_KEY_PATTERN, 'expected printable ASCII without spaces'),
  PUBLIC_URL: baseUrlSchema.optional(),
  MODELS_DIRECTORY: z
    .string()
    .min(1)
    .default(join(homedir(), '.cache', 'saidso', 'models')),
  /** With `SPEECH_SERVER_URL`, this is any name that the server knows. */
  SPEECH_MODEL: z.string().optional(),
  SPEECH_WORKER_COUNT: z.coerce.number().int().min(1).default(Math.min(4, availableParallelism())),
  ...modelServerConfigShape,
  ...meetingConfigShape,
  MAX_CONCURRENT_JOBS: z.coerce.number().int().min(1).default(4),
  MAX_QUEUED_JOBS: z.coerce.number().int().min(0).default(12),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type RelayConfig = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

function checkRelatedVariables(config: RelayConfig, context: z.RefinementCtx): void {
  const hosts = [config.HOST, ...(config.PUBLIC_URL ? [new URL(config.PUBLIC_URL).hostname] : [])];
  const isExposed = hosts.some((host) => !LOOPBACK_HOSTS.has(host));
  if (isExposed && config.RELAY_KEY.length < MIN_EXPOSED_KEY_LENGTH) {
    context.addIssue(
      `RELAY_KEY needs ${MIN_EXPOSED_KEY_LENGTH} characters if HOST or PUBLIC_URL is not loopback`,
    );
  }
  for (const prefix of ['LANGUAGE', 'EMBEDDING', 'SPEECH'] as const) {
    if (config[`${prefix}_SERVER_URL`] && !config[`${prefix}_MODEL`]) {
      context.addIssue(`${prefix}_MODEL is required with ${prefix}_SERVER_URL`);
    }
  }
}

export function parseConfig(environment: Record<string, string | undefined>): RelayConfig {
  // `NAME=` in an environment file means that the variable is unset.
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema
    .superRefine(checkRelatedVariables)
    .superRefine(checkPlatformCredentials)
    .safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    throw new ConfigError(`Invalid relay configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
