import type { DocxEncoder } from '@saidso/core/export/document';

export const docxEncoder: DocxEncoder = {
  async encodeDocument(document) {
    // The docx library is 1 MB of source, which must not be evaluated at launch.
    const { renderDocx } = await import('./render-docx');
    return renderDocx(document);
  },
};
