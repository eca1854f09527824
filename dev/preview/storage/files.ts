import type { FileEntry } from '@saidso/core/ports/file-system';

import { deleteEntry, getDirectoryHandle, getFileHandle } from './opfs';

interface SyncAccessHandle {
  getSize(): number;
  read(bytes: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  close(): void;
}

declare global {
  // TypeScript declares this method only in its WebWorker library, which conflicts with DOM.
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<SyncAccessHandle>;
  }
}

/** An access handle locks its file, so operations are serialized. */
function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request('files', operation);
}

function accessFile<Result>(
  path: string,
  create: boolean,
  operation: (handle: SyncAccessHandle) => Result,
): Promise<Result> {
  return runExclusive(async () => {
    const handle = await (await getFileHandle(path, { create })).createSyncAccessHandle();
    try {
      return operation(handle);
    } finally {
      handle.close();
    }
  });
}

export const filesApi = {
  getFileSize: (path: string): Promise<number> =>
    accessFile(path, false, (handle) => handle.getSize()),

  readRange: (path: string, start: number, end: number): Promise<Uint8Array> =>
    accessFile(path, false, (handle) => {
      const bytes = new Uint8Array(end - start);
      handle.read(bytes, { at: start });
      return bytes;
    }),

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await accessFile(path, true, (handle) => handle.write(bytes, { at: handle.getSize() }));
  },

  /** Each entry's `path` is its name within `directory`. */
  listFiles: (directory: string): Promise<FileEntry[]> =>
    runExclusive(async () => {
      const entries: FileEntry[] = [];
      for await (const entry of (await getDirectoryHandle(directory)).values()) {
        if (entry.kind === 'file')
          entries.push({ path: entry.name, sizeBytes: (await entry.getFile()).size });
      }
      return entries;
    }),

  getBlob: (path: string): Promise<Blob> =>
    runExclusive(async () => (await getFileHandle(path)).getFile()),

  deleteEntry: (path: string): Promise<void> => runExclusive(() => deleteEntry(path)),
};
