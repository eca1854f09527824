import type { Services } from '../services';

/** Queues a failed conversation. Processing resumes after the last completed step. */
export async function retryConversation({ queue, stores }: Services, id: string): Promise<void> {
  await stores.conversations.updateConversation(id, {
    status: 'pending',
    errorCode: null,
    errorMsg: null,
  });
  queue.resumeProcessing();
}
