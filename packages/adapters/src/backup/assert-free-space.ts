import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';
import { AppError } from '@saidso/core/errors/app-error';
import type { FileSystem } from '@saidso/core/ports/file-system';

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes >= requiredBytes) return;
  throw new AppError('no_space_for_backup', `${requiredBytes} bytes required, ${freeBytes} free`, {
    details: { megabytes: Math.ceil((requiredBytes - freeBytes) / BYTES_PER_MEGABYTE) },
  });
}
