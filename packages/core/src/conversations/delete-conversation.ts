import { EXPORT_DIRECTORY } from '../export/share-bytes';
import type { Services } from '../services';

export async function deleteConversation(
  { device, queue, recorder, stores, files }: Services,
  id: string,
): Promise<void> {
  await queue.interruptJob(id, async () => {
    await recorder.discardRecording(id);
    const conversation = await stores.conversations.deleteConversation(id);
    if (conversation?.audioFile) await files.deleteFile(conversation.audioFile);
  });
  await device.fileSystem.deleteDirectory(EXPORT_DIRECTORY);
  await stores.textSearch.purgeDeletedTerms();
}
