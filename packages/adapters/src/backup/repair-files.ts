import { type ByteSource, streamBytes } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';

import { LIBRARY_MEMBER_NAME, openArchive, readMember } from './backup-archive';
import { extractFiles } from './extract-files';
import { findDamagedBlocks } from './find-damaged-blocks';
import type { Manifest, ManifestFile } from './manifest';

async function isStoredCopyDamaged(
  { cryptography, fileSystem }: Device,
  { path, sizeBytes, hexKey }: ManifestFile,
): Promise<boolean> {
  const storedCopy = await fileSystem.openFile(path);
  if (storedCopy.sizeBytes < sizeBytes) return true;
  const { done } = await findDamagedBlocks(cryptography, streamBytes(storedCopy), hexKey).next();
  return !done;
}

/**
 * Overwrites each of `storedFiles` that is damaged on the device and intact in the backup. Requires
 * that `source` is already authenticated, so that a refused backup overwrites nothing.
 */
export async function repairFiles(
  device: Device,
  source: ByteSource,
  manifest: Manifest,
  storedFiles: ManifestFile[],
): Promise<void> {
  const damagedPaths = new Set<string>();
  for (const file of storedFiles) {
    if (file.damagedBlocks.length > 0) continue;
    if (await isStoredCopyDamaged(device, file)) damagedPaths.add(file.path);
  }
  if (damagedPaths.size === 0) return;

  const archive = openArchive(streamBytes(source));
  const { body } = await readMember(archive, LIBRARY_MEMBER_NAME);
  await body.cancel();
  await extractFiles(device, archive, manifest, damagedPaths);
}
