import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { BackupOptions, BackupWriter } from '@saidso/core/backup/backup';
import { assertNotAborted } from '@saidso/core/errors/app-error';
import { streamBytes } from '@saidso/core/files/byte-source';
import { CIPHER_KEY_BYTES } from '@saidso/core/ports/cryptography';
import type { Device } from '@saidso/core/ports/device';
import type { FileEntry } from '@saidso/core/ports/file-system';
import type { ProcessingServices } from '@saidso/core/services';
import { readPreferences } from '@saidso/core/settings/preferences';

import { encryptBlocks } from '../files/block-encryption';
import { ENCRYPTED_DIRECTORY } from '../files/encrypted-file-store';
import type { Database, Transaction } from '../persistence/database';
import { listReferencedFiles } from '../persistence/list-referenced-files';
import migrations from '../persistence/migrations/statements.json';
import { assertFreeSpace } from './assert-free-space';
import { createTrailerEncoder, SIGNATURE, type TrailerEncoder } from './backup-container';
import type { Manifest } from './manifest';
import { listTables, readBatches } from './row-batches';

async function listStoredFiles(device: Device, transaction: Transaction): Promise<FileEntry[]> {
  const referencedPaths = new Set((await listReferencedFiles(transaction)).map(({ path }) => path));
  const files = await device.fileSystem.listFiles(ENCRYPTED_DIRECTORY);
  return files.filter(({ path }) => referencedPaths.has(path));
}

/** Appends the size of each batch to `manifest`. Files are copied as stored, still encrypted. */
async function* streamPayload(
  device: Device,
  transaction: Transaction,
  manifest: Manifest,
): AsyncGenerator<Uint8Array> {
  for (const table of manifest.tables) {
    for await (const batch of readBatches(transaction, table)) {
      table.batchSizes.push(batch.length);
      yield batch;
    }
  }
  for (const { path } of manifest.files) yield* streamBytes(await device.fileSystem.openFile(path));
}

async function* streamBackup(
  device: Device,
  transaction: Transaction,
  estimatedBytes: number,
  encodeTrailer: TrailerEncoder,
  { signal, onProgress }: BackupOptions,
): AsyncGenerator<Uint8Array> {
  const key = device.cryptography.generateRandomBytes(CIPHER_KEY_BYTES);
  const cipher = await device.cryptography.createCipher(key);
  const manifest: Manifest = {
    hexKey: bytesToHex(key),
    schemaVersion: migrations.length,
    preferences: await readPreferences(device.preferences),
    tables: (await listTables(transaction)).map((table) => ({ ...table, batchSizes: [] })),
    files: await listStoredFiles(device, transaction),
  };

  yield utf8ToBytes(SIGNATURE);
  let writtenBytes = 0;
  for await (const block of encryptBlocks(streamPayload(device, transaction, manifest), cipher)) {
    assertNotAborted(signal);
    writtenBytes += block.length;
    onProgress?.(Math.min(writtenBytes / estimatedBytes, 1));
    yield block;
  }
  yield* await encodeTrailer(manifest);
}

export function createBackupWriter(
  { device, stores }: ProcessingServices,
  database: Database,
): BackupWriter {
  return {
    async writeBackup(saveFile, options) {
      const { totalBytes } = await stores.storage.getUsage();
      await assertFreeSpace(device.fileSystem, totalBytes);
      // scrypt takes seconds, so it runs before the database is locked.
      const encodeTrailer = await createTrailerEncoder(options.passphrase);
      // A file is deleted only after its row is, so the transaction also keeps the files in place.
      return database.runTransaction([], (transaction) =>
        saveFile(streamBackup(device, transaction, totalBytes, encodeTrailer, options)),
      );
    },
  };
}
