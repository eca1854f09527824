import type { ConversationListItem } from '../conversations/conversation-store';
import type { Segment } from '../transcripts/segment';
import type { SearchTerms } from './search-terms';

export interface TextMatch {
  conversationId: string;
  text: string;
  /** Null if `text` is the summary. */
  segment: Pick<Segment, 'id' | 'startMs' | 'speaker'> | null;
}

export interface TextSearchStore {
  /** Returns one match for each of the newest `limit` matching conversations. */
  findMatches(terms: SearchTerms, limit: number): Promise<TextMatch[]>;
  /** Removes whatever remains of deleted words, in the index and in the write-ahead log. */
  purgeDeletedTerms(): Promise<void>;
  /** Newest first. */
  listTitles(): Promise<Pick<ConversationListItem, 'id' | 'title'>[]>;
  /** In any order. */
  listConversationsById(ids: string[]): Promise<ConversationListItem[]>;
}
