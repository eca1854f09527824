import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { createServices } from '@saidso/adapters/create-services';
import { createRelayMeetingCalls } from '@saidso/adapters/relay/relay-meeting-calls';
import type { BotState } from '@saidso/contracts/bots';
import type { MeetingLink } from '@saidso/contracts/meeting-link';
import { scheduleBot } from '@saidso/core/meetings/schedule-bot';
import { parseConfig } from '@saidso/relay/config';
import type { Engines } from '@saidso/relay/engines/create-engines';
import { startRelay } from '@saidso/relay/start-relay';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';

import { createScriptedAgentService } from '../../dev/scripted/scripted-agent-service';
import {
  FAKE_PLATFORM_ENVIRONMENT,
  startFakePlatforms,
} from '../../dev/server/platforms/start-fake-platforms';
import { createTestRelayClient, TEST_RELAY_KEY } from './start-relay';
import { createTestDirectory } from './test-directory';
import { createScopedTestDevice } from './test-services';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const ZOOM_LINK: MeetingLink = { platform: 'zoom', meetingId: '8412345678' };
export const MEET_LINK: MeetingLink = { platform: 'meet', meetingId: 'abc-defg-hij' };

export function pollValue<Value>(readValue: () => Value) {
  return expect.poll(readValue, { timeout: 50_000, interval: 25 });
}

/** Returns a 440 Hz tone as 16 kHz mono 16-bit PCM. */
export function createTonePcm(durationSeconds: number) {
  const samples = Int16Array.from(
    { length: durationSeconds * 16_000 },
    (_, index) => 8_000 * Math.sin((2 * Math.PI * 440 * index) / 16_000),
  );
  return Buffer.from(samples.buffer);
}

/**
 * Connects the app's real services, the real relay and the fake platforms, on one fake clock.
 * Transcription and analysis are scripted.
 */
export async function startMeetingFixture(environment: Record<string, string> = {}) {
  const device = createScopedTestDevice();
  const { clock } = device;
  const spoolDirectory = await createTestDirectory();
  const platforms = await startFakePlatforms({ clock });
  const logLines: string[] = [];

  const launchRelay = (port: number) =>
    startRelay({
      config: parseConfig({
        ...FAKE_PLATFORM_ENVIRONMENT,
        ...environment,
        RELAY_KEY: TEST_RELAY_KEY,
        PORT: String(port),
        SPOOL_DIRECTORY: spoolDirectory,
      }),
      logger: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }),
      engines: {} as Engines,
      meetingOptions: { clock, endpoints: platforms.endpoints },
      // A pooled connection would fail the first request after a restart.
      middleware: (context, next) => {
        context.header('Connection', 'close');
        return next();
      },
    });
  let relay = await launchRelay(0);
  const url = `http://127.0.0.1:${relay.port}`;
  platforms.zoom.webhookUrl = `${url}/webhooks/zoom`;

  const launchApp = () =>
    createServices({
      device,
      defaultRelay: { url, key: TEST_RELAY_KEY },
      createAgentService: (client) => ({
        ...createScriptedAgentService(),
        ...createRelayMeetingCalls(client),
      }),
    });

  const fixture = {
    clock,
    device,
    logLines,
    spoolDirectory,
    zoom: platforms.zoom,
    meet: platforms.meet,
    relayClient: createTestRelayClient(url),
    services: await launchApp(),

    listSpoolFiles: (suffix = '') =>
      readdirSync(spoolDirectory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && entry.name.endsWith(suffix))
        .map((entry) => join(entry.parentPath, entry.name)),

    async restartRelay(runWhileStopped = async () => {}) {
      await relay.close();
      await runWhileStopped();
      relay = await launchRelay(relay.port);
    },
    async restartApp(runWhileStopped = async () => {}) {
      await fixture.services.close();
      await runWhileStopped();
      fixture.services = await launchApp();
    },

    async sendBot(link: MeetingLink, delayMs = 0) {
      await fixture.services.connections.connectPlatform(link.platform);
      await scheduleBot(fixture.services, {
        link,
        joinAt: new Date(clock.getCurrentTime().getTime() + delayMs),
      });
    },
    /** Synchronizes, and returns the bot with the latest join time. */
    async syncBot() {
      await fixture.services.bots.syncBots();
      return (await fixture.services.stores.meetings.listBots()).at(-1)!;
    },
    async waitForState(state: BotState) {
      await pollValue(fixture.syncBot).toMatchObject({ state });
      return fixture.syncBot();
    },
    async waitForConversation() {
      const { conversationId } = await fixture.waitForState('done');
      await fixture.services.queue.waitUntilIdle();
      return (await fixture.services.stores.conversations.getConversation(conversationId!))!;
    },
  };

  onTestFinished(async () => {
    await fixture.services.close();
    await relay.close();
    platforms.close();
  });
  return fixture;
}

/** Resolves once the bot has asked Zoom for the stream. */
export async function startZoomRequest() {
  const fixture = await startMeetingFixture();
  const meeting = fixture.zoom.getMeeting(ZOOM_LINK.meetingId);
  await fixture.sendBot(ZOOM_LINK);
  await pollValue(() => meeting.botState).toBe('waiting');
  return { fixture, meeting };
}

/** Resolves once the bot is in the call. */
export async function startZoomCall() {
  const { fixture, meeting } = await startZoomRequest();
  await meeting.admitBot();
  await fixture.waitForState('in_call');
  return { fixture, meeting, stream: meeting.stream! };
}
