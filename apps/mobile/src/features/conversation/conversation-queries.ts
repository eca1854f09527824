import { changeConversationDate } from '@saidso/core/conversations/change-conversation-date';
import type { Conversation } from '@saidso/core/conversations/conversation';
import { deleteConversation } from '@saidso/core/conversations/delete-conversation';
import { renameConversation } from '@saidso/core/conversations/rename-conversation';
import { retryConversation } from '@saidso/core/conversations/retry-conversation';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { navigateBack } from '../../components/navigate-back';
import { useServices } from '../../providers/services-context';

export function useConversationQuery(id: string): UseQueryResult<Conversation | null> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['conversation', id],
    queryFn: () => stores.conversations.getConversation(id),
    meta: { topics: ['conversations'] },
  });
}

export function useRenameMutation(id: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (title) => renameConversation(services, id, title) });
}

export function useChangeDateMutation(id: string): UseMutationResult<void, Error, Date> {
  const services = useServices();
  return useMutation({
    mutationFn: (date) => changeConversationDate(services, id, date),
    meta: { hasInlineError: true },
  });
}

export function useRetryMutation(id: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => retryConversation(services, id) });
}

export function useDeleteMutation(id: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => deleteConversation(services, id),
    onSuccess: navigateBack,
  });
}
