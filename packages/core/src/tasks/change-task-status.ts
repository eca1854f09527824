import type { Services } from '../services';
import { getCompletedAt, type Task, type TaskStatus } from './task';

export async function changeTaskStatus(
  { device, stores }: Pick<Services, 'device' | 'stores'>,
  task: Task,
  status: TaskStatus,
): Promise<void> {
  const completedAt = getCompletedAt(status, task.completedAt, device.clock.getCurrentTime());
  await stores.tasks.updateTaskProgress(task.id, { status, completedAt });
}

/** Undoes `changeTaskStatus`. `previousTask` is the task that was passed to it. */
export async function restoreTaskStatus({ stores }: Services, previousTask: Task): Promise<void> {
  const { id, status, completedAt } = previousTask;
  await stores.tasks.updateTaskProgress(id, { status, completedAt });
}
