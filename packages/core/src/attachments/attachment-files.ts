import { streamBytes } from '../files/byte-source';
import { type TemporaryFile, writeTemporaryFile } from '../files/temporary-file';
import type { Services } from '../services';
import type { Attachment } from './attachment';

/** The caller deletes the plaintext file. */
export async function decryptAttachment(
  { device, files }: Services,
  { name, file }: Attachment,
): Promise<TemporaryFile> {
  return writeTemporaryFile(device, name, streamBytes(await files.openFile(file)));
}

export async function deleteAttachmentFiles(
  { files }: Services,
  attachments: Attachment[],
): Promise<void> {
  for (const { file } of attachments) await files.deleteFile(file);
}
