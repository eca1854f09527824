import { MEETING_PLATFORMS, type MeetingPlatform } from '@saidso/contracts/meeting-link';

import type { Services } from '../services';
import { cancelBotReminder } from './bot-reminder';
import type { MeetingBot } from './meeting-bot';
import { ignoreUnknownBot } from './sync-bot';

/** Removes the bot from the device only. Its conversation is kept. */
export async function removeBot({ device, stores }: Services, bot: MeetingBot): Promise<void> {
  await cancelBotReminder(device, bot);
  await stores.meetings.deleteBot(bot.id);
}

/** Cancels the bot or makes it leave its call. Whatever it recorded is still collected. */
export function stopBot(services: Services, { id }: MeetingBot): Promise<void> {
  const { agent, bots, device, stores } = services;
  return bots.runExclusive(async () => {
    const bot = (await stores.meetings.listBots()).find((storedBot) => storedBot.id === id);
    if (!bot || bot.state === 'done') return;
    if (bot.relayCopy === 'pending') {
      await stores.meetings.updateBot(id, { endReason: 'cancelled' });
      return cancelBotReminder(device, bot);
    }
    const status = await agent.stopBot(bot).catch(ignoreUnknownBot);
    if (status && status.state !== 'failed') return;
    if (status) await agent.deleteBot(bot);
    await removeBot(services, bot);
  });
}

/**
 * Stops the platform's bots and revokes its tokens. Resolves with false if the
 * platform did not confirm the revocation.
 */
export async function disconnectPlatform(
  services: Services,
  platform: MeetingPlatform,
): Promise<boolean> {
  for (const bot of await services.stores.meetings.listBots()) {
    if (bot.platform === platform && bot.endReason === null) await stopBot(services, bot);
  }
  return services.connections.revokeTokens(platform);
}

/**
 * Deletes every bot and recording from the relay, and revokes and removes both platforms' tokens.
 * Resolves with false if the relay or a platform did not confirm all of it.
 */
export async function cancelAllBots(services: Services): Promise<boolean> {
  const { agent, bots, connections, stores } = services;
  async function deleteBot(bot: MeetingBot): Promise<boolean> {
    if (bot.relayCopy !== 'deleted') await agent.deleteBot(bot).catch(ignoreUnknownBot);
    await removeBot(services, bot);
    return true;
  }

  const confirmations = await bots.runExclusive(async () => {
    const storedBots = await stores.meetings.listBots();
    return Promise.all([
      ...storedBots.map((bot) => deleteBot(bot).catch(() => false)),
      ...MEETING_PLATFORMS.map((platform) => connections.revokeTokens(platform)),
    ]);
  });
  return confirmations.every(Boolean);
}
