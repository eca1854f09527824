import type { ByteSource } from '../files/byte-source';

export interface PickedFile {
  name: string;
  mimeType: string | null;
  source: ByteSource;
  /** Deletes the plaintext copy that the picker made. */
  deleteCopy(): Promise<void>;
}

export interface FilePicker {
  /** Resolves with no files if the user cancels. */
  pickFiles(options: { mimeTypes: string[]; multiple: boolean }): Promise<PickedFile[]>;
  /** Returns each file that another app shared with this one, once. */
  takeSharedFiles(): Promise<PickedFile[]>;
}
