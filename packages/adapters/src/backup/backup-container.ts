import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';
import { AppError, normalizeError } from '@saidso/core/errors/app-error';
import type { ByteSource } from '@saidso/core/files/byte-source';
import type { Cryptography } from '@saidso/core/ports/cryptography';

import { createDecryptingSource, getCiphertextBytes } from '../files/block-encryption';
import { type Manifest, manifestSchema, sumFileBytes, sumTableBytes } from './manifest';

// A backup is SIGNATURE, the payload, the manifest as an age file, and that file's size. age's
// cipher runs in JavaScript, so the payload uses the device's native AES-GCM instead.
export const SIGNATURE = 'saidso-backup/v1\n';

const SIZE_DIGIT_COUNT = 10;
const MAX_MANIFEST_BYTES = 16 * BYTES_PER_MEGABYTE;

export interface OpenBackup {
  manifest: Manifest;
  /** Plaintext. Reading an altered range rejects with `damaged_backup`. */
  payload: ByteSource;
}

export function sliceSource(source: ByteSource, sliceStart: number, sliceEnd: number): ByteSource {
  return {
    sizeBytes: sliceEnd - sliceStart,
    readRange: (start, end) => source.readRange(sliceStart + start, sliceStart + end),
  };
}

/** Returns what follows the payload. */
export type TrailerEncoder = (manifest: Manifest) => Promise<Uint8Array[]>;

export async function createTrailerEncoder(passphrase: string): Promise<TrailerEncoder> {
  // age initializes several elliptic curves when it loads, which must not delay the launch.
  const { createPassphraseEncrypter } = await import('./passphrase-encryption');
  const encryptBytes = await createPassphraseEncrypter(passphrase);
  return async (manifest) => {
    const ageFile = await encryptBytes(utf8ToBytes(JSON.stringify(manifest)));
    return [ageFile, utf8ToBytes(String(ageFile.length).padStart(SIZE_DIGIT_COUNT, '0'))];
  };
}

function throwDamagedBackup(cause: unknown): never {
  const { code, message } = normalizeError(cause);
  if (code === 'wrong_passphrase') throw cause;
  throw new AppError('damaged_backup', message, { cause });
}

async function readText(source: ByteSource, start: number, end: number): Promise<string> {
  return new TextDecoder().decode(await source.readRange(start, Math.min(end, source.sizeBytes)));
}

async function decodeTrailer(
  source: ByteSource,
  passphrase: string,
): Promise<{ manifest: Manifest; trailerStart: number }> {
  const sizeStart = source.sizeBytes - SIZE_DIGIT_COUNT;
  const sizeText = await readText(source, sizeStart, source.sizeBytes);
  if (!/^\d+$/.test(sizeText) || Number(sizeText) > Math.min(sizeStart, MAX_MANIFEST_BYTES)) {
    throw new Error('The backup does not end with a valid manifest size');
  }
  const trailerStart = sizeStart - Number(sizeText);
  const { decryptWithPassphrase } = await import('./passphrase-encryption');
  const ageFile = await source.readRange(trailerStart, sizeStart);
  const json = new TextDecoder().decode(await decryptWithPassphrase(ageFile, passphrase));
  return { manifest: manifestSchema.parse(JSON.parse(json)), trailerStart };
}

export async function openBackup(
  cryptography: Cryptography,
  source: ByteSource,
  passphrase: string,
): Promise<OpenBackup> {
  if ((await readText(source, 0, SIGNATURE.length)) !== SIGNATURE) {
    throw new AppError('not_a_backup', 'The file does not start with the backup signature');
  }
  const { manifest, trailerStart } = await decodeTrailer(source, passphrase).catch(
    throwDamagedBackup,
  );
  const sizeBytes = sumTableBytes(manifest.tables) + sumFileBytes(manifest.files);
  const ciphertext = sliceSource(source, SIGNATURE.length, trailerStart);
  if (ciphertext.sizeBytes !== getCiphertextBytes(sizeBytes)) {
    throw new AppError('damaged_backup', 'The payload size differs from that in the manifest');
  }
  const cipher = await cryptography.createCipher(hexToBytes(manifest.hexKey));
  const plaintext = createDecryptingSource({ path: 'backup', sizeBytes }, ciphertext, cipher);
  return {
    manifest,
    payload: {
      sizeBytes,
      readRange: (start, end) => plaintext.readRange(start, end).catch(throwDamagedBackup),
    },
  };
}
