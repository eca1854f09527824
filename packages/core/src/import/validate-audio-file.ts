import { BYTES_PER_MEGABYTE, MAX_AUDIO_FILE_BYTES } from '@saidso/contracts/limits';

import { AUDIO_EXTENSION_PATTERN, AUDIO_FORMATS, type AudioFormat } from '../audio/audio-format';
import { AppError } from '../errors/app-error';
import type { PickedFile } from '../ports/file-picker';
import type { ProcessingServices } from '../services';

/** Checks all that needs no more than the header. Returns the format of the content. */
export async function validateAudioFile(
  { audioSplitter, device }: ProcessingServices,
  { name, source }: PickedFile,
): Promise<AudioFormat> {
  const { sizeBytes } = source;
  if (!AUDIO_EXTENSION_PATTERN.test(name)) {
    const extensions = AUDIO_FORMATS.join(', ');
    throw new AppError('unsupported_extension', `name must end in one of ${extensions}`);
  }
  if (sizeBytes === 0) throw new AppError('empty_file', 'sizeBytes is 0');
  if (sizeBytes > MAX_AUDIO_FILE_BYTES) {
    const message = `sizeBytes is ${sizeBytes}; the limit is ${MAX_AUDIO_FILE_BYTES}`;
    const details = { maxMegabytes: MAX_AUDIO_FILE_BYTES / BYTES_PER_MEGABYTE };
    throw new AppError('file_too_large', message, { details });
  }
  const freeBytes = await device.fileSystem.getFreeBytes();
  if (sizeBytes > freeBytes) {
    const message = `sizeBytes is ${sizeBytes}; freeBytes is ${freeBytes}`;
    const details = { megabytes: Math.ceil((sizeBytes - freeBytes) / BYTES_PER_MEGABYTE) };
    throw new AppError('no_space_for_import', message, { details });
  }
  return audioSplitter.detectFormat(source);
}
