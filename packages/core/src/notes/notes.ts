import type { Conversation } from '../conversations/conversation';
import type { Insight } from '../insights/insight';
import type { Services } from '../services';
import { getNotesInputKey } from './notes-input';

export interface Notes {
  markdown: string;
  /** The result of `getNotesInputKey` for the analysis that `markdown` reflects. */
  inputKey: string;
  isEdited: boolean;
  /** The analysis or the insights changed after the notes were written. */
  isStale: boolean;
}

/** Returns the user's version of the current style if there is one, and the generated notes if not. */
export function getNotes(conversation: Conversation, insights: Insight[]): Notes {
  const editedNotes = conversation.editedNotesByStyle[conversation.noteStyle];
  const inputKey = editedNotes?.inputKey ?? conversation.notesInputKey ?? '';
  return {
    markdown: editedNotes?.markdown ?? conversation.styledNotes ?? '',
    inputKey,
    isEdited: editedNotes !== undefined,
    isStale: inputKey !== getNotesInputKey(conversation, insights),
  };
}

export async function loadAnalysis(
  { stores }: Services,
  conversationId: string,
): Promise<{ conversation: Conversation; insights: Insight[] }> {
  const conversation = await stores.conversations.getConversation(conversationId);
  if (!conversation) throw new Error(`conversation "${conversationId}" does not exist`);
  return { conversation, insights: await stores.insights.listInsights(conversationId) };
}
