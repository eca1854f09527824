import { getDeadlineLabel } from '@saidso/adapters/presenters/task-deadline';
import { TONE_BY_TASK_STATUS } from '@saidso/adapters/presenters/task-list';
import { formatTimestamp } from '@saidso/contracts/timestamp';
import { isTaskOpen } from '@saidso/core/tasks/task';
import type { TaskListItem } from '@saidso/core/tasks/task-store';
import type { CalendarDate } from '@saidso/core/time/calendar-date';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Paperclip from 'lucide-react-native/icons/paperclip';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLabel } from '../../components/IconLabel';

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
        <IconLabel label={t(`statuses.${status}`)} color={TONE_BY_TASK_STATUS[status]} />
      )}
      {deadline && (
        <IconLabel
          icon={Calendar}
          label={t(`deadline.${deadline.kind}`, { ...deadline })}
          color={deadline.kind === 'overdue' ? 'danger' : 'muted'}
        />
      )}
      <IconLabel
        icon={Flag}
        label={t(`priorities.${priority}`)}
        color={isPriorityHighlighted ? 'warning' : 'muted'}
      />
      {owner !== null && <IconLabel icon={User} label={owner} />}
      {attachmentCount > 0 && (
        <IconLabel icon={Paperclip} label={t('row.attachments', { count: attachmentCount })} />
      )}
      {conversationTitle !== null && (
        <IconLabel icon={AudioLines} label={timestamp + conversationTitle} color="primary" />
      )}
    </View>
  );
}
