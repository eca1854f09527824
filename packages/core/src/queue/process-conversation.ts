import { QUEUED_STATUSES } from '../conversations/conversation';
import { AppError, assertNotAborted } from '../errors/app-error';
import { analyseConversation } from '../insights/analyse-conversation';
import { saveRecording } from '../recording/save-recording';
import { indexConversation } from '../search/index-conversation';
import type { ProcessingServices } from '../services';
import { transcribeConversation } from '../transcripts/transcribe-conversation';

export interface JobOptions {
  signal: AbortSignal;
  /** Receives the completed fraction of the current status. */
  onProgress: (fraction: number) => void;
}

async function assertRelayReady({ agent }: ProcessingServices, signal: AbortSignal): Promise<void> {
  const { engines } = await agent.getHealth({ signal });
  assertNotAborted(signal);
  for (const [name, { state }] of Object.entries(engines)) {
    if (state === 'downloading' || state === 'loading') {
      throw new AppError('engine_loading', `engines.${name}.state is ${state}`);
    }
  }
}

/** Runs the remaining steps. Each step persists its result, so a rerun repeats nothing. */
export async function processConversation(
  services: ProcessingServices,
  id: string,
  options: JobOptions,
): Promise<void> {
  const { conversations } = services.stores;
  const conversation = await conversations.getConversation(id);
  assertNotAborted(options.signal);
  if (!conversation || !QUEUED_STATUSES.includes(conversation.status)) return;
  if (conversation.source === 'live' && !conversation.audioFile && !conversation.isTranscribed) {
    // Saving failed when the recording stopped. The status stays `pending`, so a new job follows.
    await saveRecording(services, id);
    return;
  }

  // The status stays `pending`, with its reason, until the relay can take the work.
  await assertRelayReady(services, options.signal);
  options.onProgress(0);
  await conversations.updateConversation(id, {
    status: conversation.isTranscribed ? 'analysing' : 'transcribing',
  });
  if (!conversation.isTranscribed) await transcribeConversation(services, conversation, options);
  options.onProgress(0);
  await indexConversation(services, id, options.signal);
  await analyseConversation(services, id, options);
}
