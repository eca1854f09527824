import { utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '@saidso/core/errors/app-error';
import type { ByteSource, ByteStream } from '@saidso/core/files/byte-source';
import type { EncryptedFile } from '@saidso/core/files/file-store';
import { type Cipher, CIPHER_OVERHEAD_BYTES } from '@saidso/core/ports/cryptography';

import { splitIntoBlocks } from './split-into-blocks';

export const PLAINTEXT_BLOCK_BYTES = 256 * 1024;
export const CIPHERTEXT_BLOCK_BYTES = PLAINTEXT_BLOCK_BYTES + CIPHER_OVERHEAD_BYTES;

/** Authenticating the index makes reordered blocks fail to decrypt. */
export function encodeBlockIndex(blockIndex: number): Uint8Array {
  return utf8ToBytes(String(blockIndex));
}

export async function* encryptBlocks(
  plaintext: ByteStream,
  cipher: Cipher,
): AsyncGenerator<Uint8Array> {
  let blockIndex = 0;
  for await (const block of splitIntoBlocks(plaintext, PLAINTEXT_BLOCK_BYTES)) {
    yield await cipher.encryptBytes(block, encodeBlockIndex(blockIndex));
    blockIndex += 1;
  }
}

export function createDecryptingSource(
  file: Omit<EncryptedFile, 'hexKey'>,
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
