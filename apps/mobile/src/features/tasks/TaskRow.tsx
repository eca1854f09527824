import { TONE_BY_TASK_STATUS } from '@saidso/adapters/presenters/task-list';
import { isTaskOpen, isTaskOverdue } from '@saidso/core/tasks/task';
import type { TaskListItem } from '@saidso/core/tasks/task-store';
import type { CalendarDate } from '@saidso/core/time/calendar-date';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ThemedIcon } from '../../components/ThemedIcon';
import { mergeClasses } from '../../theme/merge-classes';
import { SwipeableTask } from './SwipeableTask';
import { ICON_BY_TASK_STATUS } from './task-icons';
import type { StatusChange } from './task-mutations';
import { openTask } from './task-route';
import { TaskDetails } from './TaskDetails';

interface TaskRowProps {
  task: TaskListItem;
  today: CalendarDate;
  onChangeStatus: (change: StatusChange) => void;
  onOpenStatusSheet: (task: TaskListItem) => void;
}

export function TaskRow({
  task,
  today,
  onChangeStatus,
  onOpenStatusSheet,
}: TaskRowProps): ReactNode {
  const { t } = useTranslation('tasks');
  // Releasing a swipe must not also press the control on which it started.
  const [isSwiping, setIsSwiping] = useState(false);
  const { id, title } = task;
  const isDone = task.status === 'done';
  const isOverdue = isTaskOverdue(task, today);
  return (
    <SwipeableTask
      status={task.status}
      onSwipingChange={setIsSwiping}
      onChangeStatus={(status) => onChangeStatus({ task, status })}
    >
      <View
        className={mergeClasses(
          'min-h-17 flex-row items-start border-b border-border px-1.5',
          isOverdue ? 'bg-danger-fill' : 'bg-background',
        )}
      >
        <Pressable
          role="checkbox"
          aria-checked={isDone}
          disabled={isSwiping}
          aria-label={t('row.checkbox', { title })}
          onPress={() => onChangeStatus({ task, status: isDone ? 'todo' : 'done' })}
          className="h-11.5 w-11 items-center justify-center active:opacity-70"
        >
          <ThemedIcon
            icon={ICON_BY_TASK_STATUS[task.status]}
            color={isOverdue ? 'danger' : TONE_BY_TASK_STATUS[task.status]}
            size={24}
          />
        </Pressable>
        <Pressable
          role="button"
          disabled={isSwiping}
          onPress={() => openTask(id)}
          className="flex-1 gap-1 py-3 pl-1 active:opacity-70"
        >
          <AppText
            variant="rowTitle"
            color={isOverdue ? 'danger' : 'foreground'}
            numberOfLines={2}
            className={isTaskOpen(task) ? undefined : 'font-normal text-muted line-through'}
          >
            {title}
          </AppText>
          <TaskDetails task={task} today={today} />
        </Pressable>
        <IconButton
          variant="plain"
          icon={Ellipsis}
          disabled={isSwiping}
          label={t('row.changeStatus', { title })}
          onPress={() => onOpenStatusSheet(task)}
        />
      </View>
    </SwipeableTask>
  );
}
