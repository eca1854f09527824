import { createDecipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';

import type { TestDevice } from './device/test-device';

// A SQLCipher 4 page is AES-256-CBC ciphertext, then its IV, then its HMAC.
const PAGE_BYTES = 4096;
const IV_BYTES = 16;
const CIPHERTEXT_BYTES = PAGE_BYTES - IV_BYTES - 64;
const WAL_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;

function decryptPages(key: Buffer, file: Buffer, pageHeaderBytes: number) {
  let text = '';
  for (let start = pageHeaderBytes; start < file.length; start += PAGE_BYTES + pageHeaderBytes) {
    const end = start + CIPHERTEXT_BYTES;
    const decipher = createDecipheriv('aes-256-cbc', key, file.subarray(end, end + IV_BYTES));
    text += decipher.setAutoPadding(false).update(file.subarray(start, end)).toString('latin1');
  }
  return text;
}

/** Decrypts every page of the database file and of its write-ahead log, free pages included. */
export function decryptDatabaseFiles(device: TestDevice) {
  const key = Buffer.from(device.secureStore.items.get(SECURE_STORE_KEYS.databaseKey)!, 'hex');
  const path = join(device.rootDirectory, 'saidso.db');
  const frames = readFileSync(`${path}-wal`).subarray(WAL_HEADER_BYTES);
  return decryptPages(key, readFileSync(path), 0) + decryptPages(key, frames, FRAME_HEADER_BYTES);
}
