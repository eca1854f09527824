import type { ByteSource } from '@saidso/core/files/byte-source';
import type { FilePicker, PickedFile } from '@saidso/core/ports/file-picker';

import { createByteSource } from '../../../dev/samples/create-byte-source';

export function createFakePickedFile(
  name: string,
  content: Uint8Array | ByteSource,
  mimeType: string | null = null,
) {
  const file = {
    name,
    mimeType,
    source: 'readRange' in content ? content : createByteSource(content),
    isCopyDeleted: false,
    async deleteCopy() {
      file.isCopyDeleted = true;
    },
  };
  return file;
}

export class FakeFilePicker implements FilePicker {
  selectedFiles: PickedFile[] = [];
  sharedFiles: PickedFile[] = [];

  async pickFiles() {
    return this.selectedFiles;
  }

  async takeSharedFiles() {
    return this.sharedFiles.splice(0);
  }
}
