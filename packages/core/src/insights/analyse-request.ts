import type { AnalyseRequest } from '@saidso/contracts/analyse';

import type { Conversation } from '../conversations/conversation';
import { getCalendarDate } from '../time/calendar-date';
import type { Segment } from '../transcripts/segment';

export function createAnalyseRequest(
  conversation: Conversation,
  segments: Segment[],
): AnalyseRequest {
  return {
    segments: segments.map(({ id, startMs, endMs, speaker, text }) => ({
      id,
      startMs,
      endMs,
      speaker,
      text,
    })),
    noteStyle: conversation.noteStyle,
    recordingDate: getCalendarDate(conversation.createdAt),
    language: conversation.language ?? undefined,
  };
}
