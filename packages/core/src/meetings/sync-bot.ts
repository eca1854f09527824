import { bytesToHex } from '@noble/hashes/utils.js';
import {
  ADMISSION_TIMEOUT_MS,
  type BotStatus,
  isTerminalState,
  RECORDING_RETENTION_MS,
} from '@saidso/contracts/bots';

import { normalizeError } from '../errors/app-error';
import type { ProcessingServices, Services } from '../services';
import { cancelBotReminder } from './bot-reminder';
import { derivePublicKey } from './chunk-decryption';
import { collectRecording } from './collect-recording';
import { isCancelledBeforeSubmission, type MeetingBot } from './meeting-bot';

export type BotServices = ProcessingServices & Pick<Services, 'connections' | 'queue'>;

/** Idempotent: for a bot that the relay holds, it only delivers a fresh token. */
export function submitBot(
  { agent, connections }: BotServices,
  { id, secret, platform, meetingUrl, joinAt, privateKey }: MeetingBot,
): Promise<BotStatus> {
  return connections.callWithToken(platform, (token) => {
    const publicKey = bytesToHex(derivePublicKey(privateKey));
    return agent.submitBot(
      { id, secret, meetingUrl, joinAt: joinAt.toISOString(), publicKey },
      token,
    );
  });
}

/** Returns null if the relay does not know the bot, and rethrows any other error. */
export function ignoreUnknownBot(error: unknown): null {
  if (normalizeError(error).code !== 'unknown_bot') throw error;
  return null;
}

/** Resolves with null if the relay does not hold the bot and it is too late to submit it. */
async function fetchStatus(
  services: BotServices,
  bot: MeetingBot,
  signal: AbortSignal,
): Promise<BotStatus | null> {
  const status = await services.agent.getBotStatus(bot, signal).catch(ignoreUnknownBot);
  const canJoin = bot.state === 'scheduled' && getAgeMs(services, bot) < ADMISSION_TIMEOUT_MS;
  return status ?? (canJoin ? submitBot(services, bot) : null);
}

function getAgeMs({ device }: BotServices, bot: MeetingBot): number {
  return device.clock.getCurrentTime().getTime() - bot.joinAt.getTime();
}

/** Polling continues for the retention period, in case the wrong relay or replica answered. */
async function markBotMissing(services: BotServices, bot: MeetingBot): Promise<void> {
  const isPending = bot.relayCopy === 'pending';
  const isPermanent = isPending || getAgeMs(services, bot) > RECORDING_RETENTION_MS;
  await services.stores.meetings.updateBot(bot.id, {
    state: 'failed',
    endReason: isPending ? 'missed' : 'expired',
    relayCopy: isPermanent ? 'deleted' : 'stored',
  });
}

export async function saveStatus(
  { device, stores }: BotServices,
  bot: MeetingBot,
  { state: relayState, endReason }: BotStatus,
): Promise<void> {
  const state = relayState === 'done' ? 'processing' : relayState;
  if (state === bot.state && endReason === bot.endReason && bot.relayCopy === 'stored') return;
  await stores.meetings.updateBot(bot.id, { state, endReason, relayCopy: 'stored' });
  if (state !== 'scheduled' && state !== 'joining') await cancelBotReminder(device, bot);
}

/** Copies the relay's state. The relay's copy is deleted only after the result is committed. */
export async function syncBot(
  services: BotServices,
  bot: MeetingBot,
  signal: AbortSignal,
): Promise<void> {
  if (isCancelledBeforeSubmission(bot)) {
    await services.agent.deleteBot(bot, signal).catch(ignoreUnknownBot);
    return services.stores.meetings.deleteBot(bot.id);
  }
  if (bot.state !== 'done') {
    const status = await fetchStatus(services, bot, signal);
    if (!status) return markBotMissing(services, bot);
    await saveStatus(services, bot, status);
    if (status.needsToken) await submitBot(services, bot);
    if (!isTerminalState(status.state)) return;
    if (status.state === 'done') {
      await collectRecording(services, { bot, status, signal });
      services.queue.resumeProcessing();
    }
  }
  await services.agent.deleteBot(bot, signal).catch(ignoreUnknownBot);
  await services.stores.meetings.updateBot(bot.id, { relayCopy: 'deleted' });
}
