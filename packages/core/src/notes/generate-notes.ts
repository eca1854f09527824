import type { NoteStyle } from '@saidso/contracts/analyse';

import { retryOnInvalidOutput } from '../agent/retry-invalid-output';
import type { Conversation } from '../conversations/conversation';
import type { Insight } from '../insights/insight';
import type { Services } from '../services';
import { getNotes, loadAnalysis, type Notes } from './notes';
import { createNotesRequest, getNotesInputKey } from './notes-input';

function needsGeneration(conversation: Conversation, insights: Insight[]): boolean {
  const { isStale, isEdited } = getNotes(conversation, insights);
  return conversation.summary !== null && isStale && !isEdited;
}

async function generateNotes(
  { agent, stores }: Services,
  conversation: Conversation,
  insights: Insight[],
  signal?: AbortSignal,
): Promise<Pick<Conversation, 'styledNotes' | 'notesInputKey' | 'notesEngine'>> {
  const segments = await stores.segments.listSegments(conversation.id);
  const request = createNotesRequest(conversation, insights, segments);
  const response = await retryOnInvalidOutput(() => agent.writeNotes(request, { signal }));
  return {
    styledNotes: response.styledNotes,
    notesInputKey: getNotesInputKey(conversation, insights),
    notesEngine: response.engine ?? null,
  };
}

/** Generates stale notes again, unless the user edited them. Resolves with the current notes. */
export async function refreshNotes(
  services: Services,
  conversationId: string,
  signal?: AbortSignal,
): Promise<Notes> {
  const { conversation, insights } = await loadAnalysis(services, conversationId);
  if (!needsGeneration(conversation, insights)) return getNotes(conversation, insights);
  const changes = await generateNotes(services, conversation, insights, signal);
  await services.stores.conversations.updateConversation(conversationId, changes);
  // An insight may have changed during the request.
  return refreshNotes(services, conversationId, signal);
}

/** Changes only the notes. If they cannot be generated, the previous style and notes remain. */
export async function changeNoteStyle(
  services: Services,
  conversationId: string,
  noteStyle: NoteStyle,
): Promise<void> {
  const { conversation, insights } = await loadAnalysis(services, conversationId);
  const restyledConversation = { ...conversation, noteStyle };
  const changes = needsGeneration(restyledConversation, insights)
    ? await generateNotes(services, restyledConversation, insights)
    : {};
  await services.stores.conversations.updateConversation(conversationId, { ...changes, noteStyle });
}
