import type { ProcessingServices } from '@saidso/core/services';

import type { Reader } from './persistence/database';
import { listReferencedFiles } from './persistence/list-referenced-files';

/** The cleanup takes longer the larger the library is, so it waits until the Hub is shown. */
export const CLEANUP_DELAY_MS = 3_000;

/** Deletes what an earlier process left behind. Returns a function that cancels or awaits that. */
export function scheduleStorageCleanup(
  { device, files, stores }: ProcessingServices,
  reader: Reader,
): () => Promise<void> {
  let cleanupPromise: Promise<void> | undefined;

  async function cleanUpStorage(): Promise<void> {
    await files.deleteFilesExcept(await listReferencedFiles(reader));
    await stores.textSearch.purgeDeletedTerms();
  }

  const cancelTimer = device.clock.scheduleCallback(CLEANUP_DELAY_MS, () => {
    // The next launch repeats a failed cleanup.
    cleanupPromise = cleanUpStorage().catch(() => {});
  });
  return async () => {
    cancelTimer();
    await cleanupPromise;
  };
}
