import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { parseConfig } from '@saidso/relay/config';
import { createEngines } from '@saidso/relay/engines/create-engines';
import { startRelay } from '@saidso/relay/start-relay';
import { every } from 'hono/combine';
import { cors } from 'hono/cors';
import { pino } from 'pino';

import { HOST_PAGE_PATH } from './platforms/host-page';
import { serveFakePages } from './platforms/serve-fake-pages';
import { FAKE_PLATFORM_ENVIRONMENT, startFakePlatforms } from './platforms/start-fake-platforms';
import { startPrintServer } from './print-server';
import { PREVIEW_ORIGINS, PREVIEW_PORT, PREVIEW_URL, runExpo } from './run-expo';

const LOOPBACK_RELAY_KEY = 'saidso-dev-key';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--lan requires a network interface with an IPv4 address');
  return lanInterface.address;
}

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
const config = parseConfig({
  LOG_LEVEL: 'warn',
  SPOOL_DIRECTORY: join(import.meta.dirname, '..', '..', '.cache', `spool-${PREVIEW_PORT}`),
  ...process.env,
  ...FAKE_PLATFORM_ENVIRONMENT,
  HOST: isLan ? getLanAddress() : '127.0.0.1',
  RELAY_KEY: isLan ? randomBytes(24).toString('base64url') : LOOPBACK_RELAY_KEY,
});
const logger = pino({ level: config.LOG_LEVEL, base: null });
const platforms = await startFakePlatforms({
  consentOrigin: `http://${config.HOST}:${config.PORT}`,
});
const relay = await startRelay({
  config,
  logger,
  engines: createEngines(config, logger),
  meetingOptions: { endpoints: platforms.endpoints },
  middleware: every(
    serveFakePages(platforms.app),
    cors({
      origin: PREVIEW_ORIGINS,
      exposeHeaders: ['*'],
      maxAge: 3600,
    }),
  ),
});
const relayUrl = `http://${config.HOST}:${relay.port}`;
platforms.zoom.webhookUrl = `${relayUrl}/webhooks/zoom`;
console.log(`Saidso relay:   ${relayUrl}\nSaidso preview: ${PREVIEW_URL}`);
console.log(`Meeting host:   ${relayUrl}${HOST_PAGE_PATH}`);

process.exitCode = await runExpo(
  join(import.meta.dirname, '..'),
  ['start', '--dev-client', isLan ? '--lan' : '--localhost', '--port', PREVIEW_PORT],
  {
    EXPO_PUBLIC_PRINT_URL: await startPrintServer(),
    EXPO_PUBLIC_RELAY_URL: relayUrl,
    EXPO_PUBLIC_RELAY_KEY: config.RELAY_KEY,
  },
);
await relay.close();
platforms.close();
