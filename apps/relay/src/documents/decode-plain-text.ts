import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { RelayError } from '../relay-error';

/** Decodes as the Encoding Standard does: by the byte order mark, and otherwise as UTF-8. */
export function decodePlainText(file: Uint8Array): string {
  const text = legacyHookDecode(file);
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new RelayError('unsupported_text_encoding', 'body is not UTF-8, or UTF-16 with a BOM');
  }
  return text.replace(/\r\n?/g, '\n').trimEnd();
}
