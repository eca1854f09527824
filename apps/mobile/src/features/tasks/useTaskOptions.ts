import {
  TASK_PRIORITIES,
  TASK_STATUSES,
  type TaskPriority,
  type TaskStatus,
} from '@saidso/core/tasks/task';
import { useTranslation } from 'react-i18next';

interface TaskOptions {
  statusOptions: { value: TaskStatus; label: string }[];
  priorityOptions: { value: TaskPriority; label: string }[];
}

export function useTaskOptions(): TaskOptions {
  const { t } = useTranslation('tasks');
  return {
    statusOptions: TASK_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
    priorityOptions: TASK_PRIORITIES.map((value) => ({ value, label: t(`priorities.${value}`) })),
  };
}
