import type { PickedFile } from '@saidso/core/ports/file-picker';
import type { PhotoPicker } from '@saidso/core/ports/photo-picker';

export class FakePhotoPicker implements PhotoPicker {
  selectedPhotos: PickedFile[] = [];

  async pickPhotos() {
    return this.selectedPhotos;
  }
}
