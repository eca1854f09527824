import { roundDurationToSeconds } from '../audio/stored-audio';
import type { Services } from '../services';
import { createBotConversation } from './bot-conversation';
import type { MeetingBot } from './meeting-bot';
import { sanitizeParticipantName } from './participant-names';

/** Saves Meet's own transcript of the bot's meeting as a conversation without audio. */
export async function importMeetTranscript(
  { agent, connections, device, queue, stores }: Services,
  bot: MeetingBot,
): Promise<void> {
  const occurrence = { meetingUrl: bot.meetingUrl, joinAt: bot.joinAt.toISOString() };
  const { startedAt, language, segments } = await connections.callWithToken('meet', (token) =>
    agent.getMeetTranscript(occurrence, token),
  );
  const durationMs = segments.reduce((maxMs, { endMs }) => Math.max(maxMs, endMs), 0);
  const conversation = {
    ...(await createBotConversation(device, bot, new Date(startedAt))),
    durationSec: roundDurationToSeconds(durationMs),
    transcribedMs: durationMs,
    isTranscribed: true,
    language,
  };
  await stores.meetings.completeBot(bot.id, {
    conversation,
    speakerTurns: [],
    segments: segments.map((segment) => ({
      ...segment,
      id: device.cryptography.generateUuid(),
      conversationId: conversation.id,
      speaker: sanitizeParticipantName(segment.speaker ?? ''),
    })),
  });
  queue.resumeProcessing();
}
