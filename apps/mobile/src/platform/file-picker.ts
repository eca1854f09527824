import type { FilePicker } from '@saidso/core/ports/file-picker';
import { getDocumentAsync } from 'expo-document-picker';

import { createPickedFile } from './file-source';
import { takeSharedFiles } from './shared-files';

export const filePicker: FilePicker = {
  async pickFiles({ mimeTypes, multiple }) {
    // A provider's own URI can be a pipe, which cannot seek; the copy can.
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(createPickedFile);
  },
  takeSharedFiles,
};
