import type { ConversationListItem } from '@saidso/core/conversations/conversation-store';
import { searchConversations, type SearchResult } from '@saidso/core/search/search-conversations';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

export const PAGE_SIZE = 30;

export function useConversationListQuery(limit: number): UseQueryResult<ConversationListItem[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['conversation-list', limit],
    queryFn: () => stores.conversations.listConversations(limit),
    placeholderData: keepPreviousData,
    meta: { topics: ['conversations', 'insights'] },
  });
}

export function useConversationsByIdQuery(ids: string[]): UseQueryResult<ConversationListItem[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['linked-conversations', ids],
    queryFn: () => stores.textSearch.listConversationsById(ids),
    placeholderData: keepPreviousData,
    meta: { topics: ['conversations'] },
  });
}

export function useSearchResultsQuery(
  searchText: string,
  limit: number,
): UseQueryResult<SearchResult[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['search-results', searchText, limit],
    queryFn: () => searchConversations(stores.textSearch, searchText, limit),
    placeholderData: keepPreviousData,
    meta: { topics: ['conversations', 'insights', 'segments'] },
  });
}
