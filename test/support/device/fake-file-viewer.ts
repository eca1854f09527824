import type { FileViewer } from '@saidso/core/ports/file-viewer';

export class FakeFileViewer implements FileViewer {
  readonly openedUris: string[] = [];

  async openFile({ uri }: { uri: string }) {
    this.openedUris.push(uri);
  }
}
