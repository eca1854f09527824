import { homedir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

export const meetingConfigShape = {
  ZOOM_CLIENT_ID: z.string().optional(),
  ZOOM_CLIENT_SECRET: z.string().optional(),
  ZOOM_WEBHOOK_SECRET: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  CHROMIUM_PATH: z.string().optional(),
  SPOOL_DIRECTORY: z.string().default(join(homedir(), '.local', 'state', 'saidso', 'spool')),
  MAX_CONCURRENT_CALLS: z.coerce.number().int().min(1).default(4),
};

type MeetingConfig = z.infer<z.ZodObject<typeof meetingConfigShape>>;

const CREDENTIAL_GROUPS: (keyof MeetingConfig)[][] = [
  ['ZOOM_CLIENT_ID', 'ZOOM_CLIENT_SECRET', 'ZOOM_WEBHOOK_SECRET'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
];

export function checkPlatformCredentials(config: MeetingConfig, context: z.RefinementCtx): void {
  for (const names of CREDENTIAL_GROUPS) {
    if (names.some((name) => config[name]) && !names.every((name) => config[name])) {
      context.addIssue(`${names.join(', ')} must be set together`);
    }
  }
}
