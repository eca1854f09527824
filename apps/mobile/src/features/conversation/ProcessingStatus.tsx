import type { Conversation } from '@saidso/core/conversations/conversation';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { describeErrorCode } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { useRetryMutation } from './conversation-queries';

export function ProcessingStatus({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['conversation', 'common']);
  const { id, status, errorCode } = conversation;
  const { queue } = useServices();
  const waitReason = useStore(queue.state, (state) => state.waitReason);
  const progress = useStore(queue.state, (state) => state.progressByConversationId[id] ?? 0);
  const retryMutation = useRetryMutation(id);

  if (status === 'failed') {
    return (
      <Banner tone="danger" message={describeErrorCode(errorCode ?? 'unexpected')}>
        <Button
          size="compact"
          label={t('common:retry')}
          isLoading={retryMutation.isPending}
          onPress={retryMutation.mutate}
        />
      </Banner>
    );
  }
  if (status === 'pending' && waitReason) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={describeErrorCode(waitReason)}
        message={t(waitReason === 'offline' ? 'waitingOffline' : 'waitingHint')}
      />
    );
  }
  if (status === 'transcribing' || status === 'analysing') {
    return <ProgressBar fraction={progress} label={t(`status.${status}`)} />;
  }
  return null;
}
