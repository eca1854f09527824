import { truncateText } from '@saidso/contracts/plain-text';

import type { Attachment } from '../attachments/attachment';
import type { Services } from '../services';
import type { Task } from './task';
import { MAX_TASK_TITLE_LENGTH, type TaskInput } from './task-input';
import { loadTaskSource, type TaskSourceIds } from './task-source';

/** A task as the editor opens it. */
export interface TaskDraft {
  task: Task;
  attachments: Attachment[];
  isSaved: boolean;
}

export function getTaskInput({ task, attachments }: TaskDraft): TaskInput {
  const { title, owner, deadline, priority, status } = task;
  return { title, owner: owner ?? '', deadline, priority, status, attachments };
}

export async function loadTaskDraft({ stores }: Services, id: string): Promise<TaskDraft | null> {
  const task = await stores.tasks.getTask(id);
  return task && { task, attachments: await stores.attachments.listAttachments(id), isSaved: true };
}

/** Fills in a new task from its source. An insight that already has a task returns that task. */
export async function createTaskDraft(
  services: Services,
  sourceIds: TaskSourceIds,
): Promise<TaskDraft> {
  const { device, stores } = services;
  const { conversation, insight, segment } = await loadTaskSource(services, sourceIds);
  const existingId = insight && (await stores.tasks.findTaskIdByInsight(insight.id));
  const existingDraft = existingId ? await loadTaskDraft(services, existingId) : null;
  if (existingDraft) return existingDraft;

  const task: Task = {
    id: device.cryptography.generateUuid(),
    conversationId: conversation?.id ?? null,
    insightId: insight?.id ?? null,
    segmentId: segment?.id ?? null,
    title: truncateText((insight ?? segment)?.text ?? '', MAX_TASK_TITLE_LENGTH),
    owner: insight?.owner ?? null,
    deadline: insight?.deadline ?? null,
    priority: 'medium',
    status: 'todo',
    createdAt: device.clock.getCurrentTime(),
    completedAt: null,
  };
  return { task, attachments: [], isSaved: false };
}
