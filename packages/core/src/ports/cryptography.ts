/** AES-256-GCM. A ciphertext is a random 12-byte nonce, the encrypted bytes and a 16-byte tag. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  decryptBytes(ciphertext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export const CIPHER_KEY_BYTES = 32;
export const CIPHER_OVERHEAD_BYTES = 12 + 16;

export interface Cryptography {
  generateUuid(): string;
  generateRandomBytes(byteCount: number): Uint8Array;
  createCipher(key: Uint8Array): Promise<Cipher>;
}
