import { indexConversation } from '../search/index-conversation';
import type { ProcessingServices } from '../services';
import { transcribeChunk } from '../transcripts/transcribe-chunk';
import type { CapturedAudio } from './capture/captured-audio';
import { WAV_BYTES_PER_MS } from './capture/wav-container';

/** Bounds the work that is left at Stop, yet is enough to tell speakers and languages apart. */
export const MIN_BATCH_MS = 120_000;
const MAX_BATCH_MS = 300_000;

/** Leaves room for headers within the relay's limits, and audio for the queue's last chunk. */
const MARGIN_MS = 1_000;

/**
 * Transcribes, stores and embeds the next batch of a running recording, as the queue would after
 * Stop. Live text is not stored, because its short windows cost accuracy. Resolves with the new
 * `transcribedMs`, or with null if no batch is due.
 */
export async function transcribeBatch(
  services: ProcessingServices,
  conversationId: string,
  audio: CapturedAudio,
  signal: AbortSignal,
): Promise<number | null> {
  const { agent, device, stores } = services;
  const conversation = await stores.conversations.getConversation(conversationId);
  const { durationMs } = await audio.scanParts();
  if (!conversation || durationMs - conversation.transcribedMs < MIN_BATCH_MS) return null;
  if (!(await device.network.isOnline())) return null;

  const { transcribedMs } = conversation;
  const health = await agent.getHealth({ signal });
  const batchMs = Math.min(
    durationMs - transcribedMs,
    MAX_BATCH_MS,
    health.limits.maxChunkSeconds * 1000,
    health.limits.maxChunkBytes / WAV_BYTES_PER_MS,
  );
  const chunk = await audio.readChunk(transcribedMs, transcribedMs + batchMs - MARGIN_MS);
  const { segments, progress } = await transcribeChunk(
    services,
    { conversation, health, chunk: { ...chunk, isLast: false } },
    { signal },
  );
  await stores.segments.appendSegments(conversationId, segments, progress);
  // The queue embeds whatever is missing after Stop, and reports a failure then.
  await indexConversation(services, conversationId, signal).catch(() => {});
  return progress.transcribedMs ?? null;
}
