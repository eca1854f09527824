import { AppError } from '@saidso/core/errors/app-error';
import type { ByteStream } from '@saidso/core/files/byte-source';
import { Decrypter, Encrypter, type Identity, type ReadableStreamWithSize } from 'age-encryption';

import { splitIntoBlocks } from '../files/split-into-blocks';
import { createReadableStream } from '../files/web-streams';
import { SCRYPT_WORK_FACTOR } from './scrypt-work-factor';

/** The version, one scrypt stanza with its salt and wrapped key, and the header's MAC. */
const HEADER_PATTERN = new RegExp(
  `^age-encryption\\.org/v1\n-> scrypt .{22} ${SCRYPT_WORK_FACTOR}\n.{43}\n--- .{43}\n`,
);
const MAX_HEADER_BYTES = 256;
const BLOCK_BYTES = 64 * 1024;

/** age reads a header of any size and work factor, and either could exhaust a phone's memory. */
async function* validateHeader(ciphertext: ByteStream): AsyncGenerator<Uint8Array> {
  let isFirstBlock = true;
  for await (const block of splitIntoBlocks(ciphertext, BLOCK_BYTES)) {
    if (
      isFirstBlock &&
      !HEADER_PATTERN.test(String.fromCharCode(...block.subarray(0, MAX_HEADER_BYTES)))
    ) {
      throw new Error(
        `The age header is not one scrypt stanza of work factor ${SCRYPT_WORK_FACTOR}`,
      );
    }
    isFirstBlock = false;
    yield block;
  }
}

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
  ciphertext: ByteStream,
  passphrase: string,
): Promise<ReadableStream<Uint8Array>> {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase.normalize());
  decrypter.addIdentity(mismatchGuard);
  return decrypter.decrypt(createReadableStream(validateHeader(ciphertext)));
}
