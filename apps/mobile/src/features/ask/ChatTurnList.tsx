import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { QueryContent } from '../../providers/QueryContent';
import { useChatTurnsQuery } from './ask-queries';
import { ChatTurnView } from './ChatTurnView';
import { SuggestedQuestions } from './SuggestedQuestions';

const PAGE_SIZE = 15;

export function ChatTurnList({ conversationId }: { conversationId: string | null }): ReactNode {
  const { t } = useTranslation('ask');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [viewportHeight, setViewportHeight] = useState(0);
  const query = useChatTurnsQuery(conversationId, limit + 1);
  const scrollView = useRef<ScrollView>(null);
  const revealedQuestionId = useRef<string>(null);

  /** The last turn is as tall as the viewport, so its answer is read from the top as it grows. */
  function revealLastTurn(questionId: string, { nativeEvent }: LayoutChangeEvent): void {
    if (revealedQuestionId.current === questionId) return;
    revealedQuestionId.current = questionId;
    const { y } = nativeEvent.layout;
    // The native content size is updated after the layout event.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated: false }));
  }

  return (
    <QueryContent query={query}>
      {(turns) => {
        const lastTurn = turns.at(-1);
        if (!lastTurn) return <SuggestedQuestions conversationId={conversationId} />;
        return (
          <ScrollView
            ref={scrollView}
            className="flex-1"
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          >
            {turns.length > limit && (
              <Button
                variant="text"
                size="compact"
                label={t('showEarlier')}
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
            {turns.slice(-limit, -1).map((turn) => (
              <ChatTurnView key={turn.question.id} turn={turn} />
            ))}
            <View
              key={lastTurn.question.id}
              style={{ minHeight: viewportHeight }}
              onLayout={(event) => revealLastTurn(lastTurn.question.id, event)}
            >
              <ChatTurnView turn={lastTurn} />
            </View>
          </ScrollView>
        );
      }}
    </QueryContent>
  );
}
