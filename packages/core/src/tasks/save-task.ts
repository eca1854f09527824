import { deleteAttachmentFiles } from '../attachments/attachment-files';
import type { Services } from '../services';
import { getCompletedAt, type Task } from './task';
import { type TaskInput, taskInputSchema } from './task-input';

/** Idempotent: a draft already has its id, so saving it twice stores one task. */
export async function saveTask(services: Services, task: Task, input: TaskInput): Promise<Task> {
  const { attachments, owner, ...fields } = taskInputSchema.parse(input);
  const now = services.device.clock.getCurrentTime();
  const updatedTask: Task = {
    ...task,
    ...fields,
    owner: owner || null,
    completedAt: getCompletedAt(fields.status, task.completedAt, now),
  };
  const removedAttachments = await services.stores.tasks.saveTask(updatedTask, attachments);
  await deleteAttachmentFiles(services, removedAttachments);
  return updatedTask;
}
