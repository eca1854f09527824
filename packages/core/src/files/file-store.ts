import type { ByteSource, ByteStream } from './byte-source';

/** Stored in the row that owns the file, so that deleting the row destroys the only key. */
export interface EncryptedFile {
  path: string;
  hexKey: string;
  /** Of the plaintext. */
  sizeBytes: number;
}

export interface FileStore {
  /** Leaves no partial file if `plaintext` or the write fails. */
  writeFile(plaintext: ByteStream): Promise<EncryptedFile>;
  openFile(file: EncryptedFile): Promise<ByteSource>;
  deleteFile(file: EncryptedFile): Promise<void>;
  /** Also keeps the files written since launch, whose rows may not be saved yet. */
  deleteFilesExcept(referencedFiles: EncryptedFile[]): Promise<void>;
}
