import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { ByteStream } from '@saidso/core/files/byte-source';
import type { Cryptography } from '@saidso/core/ports/cryptography';

import { CIPHERTEXT_BLOCK_BYTES, encodeBlockIndex } from '../files/block-encryption';
import { splitIntoBlocks } from '../files/split-into-blocks';

/** Authenticates a stored file, and yields `index:sha256` for each block that fails. */
export async function* findDamagedBlocks(
  cryptography: Cryptography,
  ciphertext: ByteStream,
  hexKey: string,
): AsyncGenerator<string> {
  const cipher = await cryptography.createCipher(hexToBytes(hexKey));
  let blockIndex = 0;
  for await (const block of splitIntoBlocks(ciphertext, CIPHERTEXT_BLOCK_BYTES)) {
    try {
      await cipher.decryptBytes(block, encodeBlockIndex(blockIndex));
    } catch {
      yield `${blockIndex}:${bytesToHex(sha256(block))}`;
    }
    blockIndex += 1;
  }
}
