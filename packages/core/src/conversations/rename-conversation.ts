import type { Services } from '../services';
import { conversationTitleSchema } from './conversation';

export async function renameConversation(
  { stores }: Services,
  id: string,
  title: string,
): Promise<void> {
  await stores.conversations.updateConversation(id, {
    title: conversationTitleSchema.parse(title),
    hasCustomTitle: true,
  });
}
