import type { Conversation } from '@saidso/core/conversations/conversation';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../providers/QueryContent';
import { NoSpeechState } from '../conversation/NoSpeechState';
import { useInsightsQuery } from '../insights/insight-queries';
import { SummaryContent } from './SummaryContent';

export function SummaryTab({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('notes');
  const insightsQuery = useInsightsQuery(conversation.id);
  if (conversation.summary === null) {
    return conversation.status === 'ready' ? (
      <NoSpeechState />
    ) : (
      <EmptyState icon={FileText} title={t('pending.title')} hint={t('pending.hint')}>
        {conversation.transcribedMs > 0 && (
          <Button
            variant="neutral"
            label={t(
              conversation.isTranscribed ? 'pending.transcript' : 'pending.partialTranscript',
            )}
            onPress={() => router.setParams({ tab: 'transcript' })}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <QueryContent query={insightsQuery}>
      {(insights) => <SummaryContent conversation={conversation} insights={insights} />}
    </QueryContent>
  );
}
