import { type FileSystem, TEMPORARY_DIRECTORY } from '@saidso/core/ports/file-system';
import type { SqlDriver } from '@saidso/core/ports/sql-driver';
import { wrap } from 'comlink';

import type { StorageApi } from './storage/worker';

/** Browsers allow synchronous file access only in a worker. */
export function createPreviewStorage(storageName: string): {
  fileSystem: FileSystem;
  sqlDriver: SqlDriver;
} {
  const worker = wrap<StorageApi>(new Worker(new URL('./storage/worker', window.location.href)));
  const resolvePath = (path: string): string => `${storageName}/${path}`;
  const deleteEntry = (path: string): Promise<void> => worker.deleteEntry(resolvePath(path));

  return {
    sqlDriver: {
      async openConnection(hexKey) {
        await worker.openDatabase(storageName, hexKey);
        return {
          executeStatement: (sql, parameters) => worker.executeStatement(sql, parameters),
          close: () => worker.closeDatabase(),
        };
      },
      deleteDatabase: () => worker.deleteDatabase(),
    },

    fileSystem: {
      openFile: async (path) => ({
        sizeBytes: await worker.getFileSize(resolvePath(path)),
        readRange: (start, end) => worker.readRange(resolvePath(path), start, end),
      }),
      appendBytes: (path, bytes) => worker.appendBytes(resolvePath(path), bytes),
      async listFiles(directory) {
        const entries = await worker.listFiles(resolvePath(directory));
        return entries.map((entry) => ({ ...entry, path: `${directory}/${entry.path}` }));
      },
      deleteFile: deleteEntry,
      deleteDirectory: deleteEntry,
      deleteTemporaryFiles: () => deleteEntry(TEMPORARY_DIRECTORY),
      getFileUri: async (path) => URL.createObjectURL(await worker.getBlob(resolvePath(path))),
      async getFreeBytes() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
      },
    },
  };
}
