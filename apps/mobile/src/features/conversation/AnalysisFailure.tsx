import type { Conversation } from '@saidso/core/conversations/conversation';
import type { ReactNode } from 'react';

import { NoticeArea } from '../../components/NoticeArea';
import { useConversationParams } from './conversation-route';
import { FailureBanner } from './FailureBanner';

/** Appears only in the tabs that need the analysis: on a small phone it would hide the transcript. */
export function AnalysisFailure({ conversation }: { conversation: Conversation }): ReactNode {
  const { tab } = useConversationParams();
  if (conversation.status !== 'failed' || !conversation.isTranscribed) return null;
  if (tab !== 'summary' && tab !== 'insights') return null;
  return (
    <NoticeArea>
      <FailureBanner conversation={conversation} />
    </NoticeArea>
  );
}
