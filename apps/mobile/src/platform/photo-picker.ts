import type { PhotoPicker } from '@saidso/core/ports/photo-picker';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPickedFile } from './file-source';

/** Both systems' photo pickers run outside the app, so they need no permission. */
export const photoPicker: PhotoPicker = {
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) =>
      createPickedFile({ uri, name: fileName ?? Paths.basename(uri), mimeType }),
    );
  },
};
