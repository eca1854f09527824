import {
  getDisplayStatus,
  TONE_BY_DISPLAY_STATUS,
} from '@saidso/adapters/presenters/conversation-status';
import type { ConversationListItem } from '@saidso/core/conversations/conversation-store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { describeErrorCode } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { ProcessingProgress } from '../conversation/ProcessingProgress';

function WaitReasonText(): ReactNode {
  const { t } = useTranslation('conversation');
  const waitReason = useStore(useServices().queue.state, (state) => state.waitReason);
  return (
    <AppText variant="caption" color="secondary">
      {waitReason ? describeErrorCode(waitReason) : t('queued')}
    </AppText>
  );
}

/** Shows the progress of an unfinished conversation, or why there is none. */
export function RowStatus({ conversation }: { conversation: ConversationListItem }): ReactNode {
  const { id, status, errorCode } = conversation;
  switch (status) {
    case 'pending':
      return <WaitReasonText />;
    case 'transcribing':
    case 'analysing':
      return <ProcessingProgress conversationId={id} status={status} />;
    case 'failed':
      return (
        <AppText
          variant="caption"
          color={TONE_BY_DISPLAY_STATUS[getDisplayStatus(conversation)]}
          numberOfLines={2}
        >
          {describeErrorCode(errorCode ?? 'unexpected')}
        </AppText>
      );
    case 'recording':
    case 'ready':
      return null;
  }
}
