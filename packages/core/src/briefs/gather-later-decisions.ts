import type { BriefConversation, ConversationItem } from '@saidso/contracts/brief';

import type { Stores } from '../stores';
import { serializeConversation } from './gather-conversation-items';
import { listStems } from './suggest-conversations';

const MAX_DECISION_COUNT = 50;

function getSharedFraction(text: string, linkedStems: Set<string>): number {
  const stems = listStems(text);
  return stems.filter((stem) => linkedStems.has(stem)).length / Math.max(stems.length, 1);
}

/**
 * Finds the decisions of later, unlinked conversations that are closest in wording to the linked
 * conversations' decisions. The relay determines which of them replace one.
 */
export async function gatherLaterDecisions(
  { insights, retrieval }: Stores,
  linkedIds: string[],
): Promise<BriefConversation[]> {
  const linkedDecisions = await insights.listConfirmedInsights(linkedIds, 'decision');
  const conversations = await retrieval.listConversations();
  const oldest = conversations.find(({ id }) => id === linkedDecisions.at(-1)?.conversationId);
  if (!oldest) return [];

  const laterConversations = conversations.filter(
    ({ id, createdAt }) => createdAt > oldest.createdAt && !linkedIds.includes(id),
  );
  const laterIds = laterConversations.map(({ id }) => id);
  const linkedStems = new Set(linkedDecisions.flatMap(({ text }) => listStems(text)));
  const decisions = (await insights.listConfirmedInsights(laterIds, 'decision'))
    .map((decision) => ({ ...decision, score: getSharedFraction(decision.text, linkedStems) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_DECISION_COUNT);

  return laterConversations.flatMap((conversation) => {
    const items = decisions
      .filter(({ conversationId }) => conversationId === conversation.id)
      .map(({ text, segmentId }): ConversationItem => ({
        kind: 'decision',
        text,
        segmentId,
        owner: null,
        deadline: null,
      }));
    return items.length > 0 ? serializeConversation(conversation, items) : [];
  });
}
