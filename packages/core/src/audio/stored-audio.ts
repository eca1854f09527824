import type { Conversation, ConversationChanges } from '../conversations/conversation';
import { AppError } from '../errors/app-error';
import type { EncryptedFile } from '../files/file-store';
import type { AudioPlayback } from '../ports/audio-playback';
import type { ProcessingServices } from '../services';
import type { AudioInspection, AudioReader } from './audio-splitter';

/** Encoder padding and headers account for differences up to this size. */
const DURATION_TOLERANCE_MS = 500;

export function isAudioMissing(durationMs: number, expectedDurationMs: number): boolean {
  return expectedDurationMs - durationMs > DURATION_TOLERANCE_MS;
}

export function roundDurationToSeconds(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / 1000));
}

export function createAudioFields(
  { chunkFormat, durationMs, expectedDurationMs, isTruncated, seekPoints }: AudioInspection,
  audioPlayback: AudioPlayback,
): ConversationChanges {
  const needsConversion = chunkFormat === null || !audioPlayback.canPlayFormat(chunkFormat);
  const isComplete = !needsConversion && !isAudioMissing(durationMs, expectedDurationMs);
  return {
    seekPoints,
    conversion: needsConversion ? 'required' : null,
    durationSec: roundDurationToSeconds(needsConversion ? expectedDurationMs : durationMs),
    expectedDurationMs: isComplete ? null : Math.round(expectedDurationMs),
    isAudioTruncated: isTruncated,
  };
}

export function getAudioFile({ id, audioFile }: Conversation): EncryptedFile {
  if (!audioFile) throw new AppError('no_stored_audio', `Conversation ${id} has no audioFile`);
  return audioFile;
}

export async function openStoredAudio(
  { audioSplitter, files }: ProcessingServices,
  conversation: Conversation,
): Promise<AudioReader> {
  const source = await files.openFile(getAudioFile(conversation));
  return audioSplitter.openAudio(source, conversation.seekPoints);
}
