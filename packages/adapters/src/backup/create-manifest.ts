import { streamBytes } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import { readPreferences } from '@saidso/core/settings/preferences';

import { ENCRYPTED_DIRECTORY } from '../files/encrypted-file-store';
import type { Transaction } from '../persistence/database';
import { listReferencedFiles } from '../persistence/list-referenced-files';
import migrations from '../persistence/migrations/statements.json';
import { findDamagedBlocks } from './find-damaged-blocks';
import type { Manifest } from './manifest';
import type { ProgressTracker } from './progress-tracker';
import { listTables, readBatches } from './row-batches';

export async function createManifest(
  { cryptography, fileSystem, preferences }: Device,
  transaction: Transaction,
  trackProgress: ProgressTracker,
): Promise<Manifest> {
  const tables: Manifest['tables'] = [];
  for (const table of await listTables(transaction)) {
    const batchSizes: number[] = [];
    for await (const batch of trackProgress(readBatches(transaction, table))) {
      batchSizes.push(batch.length);
    }
    tables.push({ ...table, batchSizes });
  }

  const referencedFiles = await listReferencedFiles(transaction);
  const keyByPath = new Map(referencedFiles.map(({ path, hexKey }) => [path, hexKey]));
  const files: Manifest['files'] = [];
  for (const { path, sizeBytes } of await fileSystem.listFiles(ENCRYPTED_DIRECTORY)) {
    const hexKey = keyByPath.get(path);
    if (hexKey === undefined) continue;
    const ciphertext = trackProgress(streamBytes(await fileSystem.openFile(path)));
    const damagedBlocks: string[] = [];
    for await (const block of findDamagedBlocks(cryptography, ciphertext, hexKey)) {
      damagedBlocks.push(block);
    }
    files.push({ path, sizeBytes, hexKey, damagedBlocks });
  }

  return {
    schemaVersion: migrations.length,
    preferences: await readPreferences(preferences),
    tables,
    files,
  };
}
