import type { BackupOptions } from '@saidso/core/backup/backup';
import { assertNotAborted } from '@saidso/core/errors/app-error';
import type { ByteStream } from '@saidso/core/files/byte-source';

/** Passes `chunks` through, reports progress, and throws once the operation is aborted. */
export type ProgressTracker = (chunks: ByteStream) => AsyncGenerator<Uint8Array>;

export function createProgressTracker(
  totalBytes: number,
  { signal, onProgress }: BackupOptions,
): ProgressTracker {
  let processedBytes = 0;
  return async function* trackProgress(chunks) {
    for await (const chunk of chunks) {
      assertNotAborted(signal);
      processedBytes += chunk.length;
      onProgress?.(Math.min(processedBytes / totalBytes, 1));
      yield chunk;
    }
  };
}
