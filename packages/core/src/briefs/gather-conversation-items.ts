import type { InsightKind } from '@saidso/contracts/analyse';
import type { BriefConversation, ConversationItem } from '@saidso/contracts/brief';

import type { Conversation } from '../conversations/conversation';
import { type Insight, isConfirmedInsight } from '../insights/insight';
import type { Stores } from '../stores';
import { isTaskOpen } from '../tasks/task';
import { getCalendarDate } from '../time/calendar-date';

const ITEM_KIND_BY_INSIGHT_KIND: Record<InsightKind, ConversationItem['kind']> = {
  decision: 'decision',
  followup: 'task',
  question: 'question',
  insight: 'insight',
  quote: 'insight',
};

async function listItems(stores: Stores, conversation: Conversation): Promise<ConversationItem[]> {
  const tasks = await stores.tasks.listConversationTasks(conversation.id);
  const insights = await stores.insights.listInsights(conversation.id);

  // Once a follow-up or question has a task, the task says whether it is still open.
  const trackedInsightIds = new Set(tasks.map((task) => task.insightId));
  const isTracked = ({ id, kind }: Insight): boolean =>
    (kind === 'followup' || kind === 'question') && trackedInsightIds.has(id);
  const currentInsights = insights.filter(
    (insight) => isConfirmedInsight(insight) && !isTracked(insight),
  );
  // A key point would repeat the insight on its segment, even a dismissed or completed one.
  const citedSegmentIds = new Set(
    [...tasks, ...insights.filter(({ suggested, dismissed }) => dismissed || !suggested)].map(
      ({ segmentId }) => segmentId,
    ),
  );
  const keyPoints = conversation.keyPoints.filter(
    ({ segmentId }) => segmentId === null || !citedSegmentIds.has(segmentId),
  );

  return [
    ...tasks.filter(isTaskOpen).map(({ title, segmentId, owner, deadline }): ConversationItem => ({
      kind: 'task',
      text: title,
      segmentId,
      owner,
      deadline,
    })),
    ...currentInsights.map(({ kind, text, segmentId, owner, deadline }) => ({
      kind: ITEM_KIND_BY_INSIGHT_KIND[kind],
      text,
      segmentId,
      owner,
      deadline,
    })),
    ...keyPoints.map(({ text, segmentId }): ConversationItem => ({
      kind: 'insight',
      text,
      segmentId,
      owner: null,
      deadline: null,
    })),
  ];
}

export function serializeConversation(
  { id, createdAt }: Pick<Conversation, 'id' | 'createdAt'>,
  items: ConversationItem[],
): BriefConversation {
  return {
    id,
    recordingDate: getCalendarDate(createdAt),
    recordedAt: createdAt.toISOString(),
    items,
  };
}

/** Collects the decisions, open questions, open tasks and key remarks of each conversation. */
export async function gatherConversationItems(
  stores: Stores,
  conversationIds: string[],
): Promise<BriefConversation[]> {
  const conversations: BriefConversation[] = [];
  for (const id of conversationIds) {
    const conversation = await stores.conversations.getConversation(id);
    if (!conversation) continue;
    conversations.push(serializeConversation(conversation, await listItems(stores, conversation)));
  }
  return conversations;
}
