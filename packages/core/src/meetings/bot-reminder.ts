import type { Device } from '../ports/device';
import type { MeetingBot } from './meeting-bot';

export const MEETINGS_ROUTE = '/settings/meetings';

function getReminderId(bot: MeetingBot): string {
  return `meeting:${bot.id}`;
}

/** Asking Zoom for a stream needs a recent token, which the app sends when the reminder opens it. */
export async function scheduleBotReminder(
  { clock, notifications }: Device,
  bot: MeetingBot,
): Promise<void> {
  if (bot.platform !== 'zoom' || bot.joinAt <= clock.getCurrentTime()) return;
  if ((await notifications.requestPermission()) !== 'granted') return;
  await notifications.scheduleNotification({
    id: getReminderId(bot),
    title: 'Your Zoom meeting is starting',
    body: 'Tap to make sure that the agent joins.',
    route: MEETINGS_ROUTE,
    deliveryTimeMs: bot.joinAt.getTime(),
  });
}

export function cancelBotReminder({ notifications }: Device, bot: MeetingBot): Promise<void> {
  return notifications.cancelNotification(getReminderId(bot));
}
