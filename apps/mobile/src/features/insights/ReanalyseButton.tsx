import { type Conversation, QUEUED_STATUSES } from '@saidso/core/conversations/conversation';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useRetryMutation } from '../conversation/conversation-queries';

export function ReanalyseButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('insights');
  // The queue resumes a transcribed conversation at its analysis.
  const retryMutation = useRetryMutation(conversation.id);
  if (conversation.summary === null) return null;
  return (
    <View className="items-center gap-2 p-4 pb-8">
      <Button
        variant="neutral"
        size="compact"
        icon={RefreshCw}
        label={t('analyseAgain.action')}
        isLoading={QUEUED_STATUSES.includes(conversation.status)}
        onPress={retryMutation.mutate}
      />
      <AppText variant="caption" color="muted" className="text-center">
        {t('analyseAgain.hint')}
      </AppText>
    </View>
  );
}
