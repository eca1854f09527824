import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';

import type { AudioChunk, AudioReader } from '../audio/audio-splitter';
import { convertConversationAudio } from '../audio/convert-conversation-audio';
import { isAudioMissing, openStoredAudio } from '../audio/stored-audio';
import type { Conversation } from '../conversations/conversation';
import { AppError, assertNotAborted } from '../errors/app-error';
import type { JobOptions } from '../queue/process-conversation';
import type { ProcessingServices } from '../services';
import { transcribeChunk } from './transcribe-chunk';

/** A lossy decoder needs a few earlier frames before its output is right. */
const PREROLL_MS = 250;

/** A chunk is copied several times on its way to the network, so this bounds the app's memory. */
const MAX_UPLOAD_BYTES = 8 * BYTES_PER_MEGABYTE;

async function reloadConversation(
  { stores }: ProcessingServices,
  id: string,
  signal: AbortSignal,
): Promise<Conversation> {
  const conversation = await stores.conversations.getConversation(id);
  assertNotAborted(signal);
  if (!conversation) throw new AppError('aborted', `Conversation ${id} was deleted`);
  return conversation;
}

/** A decoder drops damaged packets, which would shift every later time. PCM cannot be damaged. */
function hasDamagedPackets(chunk: AudioChunk, decodedDurationMs: number): boolean {
  return chunk.format !== 'wav' && isAudioMissing(decodedDurationMs, chunk.durationMs);
}

/** Returns when the audio ends, or turns out to need conversion. */
async function transcribeChunks(
  services: ProcessingServices,
  id: string,
  reader: AudioReader,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const { agent, stores } = services;
  const health = await agent.getHealth({ signal });
  const maxChunkBytes = Math.min(health.limits.maxChunkBytes, MAX_UPLOAD_BYTES);
  let isTranscribed = false;
  while (!isTranscribed) {
    const conversation = await reloadConversation(services, id, signal);
    const durationMs = conversation.durationSec * 1000;
    const startMs = Math.max(0, conversation.transcribedMs - PREROLL_MS);
    onProgress(conversation.transcribedMs / durationMs);
    const chunk = await reader.readChunk(startMs, { ...health.limits, maxChunkBytes });
    const { segments, progress, decodedDurationMs } = await transcribeChunk(
      services,
      { conversation, chunk, health },
      {
        signal,
        onProgress: (fraction) => onProgress((startMs + fraction * chunk.durationMs) / durationMs),
      },
    );
    assertNotAborted(signal);
    if (conversation.conversion === null && hasDamagedPackets(chunk, decodedDurationMs)) {
      const expectedDurationMs = conversation.expectedDurationMs ?? durationMs;
      await stores.conversations.updateConversation(id, {
        conversion: 'required',
        expectedDurationMs,
      });
      return;
    }

    isTranscribed = chunk.isLast;
    const status = isTranscribed ? 'analysing' : 'transcribing';
    const changes = { ...progress, isTranscribed, status } as const;
    if (conversation.isRetranscribing) {
      await stores.segments.appendDraftSegments(id, segments, changes);
    } else {
      await stores.segments.appendSegments(id, segments, changes);
    }
  }
}

/** Transcribes the audio after `transcribedMs`, saving the progress with each chunk. */
export async function transcribeConversation(
  services: ProcessingServices,
  { id }: Conversation,
  options: JobOptions,
): Promise<void> {
  for (;;) {
    const conversation = await reloadConversation(services, id, options.signal);
    if (conversation.isTranscribed) return;
    if (conversation.conversion === 'required') {
      await convertConversationAudio(services, conversation, options);
    } else {
      const reader = await openStoredAudio(services, conversation);
      await transcribeChunks(services, id, reader, options).finally(() => reader.close());
    }
  }
}
