import type { Clipboard } from '@saidso/core/ports/clipboard';
import { setStringAsync, StringFormat } from 'expo-clipboard';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async copyHtml(html) {
    await setStringAsync(html, { inputFormat: StringFormat.HTML });
  },
};
