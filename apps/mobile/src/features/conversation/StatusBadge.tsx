import {
  type DisplayStatus,
  TONE_BY_DISPLAY_STATUS,
} from '@saidso/adapters/presenters/conversation-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

export function StatusBadge({ status }: { status: DisplayStatus }): ReactNode {
  const { t } = useTranslation('conversation');
  return <Badge label={t(`status.${status}`)} tone={TONE_BY_DISPLAY_STATUS[status]} />;
}
