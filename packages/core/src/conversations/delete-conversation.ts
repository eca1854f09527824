import type { Services } from '../services';

export async function deleteConversation(
  { queue, stores, files }: Services,
  id: string,
): Promise<void> {
  await queue.interruptJob(id, async () => {
    const conversation = await stores.conversations.deleteConversation(id);
    if (conversation?.audioFile) await files.deleteFile(conversation.audioFile);
  });
}
