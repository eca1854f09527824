import { AppError } from '@saidso/core/errors/app-error';
import type { ByteStream } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import type { FileSystem } from '@saidso/core/ports/file-system';

import { type ArchiveReader, readBody, readMember } from './backup-archive';
import { findDamagedBlocks } from './find-damaged-blocks';
import type { Manifest } from './manifest';

async function* teeToFile(
  fileSystem: FileSystem,
  path: string,
  chunks: ByteStream,
): AsyncGenerator<Uint8Array> {
  await fileSystem.deleteFile(path);
  await fileSystem.appendBytes(path, new Uint8Array());
  for await (const chunk of chunks) {
    await fileSystem.appendBytes(path, chunk);
    yield chunk;
  }
}

/** Authenticates every file in `manifest`, and writes those in `outputPaths`. */
export async function extractFiles(
  { cryptography, fileSystem }: Device,
  archive: ArchiveReader,
  manifest: Manifest,
  outputPaths: Set<string>,
): Promise<void> {
  for (const { path, sizeBytes, hexKey, damagedBlocks } of manifest.files) {
    const { header, body } = await readMember(archive, path);
    if (header.size !== sizeBytes) {
      throw new AppError(
        'damaged_backup',
        `${path} is ${header.size} bytes; expected ${sizeBytes}`,
      );
    }
    const chunks = readBody(body);
    const ciphertext = outputPaths.has(path) ? teeToFile(fileSystem, path, chunks) : chunks;
    for await (const block of findDamagedBlocks(cryptography, ciphertext, hexKey)) {
      if (!damagedBlocks.includes(block)) {
        throw new AppError('damaged_backup', `Cannot authenticate block ${block} of ${path}`);
      }
    }
  }
}
