import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type Content = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** Opens a file that has no path. The system frees it when it is closed, also after a crash. */
export async function openUnlinkedFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `saidso-audio-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

/** Gives `readContent` a seekable copy of `content`, which many M4A files need to be decoded. */
export async function withUnlinkedFile<Result>(
  content: Content,
  readContent: (file: FileHandle, byteCount: number) => Promise<Result>,
): Promise<Result> {
  const file = await openUnlinkedFile();
  try {
    let byteCount = 0;
    for await (const chunk of content) {
      // A positional write leaves the offset at 0, which a child process inherits on macOS.
      const { bytesWritten } = await file.write(chunk, 0, chunk.length, byteCount);
      if (bytesWritten < chunk.length) throw new Error(`${tmpdir()} has no free space`);
      byteCount += chunk.length;
    }
    return await readContent(file, byteCount);
  } finally {
    await file.close();
  }
}
