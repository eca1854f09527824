import type { ChatAnswer } from '@saidso/core/chat/chat-store';
import { parseMarkdown } from '@saidso/core/export/create-document';
import { renderPlainTextBlocks } from '@saidso/core/export/render-plain-text';
import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipScroller } from '../../components/ChipScroller';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toast-store';
import { useServices } from '../../providers/services-context';
import { AnswerBubble } from './AnswerBubble';
import { CitationChip } from './CitationChip';

interface SavedAnswerProps {
  answer: ChatAnswer;
  onRetry: () => void;
}

export function SavedAnswer({
  answer: { text, citations, engine },
  onRetry,
}: SavedAnswerProps): ReactNode {
  const { t } = useTranslation('ask');
  const { clipboard } = useServices().device;
  const copyMutation = useMutation({
    mutationFn: () => clipboard.copyText(renderPlainTextBlocks(parseMarkdown(text))),
    onSuccess: () => showToast({ message: t('copied') }),
  });
  const hasCitations = citations.length > 0;
  return (
    <>
      <AnswerBubble markdown={text} />
      {hasCitations && (
        <ChipScroller>
          {citations.map((citation) => (
            <CitationChip
              key={citation.segment?.id ?? citation.conversationId}
              citation={citation}
            />
          ))}
        </ChipScroller>
      )}
      <View className="flex-row items-center pr-4 pl-2">
        <IconButton variant="plain" icon={Copy} label={t('copy')} onPress={copyMutation.mutate} />
        <IconButton variant="plain" icon={RotateCw} label={t('askAgain')} onPress={onRetry} />
        {hasCitations && engine && (
          <AppText variant="caption" color="muted" numberOfLines={2} className="ml-2 flex-1">
            {t(`engine.${engine.kind}`, { model: engine.model })}
          </AppText>
        )}
      </View>
    </>
  );
}
