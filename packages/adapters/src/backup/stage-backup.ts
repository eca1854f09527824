import type { BackupOptions } from '@saidso/core/backup/backup';
import { AppError, assertNotAborted } from '@saidso/core/errors/app-error';
import { type ByteSource, streamBytes } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import type { FileEntry, FileSystem } from '@saidso/core/ports/file-system';

import { ENCRYPTED_DIRECTORY } from '../files/encrypted-file-store';
import migrations from '../persistence/migrations/statements.json';
import { assertFreeSpace } from './assert-free-space';
import { type OpenBackup, openBackup, sliceSource } from './backup-container';
import { sumFileBytes, sumTableBytes } from './manifest';

/** Restored rows are written to the database and its write-ahead log, with their indexes. */
const DATABASE_SPACE_FACTOR = 3;

/** An authenticated backup whose files are on the device, where no row refers to them yet. */
export interface StagedBackup extends OpenBackup {
  addedPaths: Set<string>;
}

/** A stored file never changes, so one that has the same path and size is the same file. */
async function listMissingFiles(fileSystem: FileSystem, files: FileEntry[]): Promise<FileEntry[]> {
  const storedFiles = await fileSystem.listFiles(ENCRYPTED_DIRECTORY);
  const sizeByPath = new Map(storedFiles.map(({ path, sizeBytes }) => [path, sizeBytes]));
  return files.filter(({ path, sizeBytes }) => sizeByPath.get(path) !== sizeBytes);
}

/** Reads the whole payload, which authenticates it, and writes the files in `addedPaths`. */
async function extractFiles(
  fileSystem: FileSystem,
  { manifest, payload, addedPaths }: StagedBackup,
  { signal, onProgress }: BackupOptions,
): Promise<void> {
  let offset = 0;
  async function readEntry(sizeBytes: number, outputPath?: string): Promise<void> {
    for await (const bytes of streamBytes(sliceSource(payload, offset, offset + sizeBytes))) {
      assertNotAborted(signal);
      if (outputPath) await fileSystem.appendBytes(outputPath, bytes);
      offset += bytes.length;
      onProgress?.(offset / payload.sizeBytes);
    }
  }

  await readEntry(sumTableBytes(manifest.tables));
  for (const { path, sizeBytes } of manifest.files) {
    if (addedPaths.has(path)) {
      await fileSystem.deleteFile(path);
      await fileSystem.appendBytes(path, new Uint8Array());
      await readEntry(sizeBytes, path);
    } else {
      await readEntry(sizeBytes);
    }
  }
}

export async function deleteStagedFiles(device: Device, backup: StagedBackup): Promise<void> {
  for (const path of backup.addedPaths) await device.fileSystem.deleteFile(path);
}

/** Leaves the library as it is, so it can run while the services do. */
export async function stageBackup(
  device: Device,
  source: ByteSource,
  options: BackupOptions,
): Promise<StagedBackup> {
  const { cryptography, fileSystem } = device;
  const { manifest, payload } = await openBackup(cryptography, source, options.passphrase);
  if (manifest.schemaVersion > migrations.length) {
    throw new AppError(
      'backup_too_new',
      `schemaVersion is ${manifest.schemaVersion}; this build supports up to ${migrations.length}`,
    );
  }
  const missingFiles = await listMissingFiles(fileSystem, manifest.files);
  await assertFreeSpace(
    fileSystem,
    sumFileBytes(missingFiles) + sumTableBytes(manifest.tables) * DATABASE_SPACE_FACTOR,
  );
  const backup = { manifest, payload, addedPaths: new Set(missingFiles.map(({ path }) => path)) };
  try {
    await extractFiles(fileSystem, backup, options);
    return backup;
  } catch (error) {
    await deleteStagedFiles(device, backup);
    throw error;
  }
}
