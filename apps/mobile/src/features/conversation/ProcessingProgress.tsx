import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../providers/services-context';

interface ProcessingProgressProps {
  conversationId: string;
  status: 'transcribing' | 'analysing';
  isConverting?: boolean;
}

export function ProcessingProgress({
  conversationId,
  status,
  isConverting = false,
}: ProcessingProgressProps): ReactNode {
  const { t } = useTranslation(['conversation', 'transcript']);
  const percent = useStore(useServices().queue.state, (state) =>
    Math.round((state.progressByConversationId[conversationId] ?? 0) * 100),
  );
  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="caption" color="secondary" className="tabular-nums">
        {t(`transcript:progress.${isConverting ? 'converting' : status}`, { percent })}
      </AppText>
      <ProgressBar fraction={percent / 100} label={t(`status.${status}`)} />
    </View>
  );
}
