import { AppError, normalizeError } from '@saidso/core/errors/app-error';
import type { ByteSource } from '@saidso/core/files/byte-source';
import { createTarDecoder, createTarPacker, type ParsedTarEntry } from 'modern-tar';

import { createReadableStream, readChunks } from '../files/web-streams';

/**
 * A backup is a tar archive of this age file, then the stored files. Those are already encrypted,
 * and age's cipher, which runs in JavaScript, would be too slow for them.
 */
export const LIBRARY_MEMBER_NAME = 'saidso-library.jsonl.age';

export type ArchiveMember = ParsedTarEntry;
export type ArchiveReader = ReadableStreamDefaultReader<ArchiveMember>;

export async function* packArchive(
  members: AsyncIterable<ArchiveMember>,
): AsyncGenerator<Uint8Array> {
  const { readable, controller } = createTarPacker();
  async function writeMembers(): Promise<void> {
    for await (const { header, body } of members) await body.pipeTo(controller.add(header));
    controller.finalize();
  }

  const writing = writeMembers().catch((error: unknown) => controller.error(error));
  try {
    yield* readChunks(readable);
  } finally {
    // Ends `writeMembers` if the consumer stopped early.
    controller.error(new Error('The archive is no longer being read'));
    await writing;
  }
}

export function throwDamagedBackup(cause: unknown): never {
  if (cause instanceof AppError) throw cause;
  throw new AppError('damaged_backup', normalizeError(cause).message, { cause });
}

/** A tar archive starts with the name of its first member. */
export async function assertBackupFile(source: ByteSource): Promise<void> {
  const prefix = await source.readRange(0, Math.min(LIBRARY_MEMBER_NAME.length, source.sizeBytes));
  if (new TextDecoder().decode(prefix) !== LIBRARY_MEMBER_NAME) {
    throw new AppError('not_a_backup', `The file does not start with ${LIBRARY_MEMBER_NAME}`);
  }
}

export function openArchive(chunks: AsyncIterator<Uint8Array>): ArchiveReader {
  return createReadableStream(chunks)
    .pipeThrough(createTarDecoder({ strict: true }))
    .getReader();
}

export async function readMember(
  archive: ArchiveReader,
  expectedName: string,
): Promise<ArchiveMember> {
  const { value: member } = await archive.read().catch(throwDamagedBackup);
  if (member?.header.name === expectedName) return member;
  throw new AppError('damaged_backup', `The next archive member is not ${expectedName}`);
}

export async function assertArchiveEnd(archive: ArchiveReader): Promise<void> {
  const { done } = await archive.read().catch(throwDamagedBackup);
  if (!done) throw new AppError('damaged_backup', 'An archive member is not in the manifest');
}

export async function* readBody(body: ReadableStream<Uint8Array>): AsyncGenerator<Uint8Array> {
  try {
    yield* readChunks(body);
  } catch (error) {
    throwDamagedBackup(error);
  }
}
