import type { InsightKind } from '@saidso/contracts/analyse';

import type { Conversation, ConversationChanges, NewConversation } from './conversation';

export interface ConversationListItem extends Pick<
  Conversation,
  'id' | 'title' | 'createdAt' | 'durationSec' | 'source' | 'status' | 'errorCode'
> {
  /** Excludes dismissed and suggested insights. */
  insightCounts: Partial<Record<InsightKind, number>>;
}

export interface ConversationStore {
  /** Newest first. */
  listConversations(limit: number): Promise<ConversationListItem[]>;
  /** Ordered by the audio left to transcribe, so that a long import delays nothing short. */
  listQueuedConversations(): Promise<Pick<Conversation, 'id' | 'source'>[]>;
  getConversation(id: string): Promise<Conversation | null>;
  insertConversation(conversation: NewConversation): Promise<void>;
  /** Does nothing if the conversation was deleted. */
  updateConversation(id: string, changes: ConversationChanges): Promise<void>;
  /** Deletes every row derived from the conversation, and returns the deleted conversation. */
  deleteConversation(id: string): Promise<Conversation | null>;
}
