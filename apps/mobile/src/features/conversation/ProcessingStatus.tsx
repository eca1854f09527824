import type { Conversation } from '@saidso/core/conversations/conversation';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { describeErrorCode } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { RelaySettingsButton } from '../settings/RelaySettingsButton';
import { KeepTranscriptButton } from '../transcript/KeepTranscriptButton';
import { DamagedAudioBanner } from './DamagedAudioBanner';
import { FailureBanner } from './FailureBanner';

interface StatusProps {
  conversation: Conversation;
}

function QueueStatus({ conversation }: StatusProps): ReactNode {
  const { t } = useTranslation(['conversation', 'transcript']);
  const { id, status } = conversation;
  const { queue } = useServices();
  const waitReason = useStore(queue.state, (state) => state.waitReason);
  const progress = useStore(queue.state, (state) => state.progressByConversationId[id] ?? 0);

  if (status === 'failed') return <FailureBanner conversation={conversation} />;
  if (status === 'pending' && waitReason) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={describeErrorCode(waitReason)}
        message={t(
          waitReason === 'offline' && !conversation.isTranscribed
            ? 'waitingOffline'
            : 'waitingHint',
        )}
      >
        {(waitReason === 'relay_not_configured' || waitReason === 'relay_unreachable') && (
          <RelaySettingsButton />
        )}
        {conversation.isRetranscribing && <KeepTranscriptButton conversationId={id} />}
      </Banner>
    );
  }
  if (status !== 'transcribing' && status !== 'analysing') return null;
  const step = conversation.conversion === 'required' ? 'converting' : status;
  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="caption" color="secondary" className="tabular-nums">
        {t(`transcript:progress.${step}`, { percent: Math.round(progress * 100) })}
      </AppText>
      <ProgressBar fraction={progress} label={t(`status.${status}`)} />
    </View>
  );
}

export function ProcessingStatus({ conversation }: StatusProps): ReactNode {
  return (
    <>
      <QueueStatus conversation={conversation} />
      <DamagedAudioBanner conversation={conversation} />
    </>
  );
}
