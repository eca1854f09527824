import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { FileStore } from '@saidso/core/files/file-store';
import { CIPHER_KEY_BYTES, CIPHER_OVERHEAD_BYTES } from '@saidso/core/ports/cryptography';
import type { Device } from '@saidso/core/ports/device';

import { createDecryptingSource, encryptBlocks } from './block-encryption';

export const ENCRYPTED_DIRECTORY = 'encrypted';

/** Stores each file as independent AES-GCM blocks under its own key, so any range can be read. */
export function createEncryptedFileStore({
  fileSystem,
  cryptography,
}: Pick<Device, 'fileSystem' | 'cryptography'>): FileStore {
  const writtenPaths = new Set<string>();
  return {
    async writeFile(plaintext) {
      const path = `${ENCRYPTED_DIRECTORY}/${cryptography.generateUuid()}`;
      writtenPaths.add(path);
      const key = cryptography.generateRandomBytes(CIPHER_KEY_BYTES);
      const cipher = await cryptography.createCipher(key);
      let sizeBytes = 0;
      try {
        await fileSystem.appendBytes(path, new Uint8Array());
        for await (const block of encryptBlocks(plaintext, cipher)) {
          await fileSystem.appendBytes(path, block);
          sizeBytes += block.length - CIPHER_OVERHEAD_BYTES;
        }
      } catch (error) {
        await fileSystem.deleteFile(path);
        throw error;
      }
      return { path, hexKey: bytesToHex(key), sizeBytes };
    },

    async openFile(file) {
      const cipher = await cryptography.createCipher(hexToBytes(file.hexKey));
      return createDecryptingSource(file, await fileSystem.openFile(file.path), cipher);
    },

    deleteFile: (file) => fileSystem.deleteFile(file.path),

    async deleteFilesExcept(referencedFiles) {
      const referencedPaths = new Set(referencedFiles.map((file) => file.path));
      for (const { path } of await fileSystem.listFiles(ENCRYPTED_DIRECTORY)) {
        if (!referencedPaths.has(path) && !writtenPaths.has(path)) {
          await fileSystem.deleteFile(path);
        }
      }
    },
  };
}
