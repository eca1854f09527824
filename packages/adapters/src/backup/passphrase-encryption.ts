import { concatBytes } from '@noble/hashes/utils.js';
import { AppError } from '@saidso/core/errors/app-error';
import { Decrypter, Encrypter, type Identity } from 'age-encryption';

import { readChunks } from '../relay/read-lines';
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

/** For byte arrays, age reads its result with `new Response(stream)`, which React Native lacks. */
function createStream(bytes: Uint8Array): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      controller.enqueue(bytes);
      controller.close();
    },
  });
}

async function readStream(stream: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of readChunks(stream, () => {})) chunks.push(chunk);
  return concatBytes(...chunks);
}

/** Runs scrypt now, and returns a function that encrypts one plaintext. */
export async function createPassphraseEncrypter(
  passphrase: string,
): Promise<(plaintext: Uint8Array) => Promise<Uint8Array>> {
  const encrypter = new Encrypter();
  // Keyboards differ in whether they compose accented letters.
  encrypter.setPassphrase(passphrase.normalize());
  encrypter.setScryptWorkFactor(SCRYPT_WORK_FACTOR);
  const input = new TransformStream<Uint8Array, Uint8Array>();
  const output = await encrypter.encrypt(input.readable);
  return async (plaintext) => {
    const [ciphertext] = await Promise.all([
      readStream(output),
      createStream(plaintext).pipeTo(input.writable),
    ]);
    return ciphertext;
  };
}

export async function decryptWithPassphrase(
  ciphertext: Uint8Array,
  passphrase: string,
): Promise<Uint8Array> {
  const decrypter = new Decrypter();
  decrypter.addIdentity(workFactorGuard);
  decrypter.addPassphrase(passphrase.normalize());
  decrypter.addIdentity(mismatchGuard);
  return readStream(await decrypter.decrypt(createStream(ciphertext)));
}
