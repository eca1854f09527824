import type { Conversation } from '../conversations/conversation';
import type { Insight } from '../insights/insight';
import type { Services } from '../services';
import type { Segment } from '../transcripts/segment';
import type { Task } from './task';

export type TaskSourceIds = Partial<Pick<Task, 'conversationId' | 'insightId' | 'segmentId'>>;

/** A member is null if the task never had it, or if it was deleted. */
export interface TaskSource {
  conversation: Conversation | null;
  insight: Insight | null;
  segment: Segment | null;
}

/** An insight implies its segment, and either implies its conversation. */
export async function loadTaskSource(
  { stores }: Services,
  ids: TaskSourceIds,
): Promise<TaskSource> {
  const insight = ids.insightId ? await stores.insights.getInsight(ids.insightId) : null;
  const segmentId = ids.segmentId ?? insight?.segmentId;
  const segment = segmentId ? await stores.segments.getSegment(segmentId) : null;
  const conversationId = (insight ?? segment ?? ids).conversationId;
  const conversation = conversationId
    ? await stores.conversations.getConversation(conversationId)
    : null;
  return { conversation, insight, segment };
}
