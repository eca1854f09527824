import { AppError } from '@saidso/core/errors/app-error';
import { Decrypter, Encrypter, type Identity, type ReadableStreamWithSize } from 'age-encryption';

import { SCRYPT_WORK_FACTOR } from './scrypt-work-factor';

/** Runs before the passphrase is tried: an altered work factor could exhaust a phone's memory. */
const workFactorGuard: Identity = {
  unwrapFileKey([stanza]) {
    const workFactor = stanza?.args[2];
    if (workFactor === String(SCRYPT_WORK_FACTOR)) return null;
    throw new Error(`The scrypt work factor is ${workFactor}; expected ${SCRYPT_WORK_FACTOR}`);
  },
};

/** Runs only if the passphrase did not match, which age reports with no error type of its own. */
const mismatchGuard: Identity = {
  unwrapFileKey() {
    throw new AppError('wrong_passphrase', 'The passphrase does not decrypt the age header');
  },
};

export interface PassphraseEncrypter {
  writable: WritableStream<Uint8Array>;
  readable: ReadableStreamWithSize;
}

/** Runs scrypt now, and returns a transform stream that encrypts one plaintext. */
export async function createPassphraseEncrypter(passphrase: string): Promise<PassphraseEncrypter> {
  const encrypter = new Encrypter();
  // Keyboards differ in whether they compose accented letters.
  encrypter.setPassphrase(passphrase.normalize());
  encrypter.setScryptWorkFactor(SCRYPT_WORK_FACTOR);
  const input = new TransformStream<Uint8Array, Uint8Array>();
  return { writable: input.writable, readable: await encrypter.encrypt(input.readable) };
}

export async function decryptWithPassphrase(
  ciphertext: ReadableStream<Uint8Array>,
  passphrase: string,
): Promise<ReadableStream<Uint8Array>> {
  const decrypter = new Decrypter();
  decrypter.addIdentity(workFactorGuard);
  decrypter.addPassphrase(passphrase.normalize());
  decrypter.addIdentity(mismatchGuard);
  return decrypter.decrypt(ciphertext);
}
