import type { ConversationListItem } from '@saidso/core/conversations/conversation-store';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

export function useConversationListQuery(limit: number): UseQueryResult<ConversationListItem[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['conversation-list', limit],
    queryFn: () => stores.conversations.listConversations(limit),
    placeholderData: keepPreviousData,
    meta: { topics: ['conversations', 'insights'] },
  });
}
