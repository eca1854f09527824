import { changeTaskStatus, restoreTaskStatus } from '@saidso/core/tasks/change-task-status';
import { deleteTask } from '@saidso/core/tasks/delete-task';
import { saveTask } from '@saidso/core/tasks/save-task';
import { isTaskOpen, type Task, type TaskStatus } from '@saidso/core/tasks/task';
import type { TaskInput } from '@saidso/core/tasks/task-input';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast-store';
import { useServices } from '../../providers/services-context';

export interface StatusChange {
  task: Task;
  status: TaskStatus;
}

/** Offers Undo in a toast. */
export function useStatusMutation(): UseMutationResult<void, Error, StatusChange> {
  const { t } = useTranslation(['tasks', 'common']);
  const services = useServices();
  const undoMutation = useMutation({
    mutationFn: (task: Task) => restoreTaskStatus(services, task),
  });
  return useMutation({
    mutationFn: ({ task, status }) => changeTaskStatus(services, task, status),
    onSuccess: (_result, { task, status }) =>
      showToast({
        message: t('row.statusChanged', { status: t(`statuses.${status}`) }),
        action: { label: t('common:undo'), onPress: () => undoMutation.mutate(task) },
      }),
  });
}

/** Asks for notification permission only after the save, which therefore never depends on it. */
export function useSaveTaskMutation(
  task: Task,
  onSaved: () => void,
): UseMutationResult<Task, Error, TaskInput> {
  const { t } = useTranslation('tasks');
  const services = useServices();
  const permissionMutation = useMutation({
    mutationFn: () => services.reminders.requestPermission(),
  });
  return useMutation({
    mutationFn: (input) => saveTask(services, task, input),
    onSuccess(savedTask) {
      if (savedTask.deadline !== null && isTaskOpen(savedTask)) permissionMutation.mutate();
      showToast({ message: t('editor.saved') });
      onSaved();
    },
  });
}

export function useDeleteTaskMutation(
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  const { t } = useTranslation('tasks');
  const services = useServices();
  return useMutation({
    mutationFn: (id) => deleteTask(services, id),
    onSuccess() {
      showToast({ message: t('delete.done') });
      onDeleted();
    },
  });
}
