import type { FilePicker, PickedFile } from '@saidso/core/ports/file-picker';

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    mimeType: file.type || null,
    source: {
      sizeBytes: file.size,
      readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    },
    // The browser reads the user's file in place, so there is no copy.
    deleteCopy: async () => {},
  };
}

export const previewFilePicker: FilePicker = {
  pickFiles: ({ mimeTypes, multiple }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', accept: mimeTypes.join(','), multiple, hidden: true });
      function resolveSelection(): void {
        input.remove();
        resolve(Array.from(input.files ?? [], createPickedFile));
      }
      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      document.body.append(input);
      input.click();
    }),
  takeSharedFiles: async () => [],
};
