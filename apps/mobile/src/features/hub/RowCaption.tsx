import { formatDate, formatTime, getDurationLabel } from '@saidso/adapters/presenters/format-time';
import type { ConversationListItem } from '@saidso/core/conversations/conversation-store';
import type { CalendarDate } from '@saidso/core/time/calendar-date';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';

/** Indexed by a conversation's age in calendar days. */
const RELATIVE_DAYS = ['today', 'yesterday'] as const;

interface RowCaptionProps {
  conversation: ConversationListItem;
  today: CalendarDate;
}

export function RowCaption({ conversation, today }: RowCaptionProps): ReactNode {
  const { t } = useTranslation('hub');
  const { createdAt, durationSec, status } = conversation;
  const startOfToday = parseISO(today);
  const relativeDay = RELATIVE_DAYS[differenceInCalendarDays(startOfToday, createdAt)];
  const day = relativeDay ? t(`days.${relativeDay}`) : formatDate(createdAt, startOfToday);
  const duration = getDurationLabel(durationSec);
  return (
    <AppText variant="caption" color="muted">
      {`${day}, ${formatTime(createdAt)}`}
      {status !== 'recording' && ` · ${t(`duration.${duration.unit}`, { ...duration })}`}
    </AppText>
  );
}
