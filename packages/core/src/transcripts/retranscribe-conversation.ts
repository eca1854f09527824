import type { Services } from '../services';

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
    const hasTranscript = conversation.isTranscribed || conversation.isRetranscribing;
    // An unfinished first transcription has no draft: it resumes in the new language.
    const restart = { isRetranscribing: true, transcribedMs: 0, speakerState: null };
    await stores.segments.deleteDraftSegments(id, {
      ...(hasTranscript && restart),
      isTranscribed: false,
      requestedLanguage: language,
      status: 'pending',
      errorCode: null,
      errorMsg: null,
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
      isRetranscribing: false,
      isTranscribed: true,
      transcribedMs: conversation.durationSec * 1000,
      status: conversation.summary === null ? 'pending' : 'ready',
      errorCode: null,
      errorMsg: null,
    });
  });
}
