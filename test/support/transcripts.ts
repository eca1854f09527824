import type { Services } from '@saidso/core/services';
import type { Task } from '@saidso/core/tasks/task';
import type { Segment } from '@saidso/core/transcripts/segment';

export async function saveSegmentTask(
  { device, stores }: Services,
  segment: Segment,
  fields: Partial<Task> = {},
) {
  const id = device.cryptography.generateUuid();
  await stores.tasks.saveTask({
    id,
    conversationId: segment.conversationId,
    segmentId: segment.id,
    insightId: null,
    title: segment.text,
    owner: null,
    deadline: null,
    priority: 'medium',
    status: 'todo',
    createdAt: device.clock.getCurrentTime(),
    completedAt: null,
    ...fields,
  });
  return id;
}
