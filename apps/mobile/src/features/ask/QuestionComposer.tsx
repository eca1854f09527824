import { MAX_QUESTION_LENGTH } from '@saidso/contracts/ask';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '../../components/Composer';
import { stopAnswer, useAnswerStream } from './answer-stream-store';
import { useQuestionMutation } from './ask-queries';

export function QuestionComposer({ conversationId }: { conversationId: string | null }): ReactNode {
  const { t } = useTranslation('ask');
  const [draft, setDraft] = useState('');
  const isAnswering = useAnswerStream((stream) => stream.questionId !== null);
  const questionMutation = useQuestionMutation(conversationId);
  return (
    <Composer
      label={t('composer.label')}
      sendLabel={t('composer.send')}
      stopLabel={t('composer.stop')}
      value={draft}
      maxLength={MAX_QUESTION_LENGTH}
      isBusy={isAnswering || questionMutation.isPending}
      onChangeText={setDraft}
      onSend={() => questionMutation.mutate(draft, { onSuccess: () => setDraft('') })}
      onStop={stopAnswer}
    />
  );
}
