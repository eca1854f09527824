import { z } from 'zod';

import type { Services } from '../services';
import { loadAnalysis } from './notes';

export const MAX_NOTES_LENGTH = 200_000;

export const notesEditSchema = z.object({
  markdown: z.string().trim().min(1).max(MAX_NOTES_LENGTH),
  /** The key of the notes that the edit started from, so that editing stale notes leaves them stale. */
  inputKey: z.string(),
});

export type NotesEdit = z.infer<typeof notesEditSchema>;

async function setEditedNotes(
  services: Services,
  conversationId: string,
  edit: NotesEdit | undefined,
): Promise<void> {
  const { conversation } = await loadAnalysis(services, conversationId);
  await services.stores.conversations.updateConversation(conversationId, {
    editedNotesByStyle: { ...conversation.editedNotesByStyle, [conversation.noteStyle]: edit },
  });
}

/** Saves the user's version of the current style. Only `discardEditedNotes` removes it. */
export async function saveEditedNotes(
  services: Services,
  conversationId: string,
  edit: NotesEdit,
): Promise<void> {
  await setEditedNotes(services, conversationId, notesEditSchema.parse(edit));
}

export async function discardEditedNotes(
  services: Services,
  conversationId: string,
): Promise<void> {
  await setEditedNotes(services, conversationId, undefined);
}
