import type { Services } from '../services';

export async function deleteConversation(
  { queue, recorder, stores, files }: Services,
  id: string,
): Promise<void> {
  await queue.interruptJob(id, async () => {
    await recorder.discardRecording(id);
    const conversation = await stores.conversations.deleteConversation(id);
    if (conversation?.audioFile) await files.deleteFile(conversation.audioFile);
  });
  await stores.textSearch.purgeDeletedTerms();
}
