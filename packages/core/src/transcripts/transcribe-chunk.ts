import type { HealthResponse } from '@saidso/contracts/health';
import { UNDETERMINED_LANGUAGE } from '@saidso/contracts/transcribe';

import type { CallOptions } from '../agent/agent-service';
import type { AudioChunk } from '../audio/audio-splitter';
import type { Conversation, ConversationChanges } from '../conversations/conversation';
import { assertNotAborted } from '../errors/app-error';
import { applyParticipantNames } from '../meetings/participant-names';
import type { ProcessingServices } from '../services';
import type { Segment } from './segment';

const MIN_RECHECKED_CHUNK_MS = 25_000;

interface ChunkRequest {
  conversation: Conversation;
  chunk: Omit<AudioChunk, 'format'>;
  health: HealthResponse;
}

interface ChunkTranscript {
  /** With times in the conversation. */
  segments: Segment[];
  /** What the next chunk's request needs. */
  progress: ConversationChanges;
  decodedDurationMs: number;
}

/**
 * Naming a language disables detection. A monolingual model would turn a later change of language
 * into invented text, so it keeps checking each chunk that is long enough to judge.
 */
function getLockedLanguage({ conversation, chunk, health }: ChunkRequest): string | null {
  const languages = health.engines.speech?.languages ?? [];
  const isMultilingual = languages.length > 1 || languages.includes('*');
  const isLocked = isMultilingual || chunk.durationMs < MIN_RECHECKED_CHUNK_MS;
  return isLocked ? getDetectedLanguage(conversation) : null;
}

/** At offset 0, `language` is that of an earlier transcript. */
function getDetectedLanguage({ transcribedMs, language }: Conversation): string | null {
  return transcribedMs > 0 ? language : null;
}

/** Transcribes the part of `chunk` that follows the conversation's `transcribedMs`. */
export async function transcribeChunk(
  { agent, device, stores }: ProcessingServices,
  request: ChunkRequest,
  options: CallOptions,
): Promise<ChunkTranscript> {
  const { conversation, chunk } = request;
  const { speechLanguage, vocabulary } = await stores.settings.getSettings();
  const language = conversation.requestedLanguage ?? speechLanguage ?? getLockedLanguage(request);
  const response = await agent.transcribeAudio(
    {
      audio: chunk,
      continues: !chunk.isLast,
      skipMs: Math.max(0, Math.round(conversation.transcribedMs - chunk.startMs)),
      language: language ?? undefined,
      speakerState: conversation.speakerState ?? undefined,
      vocabulary,
    },
    options,
  );
  assertNotAborted(options.signal);

  const getConversationMs = (chunkMs: number): number =>
    Math.max(conversation.transcribedMs, Math.round(chunk.startMs + chunkMs));
  const finalizedMs = getConversationMs(response.finalizedMs ?? 0);
  const endMs = Math.ceil(chunk.startMs + chunk.durationMs);
  const segments = response.segments.map((segment) => ({
    ...segment,
    id: device.cryptography.generateUuid(),
    conversationId: conversation.id,
    startMs: getConversationMs(segment.startMs),
    endMs: getConversationMs(segment.endMs),
  }));
  const turns = await stores.meetings.listSpeakerTurns(conversation.id, chunk.startMs, endMs);
  return {
    segments: applyParticipantNames(segments, turns),
    progress: {
      transcribedMs: finalizedMs > conversation.transcribedMs ? finalizedMs : endMs,
      speakerState: response.speakerState ?? conversation.speakerState,
      language:
        response.language === UNDETERMINED_LANGUAGE
          ? getDetectedLanguage(conversation)
          : response.language,
      speechModel: response.model ?? null,
    },
    decodedDurationMs: response.durationMs,
  };
}
