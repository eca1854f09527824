import type { Device } from '../ports/device';
import { TEMPORARY_DIRECTORY } from '../ports/file-system';
import type { ByteStream } from './byte-source';

/** 60 code points are at most 240 UTF-8 bytes; file systems allow 255. */
const MAX_STEM_LENGTH = 60;

export interface TemporaryFile {
  uri: string;
  name: string;
  deleteFile(): Promise<void>;
}

export function sanitizeFileName(fileName: string): string {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\p{Cc}\s/\\:*?"<>|#%^`[\]{}]+/gu, ' ')
    .replace(/^[. ]+/, '');
  return (Array.from(stem).slice(0, MAX_STEM_LENGTH).join('').trim() || 'file') + extension;
}

/** Writes a plaintext file for a native component that can only read from a URI. */
export async function writeTemporaryFile(
  { fileSystem, cryptography }: Pick<Device, 'fileSystem' | 'cryptography'>,
  fileName: string,
  content: ByteStream,
  parentDirectory = TEMPORARY_DIRECTORY,
): Promise<TemporaryFile> {
  const directory = `${parentDirectory}/${cryptography.generateUuid()}`;
  const name = sanitizeFileName(fileName);
  const path = `${directory}/${name}`;
  const deleteFile = (): Promise<void> => fileSystem.deleteDirectory(directory);
  try {
    await fileSystem.appendBytes(path, new Uint8Array());
    for await (const bytes of content) await fileSystem.appendBytes(path, bytes);
    return { uri: await fileSystem.getFileUri(path), name, deleteFile };
  } catch (error) {
    await deleteFile();
    throw error;
  }
}
