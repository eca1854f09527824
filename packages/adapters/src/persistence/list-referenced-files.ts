import type { EncryptedFile } from '@saidso/core/files/file-store';

import type { Reader } from './database';
import { attachments } from './schema/attachments';
import { conversations } from './schema/conversations';

/** Must cover every column that holds an `EncryptedFile`: any other file is deleted at launch. */
export async function listReferencedFiles(reader: Reader): Promise<EncryptedFile[]> {
  const rows = [
    ...(await reader.select({ file: conversations.audioFile }).from(conversations)),
    ...(await reader.select({ file: attachments.file }).from(attachments)),
  ];
  return rows.map((row) => row.file).filter((file) => file !== null);
}
