import type { Services } from '../services';
import { PENDING_STATE } from './conversation';

/** Queues a failed conversation. Processing resumes after the last completed step. */
export async function retryConversation({ queue, stores }: Services, id: string): Promise<void> {
  await stores.conversations.updateConversation(id, PENDING_STATE);
  queue.resumeProcessing();
}
