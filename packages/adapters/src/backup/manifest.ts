import { type ByteSource, streamBytes } from '@saidso/core/files/byte-source';
import { preferencesSchema } from '@saidso/core/settings/preferences';
import { z } from 'zod';

import { ENCRYPTED_DIRECTORY } from '../files/encrypted-file-store';

const LINE_FEED = 0x0a;

const byteCountSchema = z.int().nonnegative();

const manifestTableSchema = z.object({
  name: z.string(),
  columns: z.array(z.string()),
  /** The size of each batch of rows, in bytes. */
  batchSizes: z.array(byteCountSchema),
});

const manifestFileSchema = z.object({
  path: z.string().regex(new RegExp(`^${ENCRYPTED_DIRECTORY}/[\\w-]+$`)),
  /** Of the ciphertext. */
  sizeBytes: byteCountSchema,
  hexKey: z.hex().length(64),
  /** Blocks that were already damaged on the device, which must not prevent a restore. */
  damagedBlocks: z.array(z.string()),
});

/** The first line of the age file. The batches of `tables` follow it, in order. */
const manifestSchema = z.object({
  schemaVersion: z.int().positive(),
  preferences: preferencesSchema,
  tables: z.array(manifestTableSchema),
  files: z.array(manifestFileSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestFile = z.infer<typeof manifestFileSchema>;
export type ManifestTable = z.infer<typeof manifestTableSchema>;

export async function readManifest(
  library: ByteSource,
): Promise<{ manifest: Manifest; rowsOffset: number }> {
  let rowsOffset = 0;
  for await (const chunk of streamBytes(library)) {
    const lineFeedIndex = chunk.indexOf(LINE_FEED);
    rowsOffset += lineFeedIndex === -1 ? chunk.length : lineFeedIndex + 1;
    if (lineFeedIndex !== -1) break;
  }
  const json = new TextDecoder().decode(await library.readRange(0, rowsOffset));
  return { manifest: manifestSchema.parse(JSON.parse(json)), rowsOffset };
}

export function sumTableBytes(tables: ManifestTable[]): number {
  return tables.flatMap((table) => table.batchSizes).reduce((sum, size) => sum + size, 0);
}

export function sumFileBytes(files: ManifestFile[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}
