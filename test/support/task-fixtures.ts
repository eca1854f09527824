import { importAttachments } from '@saidso/core/attachments/import-attachments';
import type { Services } from '@saidso/core/services';
import { saveTask } from '@saidso/core/tasks/save-task';
import { createTaskDraft, getTaskInput, loadTaskDraft } from '@saidso/core/tasks/task-draft';
import { TASK_ATTACHMENT_LIMITS, type TaskInput } from '@saidso/core/tasks/task-input';
import type { TaskSourceIds } from '@saidso/core/tasks/task-source';

import { loadSampleConversation } from '../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../dev/samples/sample-conversations';
import { createFakePickedFile } from './device/fake-file-picker';

export async function addTask(
  services: Services,
  input: Partial<TaskInput> = {},
  sourceIds: TaskSourceIds = {},
) {
  const draft = await createTaskDraft(services, sourceIds);
  return saveTask(services, draft.task, {
    ...getTaskInput(draft),
    title: 'Send the deck',
    ...input,
  });
}

export async function editTask(services: Services, id: string, changes: Partial<TaskInput>) {
  const draft = (await loadTaskDraft(services, id))!;
  return saveTask(services, draft.task, { ...getTaskInput(draft), ...changes });
}

/** Loads the Launch planning sample, and returns the follow-up that Dana owns. */
export async function loadFollowUpInsight(services: Services) {
  const conversationId = await loadSampleConversation(services, LAUNCH_PLANNING);
  const insights = await services.stores.insights.listInsights(conversationId);
  return insights.find(({ kind }) => kind === 'followup')!;
}

export async function importTextAttachment(services: Services, name = 'notes.txt', text = 'Notes') {
  const pickedFile = createFakePickedFile(name, Buffer.from(text), 'text/plain');
  const { attachments } = await importAttachments(
    services,
    [pickedFile],
    0,
    TASK_ATTACHMENT_LIMITS,
  );
  return attachments[0];
}
