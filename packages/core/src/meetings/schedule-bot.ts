import { bytesToHex } from '@noble/hashes/utils.js';
import { ADMISSION_TIMEOUT_MS } from '@saidso/contracts/bots';
import { createMeetingUrl } from '@saidso/contracts/meeting-link';

import { AppError, normalizeError } from '../errors/app-error';
import type { Device } from '../ports/device';
import type { Services } from '../services';
import type { BotInput } from './bot-input';
import { scheduleBotReminder } from './bot-reminder';
import type { MeetingBot } from './meeting-bot';
import { saveStatus, submitBot } from './sync-bot';

const KEY_BYTES = 32;

/** The relay may have received the request, so the bot is kept and the tracker submits it again. */
const TRANSPORT_ERROR_CODES = new Set([
  'offline',
  'relay_unreachable',
  'timeout',
  'unexpected_status',
]);

function createBot({ clock, cryptography }: Device, { link, joinAt }: BotInput): MeetingBot {
  return {
    id: cryptography.generateUuid(),
    platform: link.platform,
    meetingUrl: createMeetingUrl(link),
    joinAt: joinAt ?? clock.getCurrentTime(),
    state: 'scheduled',
    endReason: null,
    conversationId: null,
    relayCopy: 'pending',
    secret: bytesToHex(cryptography.generateRandomBytes(KEY_BYTES)),
    privateKey: bytesToHex(cryptography.generateRandomBytes(KEY_BYTES)),
  };
}

function isSameOccurrence(existingBot: MeetingBot, newBot: MeetingBot, now: Date): boolean {
  if (existingBot.meetingUrl !== newBot.meetingUrl || existingBot.endReason) return false;
  const activeAtMs = Math.max(existingBot.joinAt.getTime(), now.getTime());
  return Math.abs(activeAtMs - newBot.joinAt.getTime()) < ADMISSION_TIMEOUT_MS;
}

export async function scheduleBot(services: Services, input: BotInput): Promise<void> {
  const { bots, device, stores } = services;
  const bot = createBot(device, input);
  await bots.runExclusive(async () => {
    const now = device.clock.getCurrentTime();
    if ((await stores.meetings.listBots()).some((other) => isSameOccurrence(other, bot, now))) {
      throw new AppError('duplicate_bot', 'An active bot has the same meetingUrl and joinAt');
    }
    // The private key is committed before the relay can record anything with its public key.
    await stores.meetings.insertBot(bot);
    const status = await submitBot(services, bot).catch(async (error: unknown) => {
      if (TRANSPORT_ERROR_CODES.has(normalizeError(error).code)) return null;
      await stores.meetings.deleteBot(bot.id);
      throw error;
    });
    if (status) await saveStatus(services, bot, status);
  });
  await scheduleBotReminder(device, bot);
}
