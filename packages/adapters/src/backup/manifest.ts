import { preferencesSchema } from '@saidso/core/settings/preferences';
import { z } from 'zod';

import { ENCRYPTED_DIRECTORY } from '../files/encrypted-file-store';

const byteCountSchema = z.int().nonnegative();

const tableEntrySchema = z.object({
  name: z.string(),
  columns: z.array(z.string()),
  /** The size of each batch of rows, in bytes. */
  batchSizes: z.array(byteCountSchema),
});

const fileEntrySchema = z.object({
  path: z.string().regex(new RegExp(`^${ENCRYPTED_DIRECTORY}/[\\w-]+$`)),
  sizeBytes: byteCountSchema,
});

/** Describes the payload, which is the batches of `tables` followed by `files`, in order. */
export const manifestSchema = z.object({
  hexKey: z.hex().length(64),
  schemaVersion: z.int().positive(),
  preferences: preferencesSchema,
  tables: z.array(tableEntrySchema),
  files: z.array(fileEntrySchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type TableEntry = z.infer<typeof tableEntrySchema>;

export function sumTableBytes(tables: TableEntry[]): number {
  return tables.flatMap((table) => table.batchSizes).reduce((sum, size) => sum + size, 0);
}

export function sumFileBytes(files: Manifest['files']): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}
