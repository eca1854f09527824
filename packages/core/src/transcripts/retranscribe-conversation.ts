import {
  type Conversation,
  type ConversationChanges,
  PENDING_STATE,
} from '../conversations/conversation';
import type { Services } from '../services';

function getRestartChanges(conversation: Conversation): ConversationChanges {
  const { isRetranscribing, isTranscribed, language, speechModel } = conversation;
  // An unfinished first transcription has no draft: it resumes in the new language.
  if (!isTranscribed && !isRetranscribing) return {};
  return {
    isRetranscribing: true,
    transcribedMs: 0,
    speakerState: null,
    previousTranscription: isRetranscribing
      ? conversation.previousTranscription
      : { language, speechModel },
  };
}

/**
 * Transcribes the kept audio from its start. An existing transcript stays until the new one is
 * complete. A null `language` leaves the choice to the settings or the relay.
 */
export async function retranscribeConversation(
  { queue, stores }: Services,
  id: string,
  language: string | null,
): Promise<void> {
  await queue.interruptJob(id, async () => {
    const conversation = await stores.conversations.getConversation(id);
    if (!conversation) return;
    await stores.segments.deleteDraftSegments(id, {
      ...getRestartChanges(conversation),
      isTranscribed: false,
      requestedLanguage: language,
      ...PENDING_STATE,
    });
  });
}

/** Stops transcribing again, and keeps the existing transcript. */
export async function cancelRetranscription(
  { queue, stores }: Services,
  id: string,
): Promise<void> {
  await queue.interruptJob(id, async () => {
    const conversation = await stores.conversations.getConversation(id);
    if (!conversation?.isRetranscribing) return;
    await stores.segments.deleteDraftSegments(id, {
      ...conversation.previousTranscription,
      isRetranscribing: false,
      isTranscribed: true,
      transcribedMs: conversation.durationSec * 1000,
      status: conversation.summary === null ? 'pending' : 'ready',
      errorCode: null,
      errorMsg: null,
    });
  });
}
