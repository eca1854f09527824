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

/** Writes `content` at `startOffset`, and returns the offset of its end. */
export async function writeContent(
  file: FileHandle,
  content: Content,
  startOffset = 0,
): Promise<number> {
  let offset = startOffset;
  for await (const chunk of content) {
    // A positional write leaves the file's offset at 0, which a child process inherits on macOS.
    const { bytesWritten } = await file.write(chunk, 0, chunk.length, offset);
    if (bytesWritten < chunk.length) throw new Error(`${tmpdir()} has no free space`);
    offset += chunk.length;
  }
  return offset;
}

/** Gives `readContent` a seekable copy of `content`, which many M4A files need to be decoded. */
export async function withUnlinkedFile<Result>(
  content: Content,
  readContent: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await openUnlinkedFile();
  try {
    await writeContent(file, content);
    return await readContent(file);
  } finally {
    await file.close();
  }
}
