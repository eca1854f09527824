import { join } from 'node:path';

import { pino } from 'pino';
import { expect, test } from 'vitest';

import { parseConfig } from '../config';
import { createMeetingServices } from './meeting-services';

test('a wrong CHROMIUM_PATH fails at start, not at the first meeting', async () => {
  const config = parseConfig({
    RELAY_KEY: 'key',
    GOOGLE_CLIENT_ID: 'id',
    GOOGLE_CLIENT_SECRET: 'secret',
    CHROMIUM_PATH: join(import.meta.dirname, 'missing-chromium'),
  });

  await expect(createMeetingServices(config, pino({ level: 'silent' }))).rejects.toThrow(
    'CHROMIUM_PATH',
  );
});
