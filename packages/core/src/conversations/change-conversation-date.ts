import { isSameDay } from 'date-fns/isSameDay';

import { AppError } from '../errors/app-error';
import type { Services } from '../services';
import { PENDING_STATE } from './conversation';

/** A change of day also queues a new analysis, which resolves the spoken deadlines against it. */
export async function changeConversationDate(
  { device, queue, stores }: Services,
  id: string,
  createdAt: Date,
): Promise<void> {
  if (createdAt > device.clock.getCurrentTime()) {
    throw new AppError('future_date', `createdAt ${createdAt.toISOString()} is in the future`);
  }
  // An analysis in progress would save deadlines for the previous date.
  await queue.interruptJob(id, async () => {
    const conversation = await stores.conversations.getConversation(id);
    if (!conversation) return;
    const needsAnalysis =
      conversation.isTranscribed && !isSameDay(conversation.createdAt, createdAt);
    await stores.conversations.updateConversation(id, {
      createdAt,
      ...(needsAnalysis && PENDING_STATE),
    });
  });
}
