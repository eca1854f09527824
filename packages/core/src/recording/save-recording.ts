import { roundDurationToSeconds } from '../audio/stored-audio';
import { AppError } from '../errors/app-error';
import type { ProcessingServices } from '../services';
import { CapturedAudio } from './capture/captured-audio';

/** Skips a part whose file a power loss removed, so that the other parts are still saved. */
export async function openRecordedAudio(
  { device, stores }: ProcessingServices,
  conversationId: string,
): Promise<CapturedAudio> {
  const files = await device.fileSystem.listFiles(device.microphone.directory);
  const audio = new CapturedAudio(device);
  for (const path of await stores.recordings.listPartPaths(conversationId)) {
    if (files.some((file) => file.path === path)) audio.addPart(path);
  }
  return audio;
}

async function encryptAudio(
  { files, stores }: ProcessingServices,
  conversationId: string,
  audio: CapturedAudio,
): Promise<boolean> {
  const { durationMs } = await audio.scanParts();
  if (durationMs === 0) {
    await stores.conversations.deleteConversation(conversationId);
    return false;
  }
  const audioFile = await files.writeFile(audio.streamFile());
  let isSaved = false;
  try {
    isSaved = await stores.recordings.completeRecording(conversationId, {
      audioFile,
      durationSec: roundDurationToSeconds(durationMs),
      seekPoints: audio.listSeekPoints(),
      status: 'pending',
    });
    return isSaved;
  } finally {
    if (!isSaved) await files.deleteFile(audioFile);
  }
}

/**
 * Replaces a recording's plaintext parts with one encrypted file, and sets it `pending`. Resolves
 * with false if the recording was deleted or has no audio. On failure, the parts are kept.
 */
export async function saveRecording(
  services: ProcessingServices,
  conversationId: string,
): Promise<boolean> {
  try {
    const audio = await openRecordedAudio(services, conversationId);
    const isSaved = await encryptAudio(services, conversationId, audio);
    await audio.deleteParts();
    return isSaved;
  } catch (cause) {
    throw new AppError(
      'recording_not_saved',
      `Cannot save recording ${conversationId}: ${String(cause)}`,
      { cause },
    );
  }
}

/** Deletes the plaintext that a killed process left and that no conversation needs. */
export async function deleteOrphanedParts({ device, stores }: ProcessingServices): Promise<void> {
  const referencedPaths = await stores.recordings.listPartPaths();
  for (const { path } of await device.fileSystem.listFiles(device.microphone.directory)) {
    if (!referencedPaths.includes(path)) await device.fileSystem.deleteFile(path);
  }
}
