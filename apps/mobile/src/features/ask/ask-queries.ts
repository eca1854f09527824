import { saveQuestion } from '@saidso/core/chat/answer-question';
import type { ChatQuestion, ChatTurn } from '@saidso/core/chat/chat-store';
import { type QuestionSuggestion, suggestQuestions } from '@saidso/core/chat/suggest-questions';
import type { Conversation } from '@saidso/core/conversations/conversation';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';
import { useToday } from '../../providers/useToday';
import { stopAnswer, streamAnswer } from './answer-stream-store';

const TURNS_KEY = 'chat-turns';

interface AskScope {
  /** Null if questions cover the whole library. */
  conversation: Conversation | null;
  isLibraryEmpty: boolean;
}

export function useAskScopeQuery(conversationId: string): UseQueryResult<AskScope> {
  const { conversations } = useServices().stores;
  return useQuery({
    queryKey: ['ask-scope', conversationId],
    queryFn: async () => ({
      conversation: await conversations.getConversation(conversationId),
      isLibraryEmpty: (await conversations.listConversations(1)).length === 0,
    }),
    // A change of scope must not unmount the composer, which holds the draft.
    placeholderData: keepPreviousData,
    meta: { topics: ['conversations'] },
  });
}

export function useChatTurnsQuery(
  conversationId: string | null,
  limit: number,
): UseQueryResult<ChatTurn[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: [TURNS_KEY, conversationId, limit],
    queryFn: () => stores.chat.listTurns(conversationId, limit),
    placeholderData: keepPreviousData,
    meta: { topics: ['chat', 'conversations', 'segments'] },
  });
}

export function useSuggestionsQuery(
  conversationId: string | null,
): UseQueryResult<QuestionSuggestion[]> {
  const { stores } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['question-suggestions', conversationId, today],
    queryFn: () => suggestQuestions(stores, conversationId, today),
    meta: { topics: ['conversations', 'insights', 'tasks'] },
  });
}

export function useAnswerMutation(): UseMutationResult<void, Error, ChatQuestion> {
  const services = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (question) =>
      streamAnswer(services, question, () => client.refetchQueries({ queryKey: [TURNS_KEY] })),
  });
}

/** Succeeds once the question is saved, and leaves its answer streaming. */
export function useQuestionMutation(
  conversationId: string | null,
): UseMutationResult<ChatQuestion, Error, string> {
  const services = useServices();
  const answerMutation = useAnswerMutation();
  return useMutation({
    mutationFn: (text) => saveQuestion(services, text, conversationId),
    onSuccess: (question) => answerMutation.mutate(question),
  });
}

export function useClearChatMutation(
  conversationId: string | null,
): UseMutationResult<void, Error, void> {
  const { stores } = useServices();
  return useMutation({
    onMutate: stopAnswer,
    mutationFn: () => stores.chat.deleteTurns(conversationId),
  });
}
