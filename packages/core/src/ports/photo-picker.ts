import type { PickedFile } from './file-picker';

export interface PhotoPicker {
  /** Resolves with no files if the user cancels. */
  pickPhotos(): Promise<PickedFile[]>;
}
