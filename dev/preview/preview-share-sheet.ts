import type { ShareSheet } from '@saidso/core/ports/share-sheet';

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Downloads what a phone would share. */
export const previewShareSheet: ShareSheet = {
  shareFile: async ({ uri, name }) => downloadFile(uri, name),
  shareText: async ({ title, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text])), `${title}.txt`),
};
