import type { BackupOptions } from '@saidso/core/backup/backup';
import { AppError } from '@saidso/core/errors/app-error';
import { type ByteSource, streamBytes } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import type { FileSystem } from '@saidso/core/ports/file-system';

import { createEncryptedFileStore, ENCRYPTED_DIRECTORY } from '../files/encrypted-file-store';
import migrations from '../persistence/migrations/statements.json';
import { assertFreeSpace } from './assert-free-space';
import {
  assertArchiveEnd,
  assertBackupFile,
  LIBRARY_MEMBER_NAME,
  openArchive,
  readBody,
  readMember,
  throwDamagedBackup,
} from './backup-archive';
import { extractFiles } from './extract-files';
import { type Manifest, readManifest, sumFileBytes } from './manifest';
import { createProgressTracker } from './progress-tracker';
import { repairFiles } from './repair-files';

/** Restored rows are written to the database and its write-ahead log, with their indexes. */
const DATABASE_SPACE_FACTOR = 3;

/** An authenticated backup whose files are on the device, where no row refers to them yet. */
export interface StagedBackup {
  manifest: Manifest;
  /** The age file's plaintext, stored at `libraryPath` under a key that exists only in memory. */
  library: ByteSource;
  libraryPath: string;
  /** The offset in `library` of the first batch of rows. */
  rowsOffset: number;
  addedPaths: Set<string>;
}

export async function deleteFiles(fileSystem: FileSystem, paths: Set<string>): Promise<void> {
  for (const path of paths) await fileSystem.deleteFile(path);
}

/** Changes no row, so it can run beside the services, after `prepareRestore`. */
export async function stageBackup(
  device: Device,
  source: ByteSource,
  options: BackupOptions,
): Promise<StagedBackup> {
  const { fileSystem } = device;
  const fileStore = createEncryptedFileStore(device);
  await assertBackupFile(source);
  const { decryptWithPassphrase } = await import('./passphrase-encryption');
  const trackProgress = createProgressTracker(source.sizeBytes, options);
  const archive = openArchive(trackProgress(streamBytes(source)));

  const { header, body } = await readMember(archive, LIBRARY_MEMBER_NAME);
  const plaintext = await decryptWithPassphrase(readBody(body), options.passphrase).catch(
    throwDamagedBackup,
  );
  await assertFreeSpace(fileSystem, header.size);
  const libraryFile = await fileStore.writeFile(readBody(plaintext));
  const addedPaths = new Set([libraryFile.path]);
  try {
    const library = await fileStore.openFile(libraryFile);
    const { manifest, rowsOffset } = await readManifest(library).catch(throwDamagedBackup);
    if (manifest.schemaVersion > migrations.length) {
      throw new AppError(
        'backup_too_new',
        `schemaVersion is ${manifest.schemaVersion}; this build supports up to ${migrations.length}`,
      );
    }
    const storedEntries = await fileSystem.listFiles(ENCRYPTED_DIRECTORY);
    const storedPaths = new Set(storedEntries.map(({ path }) => path));
    // Paths are random and a stored file never changes, so the same path means the same file.
    const storedFiles = manifest.files.filter(({ path }) => storedPaths.has(path));
    const missingFiles = manifest.files.filter(({ path }) => !storedPaths.has(path));
    const requiredBytes = sumFileBytes(missingFiles) + library.sizeBytes * DATABASE_SPACE_FACTOR;
    await assertFreeSpace(fileSystem, requiredBytes);
    for (const { path } of missingFiles) addedPaths.add(path);
    await extractFiles(device, archive, manifest, addedPaths);
    await assertArchiveEnd(archive);
    await repairFiles(device, source, manifest, storedFiles);
    return { manifest, library, libraryPath: libraryFile.path, rowsOffset, addedPaths };
  } catch (error) {
    await deleteFiles(fileSystem, addedPaths);
    throw error;
  }
}
