import type { ChatTurn } from '@saidso/core/chat/chat-store';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeErrorCode } from '../../providers/describe-error';
import { useAnswerStream } from './answer-stream-store';
import { AnswerBubble } from './AnswerBubble';
import { useAnswerMutation } from './ask-queries';
import { SavedAnswer } from './SavedAnswer';

export function ChatTurnView({
  turn: { question, answer, errorCode },
}: {
  turn: ChatTurn;
}): ReactNode {
  const { t } = useTranslation(['ask', 'common']);
  const answerMutation = useAnswerMutation();
  const streamedText = useAnswerStream((stream) =>
    stream.questionId === question.id ? stream.text : null,
  );
  const isStreaming = streamedText !== null;
  const hasFailed = errorCode !== null && errorCode !== 'aborted';
  const retryQuestion = (): void => answerMutation.mutate(question);
  return (
    <View className="gap-3 pt-2 pb-3">
      <View className="mr-4 ml-14 self-end rounded-2xl rounded-br-sm bg-primary px-4 py-3">
        <AppText selectable color="onPrimary">
          {question.text}
        </AppText>
      </View>
      <View aria-live="polite" aria-busy={isStreaming} className="gap-1">
        {isStreaming && <AnswerBubble markdown={streamedText} />}
        {!isStreaming && answer && <SavedAnswer answer={answer} onRetry={retryQuestion} />}
        {!isStreaming && (hasFailed || !answer) && (
          <Banner
            className="mx-4"
            tone={hasFailed ? 'warning' : 'secondary'}
            message={hasFailed ? describeErrorCode(errorCode) : t('stopped')}
          >
            <Button
              variant="neutral"
              size="compact"
              icon={RotateCw}
              label={t('common:retry')}
              onPress={retryQuestion}
            />
          </Banner>
        )}
      </View>
    </View>
  );
}
