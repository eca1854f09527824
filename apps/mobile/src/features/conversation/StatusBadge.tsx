import { TONE_BY_CONVERSATION_STATUS } from '@saidso/adapters/presenters/conversation-status';
import type { ConversationStatus } from '@saidso/core/conversations/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

export function StatusBadge({ status }: { status: ConversationStatus }): ReactNode {
  const { t } = useTranslation('conversation');
  return <Badge label={t(`status.${status}`)} tone={TONE_BY_CONVERSATION_STATUS[status]} />;
}
