import type { NewConversation } from '../conversations/conversation';
import type { Device } from '../ports/device';
import { readPreferences } from '../settings/preferences';
import type { MeetingBot } from './meeting-bot';

/** Analysis replaces the title. */
const TITLE_BY_PLATFORM = { zoom: 'Zoom meeting', meet: 'Google Meet call' };

export async function createBotConversation(
  device: Device,
  bot: MeetingBot,
  createdAt: Date,
): Promise<NewConversation> {
  return {
    id: device.cryptography.generateUuid(),
    title: TITLE_BY_PLATFORM[bot.platform],
    createdAt,
    source: 'bot',
    format: 'aac',
    status: 'pending',
    noteStyle: (await readPreferences(device.preferences)).defaultNoteStyle,
  };
}
