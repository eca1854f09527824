import { extractTopicWords } from '@saidso/contracts/question-terms';
import { stemmer } from 'stemmer';

import type { RetrievedSegment } from '../search/retrieval-store';
import { retrieveSegments } from '../search/retrieve-segments';
import type { Services } from '../services';

const MAX_SUGGESTION_COUNT = 4;

/** Numbers and periods of time occur in conversations on any subject. */
const QUANTITY_PATTERN =
  /^(?:\d+|one|two|three|four|five|six|seven|eight|nine|ten|percent|(?:hour|day|week|month|year)s?)$/;

export function listStems(text: string): string[] {
  return extractTopicWords(text)
    .filter((word) => !QUANTITY_PATTERN.test(word))
    .map(stemmer);
}

/** Returns the best segment of each conversation that is about `meetingText`, the best first. */
export async function suggestConversations(
  services: Services,
  meetingText: string,
  signal?: AbortSignal,
): Promise<RetrievedSegment[]> {
  const meetingStems = new Set(listStems(meetingText));
  const segmentByConversationId = new Map<string, RetrievedSegment>();
  for (const segment of await retrieveSegments(services, { text: meetingText }, signal)) {
    const { conversationId, title, speaker, text } = segment;
    // Retrieval returns its nearest segments even if the library has nothing on the subject.
    const sharesWord = listStems([title, speaker, text].join(' ')).some((stem) =>
      meetingStems.has(stem),
    );
    if (sharesWord && !segmentByConversationId.has(conversationId)) {
      segmentByConversationId.set(conversationId, segment);
    }
  }
  return [...segmentByConversationId.values()].slice(0, MAX_SUGGESTION_COUNT);
}
