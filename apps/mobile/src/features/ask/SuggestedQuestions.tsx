import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useQuestionMutation, useSuggestionsQuery } from './ask-queries';

export function SuggestedQuestions({
  conversationId,
}: {
  conversationId: string | null;
}): ReactNode {
  const { t } = useTranslation('ask');
  const { data: suggestions = [] } = useSuggestionsQuery(conversationId);
  const questionMutation = useQuestionMutation(conversationId);
  const questions = suggestions.map(({ kind, subject }) => t(`suggestions.${kind}`, { subject }));
  return (
    <EmptyState
      icon={MessageCircle}
      title={t(conversationId ? 'start.scopedTitle' : 'start.title')}
      hint={t('start.hint')}
    >
      {questions.map((question) => (
        <PressableCard
          key={question}
          className="py-3"
          disabled={questionMutation.isPending}
          onPress={() => questionMutation.mutate(question)}
        >
          <AppText variant="detail" numberOfLines={2}>
            {question}
          </AppText>
        </PressableCard>
      ))}
    </EmptyState>
  );
}
