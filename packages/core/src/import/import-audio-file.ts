import { BYTES_PER_MEGABYTE, MAX_AUDIO_FILE_BYTES } from '@saidso/contracts/limits';

import { AUDIO_FORMATS } from '../audio/audio-format';
import { AppError } from '../errors/app-error';
import { streamBytes } from '../files/byte-source';
import type { PickedFile } from '../ports/file-picker';
import type { Services } from '../services';
import { readPreferences } from '../settings/preferences';

const AUDIO_EXTENSION_PATTERN = new RegExp(`\\.(${AUDIO_FORMATS.join('|')})$`, 'i');

function validateFileMetadata({ name, source }: PickedFile): void {
  if (!AUDIO_EXTENSION_PATTERN.test(name)) {
    throw new AppError(
      'unsupported_extension',
      `name must end in one of ${AUDIO_FORMATS.join(', ')}`,
    );
  }
  if (source.sizeBytes === 0) throw new AppError('empty_file', 'sizeBytes is 0');
  if (source.sizeBytes > MAX_AUDIO_FILE_BYTES) {
    throw new AppError(
      'file_too_large',
      `sizeBytes is ${source.sizeBytes}; the limit is ${MAX_AUDIO_FILE_BYTES}`,
      {
        details: { maxMegabytes: MAX_AUDIO_FILE_BYTES / BYTES_PER_MEGABYTE },
      },
    );
  }
}

async function saveAudioFile(
  { audioSplitter, device, files, stores }: Services,
  file: PickedFile,
): Promise<string> {
  const reader = await audioSplitter.openAudio(file.source);
  const durationMs = await reader.getDurationMs().finally(() => reader.close());
  const { defaultNoteStyle } = await readPreferences(device.preferences);
  const id = device.cryptography.generateUuid();
  await stores.conversations.insertConversation({
    id,
    title: file.name.replace(AUDIO_EXTENSION_PATTERN, '').normalize() || file.name,
    hasCustomTitle: true,
    createdAt: device.clock.getCurrentTime(),
    durationSec: Math.max(1, Math.round(durationMs / 1000)),
    source: 'import',
    audioFile: await files.writeFile(streamBytes(file.source)),
    format: reader.format,
    status: 'pending',
    noteStyle: defaultNoteStyle,
  });
  return id;
}

/** Validates the file, stores it encrypted and queues it. Returns the conversation's id. */
export async function importAudioFile(services: Services, file: PickedFile): Promise<string> {
  try {
    validateFileMetadata(file);
    const id = await saveAudioFile(services, file);
    services.queue.resumeProcessing();
    return id;
  } finally {
    await file.deleteCopy();
  }
}
