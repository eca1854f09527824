import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '@saidso/core/errors/app-error';
import type { ByteSource } from '@saidso/core/files/byte-source';
import type { EncryptedFile, FileStore } from '@saidso/core/files/file-store';
import {
  type Cipher,
  CIPHER_KEY_BYTES,
  CIPHER_OVERHEAD_BYTES,
} from '@saidso/core/ports/cryptography';
import type { Device } from '@saidso/core/ports/device';

import { splitIntoBlocks } from './split-into-blocks';

export const ENCRYPTED_DIRECTORY = 'encrypted';
export const PLAINTEXT_BLOCK_BYTES = 256 * 1024;
const CIPHERTEXT_BLOCK_BYTES = PLAINTEXT_BLOCK_BYTES + CIPHER_OVERHEAD_BYTES;

/** Authenticating the index makes reordered blocks fail to decrypt. */
function encodeBlockIndex(blockIndex: number): Uint8Array {
  return utf8ToBytes(String(blockIndex));
}

function createDecryptingSource(
  file: EncryptedFile,
  ciphertext: ByteSource,
  cipher: Cipher,
): ByteSource {
  async function decryptBlock(blockIndex: number): Promise<Uint8Array> {
    const start = blockIndex * CIPHERTEXT_BLOCK_BYTES;
    const end = Math.min(start + CIPHERTEXT_BLOCK_BYTES, ciphertext.sizeBytes);
    try {
      return await cipher.decryptBytes(
        await ciphertext.readRange(start, end),
        encodeBlockIndex(blockIndex),
      );
    } catch (cause) {
      throw new AppError('corrupt_file', `Cannot decrypt block ${blockIndex} of ${file.path}`, {
        cause,
      });
    }
  }

  // A demuxer reads each block in several smaller ranges.
  let lastBlock: { index: number; plaintext: Uint8Array } | undefined;
  async function getBlock(index: number): Promise<Uint8Array> {
    if (lastBlock?.index !== index) lastBlock = { index, plaintext: await decryptBlock(index) };
    return lastBlock.plaintext;
  }

  return {
    sizeBytes: file.sizeBytes,
    async readRange(start, end) {
      const plaintext = new Uint8Array(end - start);
      const firstIndex = Math.floor(start / PLAINTEXT_BLOCK_BYTES);
      for (let index = firstIndex; index * PLAINTEXT_BLOCK_BYTES < end; index += 1) {
        const blockStart = index * PLAINTEXT_BLOCK_BYTES;
        const copyStart = Math.max(start, blockStart);
        const block = await getBlock(index);
        plaintext.set(block.subarray(copyStart - blockStart, end - blockStart), copyStart - start);
      }
      return plaintext;
    },
  };
}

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
        for await (const block of splitIntoBlocks(plaintext, PLAINTEXT_BLOCK_BYTES)) {
          const blockIndex = sizeBytes / PLAINTEXT_BLOCK_BYTES;
          await fileSystem.appendBytes(
            path,
            await cipher.encryptBytes(block, encodeBlockIndex(blockIndex)),
          );
          sizeBytes += block.length;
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
        if (!referencedPaths.has(path) && !writtenPaths.has(path))
          await fileSystem.deleteFile(path);
      }
    },
  };
}
