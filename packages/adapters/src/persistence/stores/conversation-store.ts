import { CHANGE_TOPICS } from '@saidso/core/change-feed';
import { QUEUED_STATUSES } from '@saidso/core/conversations/conversation';
import type {
  ConversationListItem,
  ConversationStore,
} from '@saidso/core/conversations/conversation-store';
import { desc, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { conversations } from '../schema/conversations';
import { selectConversation, updateConversation } from './transcripts/statements';

export const LIST_ITEM_COLUMNS = {
  id: conversations.id,
  title: conversations.title,
  createdAt: conversations.createdAt,
  durationSec: conversations.durationSec,
  source: conversations.source,
  status: conversations.status,
  errorCode: conversations.errorCode,
  insightCounts: sql`(
    SELECT json_group_object(kind, insight_count) FROM (
      SELECT kind, count(*) AS insight_count FROM insights
      WHERE conversation_id = conversations.id AND NOT dismissed AND NOT suggested
      GROUP BY kind
    )
  )`.mapWith((json: string): ConversationListItem['insightCounts'] => JSON.parse(json)),
};

export function createConversationStore(database: Database): ConversationStore {
  const { reader } = database;
  return {
    async listConversations(limit) {
      return reader
        .select(LIST_ITEM_COLUMNS)
        .from(conversations)
        .orderBy(desc(conversations.createdAt))
        .limit(limit);
    },

    async listQueuedConversations() {
      return reader
        .select({ id: conversations.id, source: conversations.source })
        .from(conversations)
        .where(inArray(conversations.status, QUEUED_STATUSES))
        .orderBy(sql`${conversations.durationSec} * 1000 - ${conversations.transcribedMs}`);
    },

    getConversation: (id) => selectConversation(reader, id),

    async insertConversation(conversation) {
      await database.runTransaction(['conversations'], (transaction) =>
        transaction.insert(conversations).values(conversation),
      );
    },

    updateConversation: (id, changes) =>
      database.runTransaction(['conversations'], (transaction) =>
        updateConversation(transaction, id, changes),
      ),

    async deleteConversation(id) {
      const [conversation] = await database.runTransaction(CHANGE_TOPICS, (transaction) =>
        transaction.delete(conversations).where(eq(conversations.id, id)).returning(),
      );
      return conversation ?? null;
    },
  };
}
