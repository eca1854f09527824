import type { Conversation } from '@saidso/core/conversations/conversation';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { NoticeArea } from '../../components/NoticeArea';
import { describeErrorCode } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { RelaySettingsButton } from '../settings/RelaySettingsButton';
import { KeepTranscriptButton } from '../transcript/KeepTranscriptButton';
import { DamagedAudioBanner } from './DamagedAudioBanner';
import { FailureBanner } from './FailureBanner';
import { ProcessingProgress } from './ProcessingProgress';

interface StatusProps {
  conversation: Conversation;
}

function QueueStatus({ conversation }: StatusProps): ReactNode {
  const { t } = useTranslation(['conversation', 'transcript']);
  const { id, status } = conversation;
  const { queue } = useServices();
  const waitReason = useStore(queue.state, (state) => state.waitReason);

  // `AnalysisFailure` shows a failure after the transcription.
  if (status === 'failed')
    return !conversation.isTranscribed && <FailureBanner conversation={conversation} />;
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
  if (status === 'pending') {
    return (
      <AppText variant="caption" color="secondary">
        {t('queued')}
      </AppText>
    );
  }
  if (status !== 'transcribing' && status !== 'analysing') return null;
  return (
    <ProcessingProgress
      conversationId={id}
      status={status}
      isConverting={conversation.conversion === 'required'}
    />
  );
}

export function ProcessingStatus({ conversation }: StatusProps): ReactNode {
  return (
    <NoticeArea>
      <QueueStatus conversation={conversation} />
      <DamagedAudioBanner conversation={conversation} />
    </NoticeArea>
  );
}
