import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  CHUNK_KEY_INFO,
  createChunkAdditionalData,
  parseChunk,
  PUBLIC_KEY_BYTES,
  type RecordingChunk,
} from '@saidso/contracts/bots-chunk';

import { AppError } from '../errors/app-error';
import { type Cipher, CIPHER_KEY_BYTES, type Cryptography } from '../ports/cryptography';
import type { MeetingBot } from './meeting-bot';

export function derivePublicKey(privateKey: string): Uint8Array {
  return x25519.getPublicKey(hexToBytes(privateKey));
}

export function deriveChunkKey(sharedSecret: Uint8Array, salt: Uint8Array): Uint8Array {
  return hkdf(sha256, sharedSecret, salt, utf8ToBytes(CHUNK_KEY_INFO), CIPHER_KEY_BYTES);
}

export function createChunkDecryptor(
  cryptography: Cryptography,
  { id, privateKey }: Pick<MeetingBot, 'id' | 'privateKey'>,
): (encryptedChunk: Uint8Array, index: number) => Promise<RecordingChunk> {
  // X25519 is slow without a JIT, and the ephemeral key changes only when the relay restarts.
  const ciphersByEphemeralKey = new Map<string, Promise<Cipher>>();

  function createCipher(ephemeralKey: Uint8Array): Promise<Cipher> {
    const sharedSecret = x25519.getSharedSecret(hexToBytes(privateKey), ephemeralKey);
    const salt = concatBytes(ephemeralKey, derivePublicKey(privateKey));
    return cryptography.createCipher(deriveChunkKey(sharedSecret, salt));
  }

  function getCipher(ephemeralKey: Uint8Array): Promise<Cipher> {
    const hexKey = bytesToHex(ephemeralKey);
    const cipher = ciphersByEphemeralKey.get(hexKey) ?? createCipher(ephemeralKey);
    ciphersByEphemeralKey.set(hexKey, cipher);
    return cipher;
  }

  return async (encryptedChunk, index) => {
    try {
      const cipher = await getCipher(encryptedChunk.subarray(0, PUBLIC_KEY_BYTES));
      const ciphertext = encryptedChunk.slice(PUBLIC_KEY_BYTES);
      return parseChunk(
        await cipher.decryptBytes(ciphertext, createChunkAdditionalData(id, index)),
      );
    } catch (cause) {
      throw new AppError('corrupt_recording', `Chunk ${index} failed authentication`, { cause });
    }
  };
}
