import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';

import { AppError } from '../errors/app-error';
import { streamBytes } from '../files/byte-source';
import type { PickedFile } from '../ports/file-picker';
import type { Services } from '../services';
import type { Attachment, AttachmentLimits } from './attachment';

const DEFAULT_MIME_TYPE = 'application/octet-stream';

export interface AttachmentImport {
  attachments: Attachment[];
  rejections: { fileName: string; error: unknown }[];
}

function validateFile({ source }: PickedFile, index: number, limits: AttachmentLimits): void {
  const { maxCount, maxMegabytes } = limits;
  if (source.sizeBytes === 0) throw new AppError('empty_file', 'sizeBytes is 0');
  if (source.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    const message = `sizeBytes is ${source.sizeBytes}; the limit is ${maxMegabytes} MB`;
    throw new AppError('file_too_large', message, { details: { maxMegabytes } });
  }
  if (index >= maxCount) {
    const message = `index is ${index}; maxCount is ${maxCount}`;
    throw new AppError('too_many_attachments', message, { details: { maxCount } });
  }
}

/**
 * Encrypts each picked file that is within `limits`, and deletes the picker's plaintext copies.
 * An attachment that is never saved loses its only key, and its file is deleted at the next launch.
 */
export async function importAttachments(
  { device, files }: Services,
  pickedFiles: PickedFile[],
  existingCount: number,
  limits: AttachmentLimits,
): Promise<AttachmentImport> {
  const result: AttachmentImport = { attachments: [], rejections: [] };
  for (const pickedFile of pickedFiles) {
    try {
      validateFile(pickedFile, existingCount + result.attachments.length, limits);
      result.attachments.push({
        id: device.cryptography.generateUuid(),
        name: pickedFile.name.normalize(),
        mime: pickedFile.mimeType ?? DEFAULT_MIME_TYPE,
        file: await files.writeFile(streamBytes(pickedFile.source)),
      });
    } catch (error) {
      result.rejections.push({ fileName: pickedFile.name, error });
    } finally {
      await pickedFile.deleteCopy();
    }
  }
  return result;
}
