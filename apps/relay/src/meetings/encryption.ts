import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createPublicKey,
  diffieHellman,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

import {
  CHUNK_KEY_INFO,
  createChunkAdditionalData,
  PUBLIC_KEY_BYTES,
  type RecordingChunk,
  serializeChunk,
} from '@saidso/contracts/bots-chunk';
import type { z } from 'zod';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

function deriveKey(secret: string | Buffer, salt: string | Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, salt, purpose, KEY_BYTES));
}

function encryptBytes(
  key: Buffer,
  plaintext: Uint8Array,
  additionalData: Uint8Array = new Uint8Array(),
): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(additionalData);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

function decryptBytes(key: Buffer, ciphertext: Buffer): Buffer {
  const nonce = ciphertext.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(ciphertext.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
}

export interface JsonCipher<Value> {
  encryptValue(value: Value): string;
  /** Returns undefined unless `text` was encrypted with the same key and purpose. */
  decryptValue(text: string): Value | undefined;
}

export function createJsonCipher<Value>(
  relayKey: string,
  purpose: string,
  schema: z.ZodType<Value>,
): JsonCipher<Value> {
  const key = deriveKey(relayKey, '', purpose);
  return {
    encryptValue: (value) =>
      encryptBytes(key, Buffer.from(JSON.stringify(value))).toString('base64url'),
    decryptValue(text) {
      try {
        return schema.parse(
          JSON.parse(decryptBytes(key, Buffer.from(text, 'base64url')).toString()),
        );
      } catch {
        return undefined;
      }
    },
  };
}

export type ChunkEncryptor = (chunk: RecordingChunk, index: number) => Buffer;

/** Throws if `publicKey` is a low-order point. */
export function createChunkEncryptor({
  id,
  publicKey,
}: {
  id: string;
  publicKey: string;
}): ChunkEncryptor {
  const botKey = Buffer.from(publicKey, 'hex');
  const keyPair = generateKeyPairSync('x25519');
  const sharedSecret = diffieHellman({
    privateKey: keyPair.privateKey,
    publicKey: createPublicKey({
      format: 'jwk',
      key: { kty: 'OKP', crv: 'X25519', x: botKey.toString('base64url') },
    }),
  });
  const ephemeralKey = keyPair.publicKey
    .export({ format: 'der', type: 'spki' })
    .subarray(-PUBLIC_KEY_BYTES);
  const key = deriveKey(sharedSecret, Buffer.concat([ephemeralKey, botKey]), CHUNK_KEY_INFO);
  return (chunk, index) =>
    Buffer.concat([
      ephemeralKey,
      encryptBytes(key, serializeChunk(chunk), createChunkAdditionalData(id, index)),
    ]);
}
