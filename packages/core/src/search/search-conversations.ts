import Fuse, { type IFuseOptions } from 'fuse.js';

import type { ConversationListItem } from '../conversations/conversation-store';
import { parseSearchTerms } from './search-terms';
import type { TextMatch, TextSearchStore } from './text-search-store';

/** Fuse matches a longer pattern in parts, any one of which would count as a match. */
const MAX_TITLE_QUERY_LENGTH = 32;

const TITLE_OPTIONS: IFuseOptions<string> = {
  ignoreDiacritics: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  // One wrong character in six.
  threshold: 0.17,
};

export interface SearchResult {
  conversation: ConversationListItem;
  /** Absent if only the title matches. */
  match?: TextMatch;
}

async function searchTitles(
  store: TextSearchStore,
  query: string,
  limit: number,
): Promise<string[]> {
  const conversations = await store.listTitles();
  return new Fuse(
    conversations.map(({ title }) => title),
    TITLE_OPTIONS,
  )
    .search(query.slice(0, MAX_TITLE_QUERY_LENGTH))
    .slice(0, limit)
    .flatMap(({ refIndex }) => conversations[refIndex]?.id ?? []);
}

/** Returns the conversations whose titles match, then those whose text does, newest first. */
export async function searchConversations(
  store: TextSearchStore,
  query: string,
  limit: number,
): Promise<SearchResult[]> {
  const [titleIds, matches] = await Promise.all([
    searchTitles(store, query.trim(), limit),
    store.findMatches(parseSearchTerms(query), limit),
  ]);
  const matchById = new Map(matches.map((match) => [match.conversationId, match]));
  const ids = [...new Set([...titleIds, ...matchById.keys()])].slice(0, limit);
  return (await store.listConversationsById(ids))
    .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
    .map((conversation) => ({ conversation, match: matchById.get(conversation.id) }));
}
