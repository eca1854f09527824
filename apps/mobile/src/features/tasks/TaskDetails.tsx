import { getDeadlineLabel } from '@saidso/adapters/presenters/task-deadline';
import { TONE_BY_TASK_STATUS } from '@saidso/adapters/presenters/task-list';
import { formatTimestamp } from '@saidso/contracts/timestamp';
import { isTaskOpen } from '@saidso/core/tasks/task';
import type { TaskListItem } from '@saidso/core/tasks/task-store';
import type { CalendarDate } from '@saidso/core/time/calendar-date';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Paperclip from 'lucide-react-native/icons/paperclip';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ThemedIcon } from '../../components/ThemedIcon';
import type { ContentColor } from '../../theme/tone';

interface DetailProps {
  text: string;
  icon?: LucideIcon;
  color?: ContentColor;
}

function Detail({ text, icon, color = 'muted' }: DetailProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {icon && <ThemedIcon icon={icon} color={color} size={12} />}
      <AppText variant="caption" color={color} numberOfLines={1} className="shrink">
        {text}
      </AppText>
    </View>
  );
}

export function TaskDetails({
  task,
  today,
}: {
  task: TaskListItem;
  today: CalendarDate;
}): ReactNode {
  const { t } = useTranslation('tasks');
  const { status, priority, owner, attachmentCount, conversationTitle, segmentStartMs } = task;
  const deadline = getDeadlineLabel(task, today);
  const isPriorityHighlighted = isTaskOpen(task) && (priority === 'high' || priority === 'urgent');
  const timestamp = segmentStartMs === null ? '' : `${formatTimestamp(segmentStartMs)} · `;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
      {status !== 'todo' && (
        <Detail text={t(`statuses.${status}`)} color={TONE_BY_TASK_STATUS[status]} />
      )}
      {deadline && (
        <Detail
          icon={Calendar}
          text={t(`deadline.${deadline.kind}`, { ...deadline })}
          color={deadline.kind === 'overdue' ? 'danger' : 'muted'}
        />
      )}
      <Detail
        icon={Flag}
        text={t(`priorities.${priority}`)}
        color={isPriorityHighlighted ? 'warning' : 'muted'}
      />
      {owner !== null && <Detail icon={User} text={owner} />}
      {attachmentCount > 0 && (
        <Detail icon={Paperclip} text={t('row.attachments', { count: attachmentCount })} />
      )}
      {conversationTitle !== null && (
        <Detail icon={AudioLines} text={timestamp + conversationTitle} color="primary" />
      )}
    </View>
  );
}
