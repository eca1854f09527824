import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { BackupWriter } from '@saidso/core/backup/backup';
import { streamBytes } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import type { ProcessingServices } from '@saidso/core/services';

import { createReadableStream } from '../files/web-streams';
import type { Database, Transaction } from '../persistence/database';
import { assertFreeSpace } from './assert-free-space';
import { type ArchiveMember, LIBRARY_MEMBER_NAME, packArchive } from './backup-archive';
import { createManifest } from './create-manifest';
import { type Manifest, sumTableBytes } from './manifest';
import type { PassphraseEncrypter } from './passphrase-encryption';
import { createProgressTracker } from './progress-tracker';
import { readBatches } from './row-batches';

/** The library is read once for the manifest and once for the archive. */
const PASS_COUNT = 2;

async function* generateMembers(
  { fileSystem }: Device,
  transaction: Transaction,
  manifest: Manifest,
  encrypter: PassphraseEncrypter,
): AsyncGenerator<ArchiveMember> {
  const manifestLine = utf8ToBytes(`${JSON.stringify(manifest)}\n`);
  async function* generateLines(): AsyncGenerator<Uint8Array> {
    yield manifestLine;
    for (const table of manifest.tables) yield* readBatches(transaction, table);
  }

  const plaintextBytes = manifestLine.length + sumTableBytes(manifest.tables);
  yield {
    header: { name: LIBRARY_MEMBER_NAME, size: encrypter.readable.size(plaintextBytes) },
    body: createReadableStream(generateLines()).pipeThrough(encrypter),
  };
  for (const { path, sizeBytes } of manifest.files) {
    yield {
      header: { name: path, size: sizeBytes },
      body: createReadableStream(streamBytes(await fileSystem.openFile(path))),
    };
  }
}

export function createBackupWriter(
  { device, stores }: ProcessingServices,
  database: Database,
): BackupWriter {
  return {
    async writeBackup(saveFile, options) {
      const { totalBytes } = await stores.storage.getUsage();
      await assertFreeSpace(device.fileSystem, totalBytes);
      // age initializes several elliptic curves when it loads, which must not delay the launch.
      const { createPassphraseEncrypter } = await import('./passphrase-encryption');
      // scrypt takes seconds, so it runs before the database is locked.
      const encrypter = await createPassphraseEncrypter(options.passphrase);
      const trackProgress = createProgressTracker(totalBytes * PASS_COUNT, options);
      // A file is deleted only after its row is, so the transaction also keeps the files in place.
      return database.runTransaction([], async (transaction) => {
        const manifest = await createManifest(device, transaction, trackProgress);
        const members = generateMembers(device, transaction, manifest, encrypter);
        return saveFile(trackProgress(packArchive(members)));
      });
    },
  };
}
