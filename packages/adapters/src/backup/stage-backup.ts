import type { BackupOptions } from '@saidso/core/backup/backup';
import { AppError } from '@saidso/core/errors/app-error';
import { type ByteSource, streamBytes } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import type { FileEntry, FileSystem } from '@saidso/core/ports/file-system';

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

/** A stored file never changes, so one that has the same path and size is the same file. */
async function listMissingFiles(fileSystem: FileSystem, files: FileEntry[]): Promise<FileEntry[]> {
  const storedFiles = await fileSystem.listFiles(ENCRYPTED_DIRECTORY);
  const sizeByPath = new Map(storedFiles.map(({ path, sizeBytes }) => [path, sizeBytes]));
  return files.filter(({ path, sizeBytes }) => sizeByPath.get(path) !== sizeBytes);
}

export async function deleteFiles(fileSystem: FileSystem, paths: Set<string>): Promise<void> {
  for (const path of paths) await fileSystem.deleteFile(path);
}

/** Leaves the library as it is, so it can run while the services do. */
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
  const plaintext = await decryptWithPassphrase(body, options.passphrase).catch(throwDamagedBackup);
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
    const missingFiles = await listMissingFiles(fileSystem, manifest.files);
    const requiredBytes = sumFileBytes(missingFiles) + library.sizeBytes * DATABASE_SPACE_FACTOR;
    await assertFreeSpace(fileSystem, requiredBytes);
    for (const { path } of missingFiles) addedPaths.add(path);
    await extractFiles(device, archive, manifest, addedPaths);
    await assertArchiveEnd(archive);
    return { manifest, library, libraryPath: libraryFile.path, rowsOffset, addedPaths };
  } catch (error) {
    await deleteFiles(fileSystem, addedPaths);
    throw error;
  }
}
