import { subDays } from 'date-fns/subDays';

import type { UntrackedFollowUp } from '../insights/insight-store';
import type { Services } from '../services';
import { saveTask } from './save-task';
import { createTaskDraft, getTaskInput } from './task-draft';

/** An older follow-up is offered only in its own conversation. */
const MAX_AGE_DAYS = 7;

/** With a null `conversationId`, lists those of all recent conversations. */
export function listUntrackedFollowUps(
  { device, stores }: Services,
  conversationId: string | null,
): Promise<UntrackedFollowUp[]> {
  const createdSince = subDays(device.clock.getCurrentTime(), MAX_AGE_DAYS);
  return stores.insights.listUntrackedFollowUps(
    conversationId === null ? { createdSince } : { conversationId },
  );
}

/** Saves a task with the text, owner and deadline of each insight that has none yet. */
export async function trackFollowUps(services: Services, insightIds: string[]): Promise<void> {
  for (const insightId of insightIds) {
    const draft = await createTaskDraft(services, { insightId });
    // A new analysis may have replaced the insight.
    if (!draft.isSaved && draft.task.insightId !== null)
      await saveTask(services, draft.task, getTaskInput(draft));
  }
}
