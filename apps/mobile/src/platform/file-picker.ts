import type { FilePicker, PickedFile } from '@saidso/core/ports/file-picker';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createPickedFile, moveToTemporaryDirectory } from './file-source';
import { takeSharedFiles } from './shared-files';

async function movePickedFile({ uri, name, mimeType }: DocumentPickerAsset): Promise<PickedFile> {
  return createPickedFile({ uri: await moveToTemporaryDirectory(uri), name, mimeType });
}

export const filePicker: FilePicker = {
  async pickFiles({ mimeTypes, multiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple,
      // An Android provider's URI can be a pipe, which cannot seek. iOS makes a plaintext copy of
      // its own, which this option would leave behind.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    return Promise.all((assets ?? []).map(movePickedFile));
  },
  takeSharedFiles,
};
