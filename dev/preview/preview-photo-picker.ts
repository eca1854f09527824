import type { PhotoPicker } from '@saidso/core/ports/photo-picker';

import { previewFilePicker } from './preview-file-picker';

export const previewPhotoPicker: PhotoPicker = {
  pickPhotos: () => previewFilePicker.pickFiles({ mimeTypes: ['image/*'], multiple: true }),
};
