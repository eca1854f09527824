import type { MeetingPlatform } from '@saidso/contracts/meeting-link';
import type { Logger } from 'pino';

import { ConfigError, type RelayConfig } from '../config';
import { redactError } from '../redact-error';
import { RelayError } from '../relay-error';
import { BotScheduler } from './bots/bot-scheduler';
import { Spool } from './bots/spool';
import { type Clock, systemClock } from './clock';
import { findChromium } from './meet/find-chromium';
import { createMeetClient, type MeetClient } from './meet/meet-client';
import type { PlatformClient } from './platform-client';
import { type PlatformEndpoints, PRODUCTION_ENDPOINTS } from './platform-endpoints';
import { SignInFlow } from './sign-in/sign-in-flow';
import { createZoomClient } from './zoom/zoom-client';
import { ZoomWebhooks } from './zoom/zoom-webhooks';

export interface MeetingOptions {
  endpoints?: PlatformEndpoints;
  clock?: Clock;
}

interface Platforms {
  zoom?: PlatformClient;
  meet?: MeetClient;
}

export interface MeetingServices {
  clock: Clock;
  /** Only those that have credentials. */
  platforms: Platforms;
  scheduler: BotScheduler;
  signIn: SignInFlow;
  spool: Spool;
  zoomWebhooks: ZoomWebhooks | undefined;
}

export function requireConfigured<Client>(
  platform: MeetingPlatform,
  client: Client | undefined,
): Client {
  if (client) return client;
  throw new RelayError(
    'platform_not_configured',
    `The relay has no client credentials for ${platform}`,
  );
}

function createPlatforms(config: RelayConfig, endpoints: PlatformEndpoints): Platforms {
  const platforms: Platforms = {};
  if (config.ZOOM_CLIENT_ID && config.ZOOM_CLIENT_SECRET) {
    const credentials = {
      clientId: config.ZOOM_CLIENT_ID,
      clientSecret: config.ZOOM_CLIENT_SECRET,
    };
    platforms.zoom = createZoomClient(credentials, endpoints.zoom);
  }
  if (config.GOOGLE_CLIENT_ID && config.GOOGLE_CLIENT_SECRET) {
    const executablePath = findChromium(config.CHROMIUM_PATH);
    if (!executablePath)
      throw new ConfigError('GOOGLE_CLIENT_ID needs Chromium: on PATH, or at CHROMIUM_PATH if set');
    const credentials = {
      clientId: config.GOOGLE_CLIENT_ID,
      clientSecret: config.GOOGLE_CLIENT_SECRET,
    };
    platforms.meet = createMeetClient(credentials, { executablePath, endpoints: endpoints.meet });
  }
  return platforms;
}

/** Loads the spool. No bot starts before `scheduler.startScheduling`. */
export async function createMeetingServices(
  config: RelayConfig,
  logger: Logger,
  { endpoints = PRODUCTION_ENDPOINTS, clock = systemClock }: MeetingOptions = {},
): Promise<MeetingServices> {
  const platforms = createPlatforms(config, endpoints);
  const spool = new Spool(config.SPOOL_DIRECTORY, config.RELAY_KEY);
  const scheduler = new BotScheduler({
    clock,
    spool,
    platforms,
    maxConcurrentCalls: config.MAX_CONCURRENT_CALLS,
    logError: (error) =>
      logger.error(error instanceof Error ? redactError(error) : {}, 'bot error'),
  });
  await scheduler.loadBots();
  const webhookSecret = config.ZOOM_WEBHOOK_SECRET;
  return {
    clock,
    platforms,
    scheduler,
    spool,
    signIn: new SignInFlow(config.RELAY_KEY, clock),
    zoomWebhooks: webhookSecret ? new ZoomWebhooks(webhookSecret, scheduler, clock) : undefined,
  };
}
