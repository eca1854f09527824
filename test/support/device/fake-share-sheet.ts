import { readFileSync } from 'node:fs';

import type { ShareSheet } from '@saidso/core/ports/share-sheet';

export class FakeShareSheet implements ShareSheet {
  readonly files: { name: string; mimeType: string; bytes: Buffer }[] = [];
  readonly texts: { title: string; text: string }[] = [];

  async shareFile({ uri, name, mimeType }: { uri: string; name: string; mimeType: string }) {
    this.files.push({ name, mimeType, bytes: readFileSync(uri) });
  }

  async shareText(content: { title: string; text: string }) {
    this.texts.push(content);
  }
}
