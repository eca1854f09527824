import { CIPHER_OVERHEAD_BYTES, type Cryptography } from '@saidso/core/ports/cryptography';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

// Hermes has no Web Crypto, from which age-encryption takes its random bytes.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });

export const cryptography: Cryptography = {
  generateUuid: randomUUID,
  // `getRandomBytes` can fall back to Math.random in development builds; this never does.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async createCipher(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encryptBytes(plaintext, additionalData) {
        const ciphertext = await aesEncryptAsync(plaintext, key, { additionalData });
        return ciphertext.combined();
      },
      async decryptBytes(ciphertext, additionalData) {
        const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key, {
          additionalData,
        });
        // Before Android 10, the module's output buffer ends with a zero for each byte of the tag.
        return plaintext.subarray(0, ciphertext.length - CIPHER_OVERHEAD_BYTES);
      },
    };
  },
};
