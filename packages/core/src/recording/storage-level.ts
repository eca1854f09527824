import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';

import type { FileSystem } from '../ports/file-system';

export const CRITICAL_STORAGE_BYTES = 50 * BYTES_PER_MEGABYTE;

/** Leaves about 25 minutes of PCM between the warning and the stop. */
export const LOW_STORAGE_BYTES = 150 * BYTES_PER_MEGABYTE;

export type StorageLevel = 'sufficient' | 'low' | 'critical';

/** Reserves `capturedBytes`, because the encrypted copy is written before the parts are deleted. */
export async function getStorageLevel(
  fileSystem: FileSystem,
  capturedBytes: number,
): Promise<StorageLevel> {
  const availableBytes = (await fileSystem.getFreeBytes()) - capturedBytes;
  if (availableBytes < CRITICAL_STORAGE_BYTES) return 'critical';
  return availableBytes < LOW_STORAGE_BYTES ? 'low' : 'sufficient';
}
