import type { ByteSource } from '@saidso/core/files/byte-source';
import type { PickedFile } from '@saidso/core/ports/file-picker';
import { TEMPORARY_DIRECTORY } from '@saidso/core/ports/file-system';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Reads through a handle, because `File.slice` loads the whole file. */
export function createFileSource(file: File): ByteSource {
  return {
    sizeBytes: file.size,
    async readRange(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Moves a file into the directory that is emptied at launch, and returns its new URI. */
export async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, randomUUID());
  await new File(uri).move(file);
  return file.uri;
}

/** Wraps the copy that a native picker made in the cache directory. */
export function createPickedFile({
  uri,
  name,
  mimeType,
}: {
  uri: string;
  name: string;
  mimeType?: string | null;
}): PickedFile {
  const file = new File(uri);
  return {
    name,
    mimeType: mimeType ?? null,
    source: createFileSource(file),
    deleteCopy: async () => deleteIfExists(file),
  };
}
