import { z } from 'zod';

import type { Services } from '../services';
import { loadAnalysis } from './notes';
import { getNotesInputKey } from './notes-input';

export const MAX_NOTES_LENGTH = 200_000;

export const notesMarkdownSchema = z.string().trim().min(1).max(MAX_NOTES_LENGTH);

/** Saves the user's version of the current style. Only `discardEditedNotes` removes it. */
export async function saveEditedNotes(
  services: Services,
  conversationId: string,
  markdown: string,
): Promise<void> {
  const { conversation, insights } = await loadAnalysis(services, conversationId);
  await services.stores.conversations.updateConversation(conversationId, {
    editedNotesByStyle: {
      ...conversation.editedNotesByStyle,
      [conversation.noteStyle]: {
        markdown: notesMarkdownSchema.parse(markdown),
        inputKey: getNotesInputKey(conversation, insights),
      },
    },
  });
}

export async function discardEditedNotes(
  services: Services,
  conversationId: string,
): Promise<void> {
  const { conversation } = await loadAnalysis(services, conversationId);
  await services.stores.conversations.updateConversation(conversationId, {
    editedNotesByStyle: { ...conversation.editedNotesByStyle, [conversation.noteStyle]: undefined },
  });
}
