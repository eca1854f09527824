import { z } from 'zod';

import type { CallOptions } from '../agent/agent-service';
import type { ByteStream } from '../files/byte-source';
import type { PickedFile } from '../ports/file-picker';

export const MIN_PASSPHRASE_LENGTH = 16;

export const newPassphraseSchema = z
  .object({ passphrase: z.string().min(MIN_PASSPHRASE_LENGTH), confirmation: z.string() })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
  });

export const restoreInputSchema = z.object({
  file: z.custom<PickedFile>().optional().pipe(z.custom<PickedFile>(Boolean)),
  passphrase: z.string().min(1),
});

export interface BackupOptions extends Pick<CallOptions, 'signal' | 'onProgress'> {
  passphrase: string;
}

export interface BackupWriter {
  /** Streams a snapshot to `saveFile`. Every other use of the database waits until it ends. */
  writeBackup<Result>(
    saveFile: (content: ByteStream) => Promise<Result>,
    options: BackupOptions,
  ): Promise<Result>;
}
