import {
  getDisplayStatus,
  TONE_BY_DISPLAY_STATUS,
} from '@saidso/adapters/presenters/conversation-status';
import type { Conversation } from '@saidso/core/conversations/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeErrorCode } from '../../providers/describe-error';
import { RelaySettingsButton } from '../settings/RelaySettingsButton';
import { KeepTranscriptButton } from '../transcript/KeepTranscriptButton';
import { useRetranscribeMutation } from '../transcript/transcript-queries';
import { useRetryMutation } from './conversation-queries';
import { LanguageSetupButton } from './LanguageSetupButton';

export function FailureBanner({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['transcript', 'common']);
  const { id, errorCode, isTranscribed } = conversation;
  const retryMutation = useRetryMutation(id);
  const retranscribeMutation = useRetranscribeMutation(id);
  return (
    <Banner
      tone={TONE_BY_DISPLAY_STATUS[getDisplayStatus(conversation)]}
      message={describeErrorCode(errorCode ?? 'unexpected')}
    >
      <Button
        size="compact"
        label={t('common:retry')}
        isLoading={retryMutation.isPending}
        onPress={retryMutation.mutate}
      />
      {errorCode === 'unsupported_language' && !isTranscribed && (
        <Button
          size="compact"
          variant="neutral"
          label={t('transcribeAsEnglish')}
          isLoading={retranscribeMutation.isPending}
          onPress={() => retranscribeMutation.mutate('en')}
        />
      )}
      {(errorCode === 'unsupported_language' || errorCode === 'language_model_required') && (
        <LanguageSetupButton needsSpeechModel={errorCode === 'unsupported_language'} />
      )}
      {errorCode === 'invalid_relay_key' && <RelaySettingsButton />}
      {conversation.isRetranscribing && <KeepTranscriptButton conversationId={id} />}
    </Banner>
  );
}
