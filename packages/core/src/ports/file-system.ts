import type { ByteSource } from '../files/byte-source';

/** Holds plaintext copies for native components. It is emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export interface FileEntry {
  path: string;
  sizeBytes: number;
}

/** The app sandbox. Paths are relative, because iOS moves the sandbox on update. */
export interface FileSystem {
  /** The source's size is the file's size at the time of this call. */
  openFile(path: string): Promise<ByteSource>;
  /** Creates the file and its parent directories if they do not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Lists direct children that are files. A missing directory is empty. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. Succeeds if the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Deletes `TEMPORARY_DIRECTORY` and the copies that native pickers and printers leave. */
  deleteTemporaryFiles(): Promise<void>;
  /** Returns a URI that a native player, image view or share sheet can read. */
  getFileUri(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}
