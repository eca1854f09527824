import nativeAes from 'expo-crypto/build/aes/ExpoCryptoAES';

import { nodeCryptography } from '../../../../test/support/device/node-storage';
import { cryptography } from './cryptography';

// Expo's WebCrypto version of its AES module has the native module's interface.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const ADDITIONAL_DATA = Uint8Array.of(48);

async function encryptWith({ createCipher }: typeof cryptography) {
  const cipher = await createCipher(KEY);
  return new Uint8Array(await cipher.encryptBytes(PLAINTEXT, ADDITIONAL_DATA));
}

async function decryptWith({ createCipher }: typeof cryptography, ciphertext: Uint8Array) {
  const cipher = await createCipher(KEY);
  return new Uint8Array(await cipher.decryptBytes(ciphertext, ADDITIONAL_DATA));
}

test("Node decrypts the phone's ciphertext", async () => {
  const ciphertext = await encryptWith(cryptography);

  expect(await decryptWith(nodeCryptography, ciphertext)).toEqual(PLAINTEXT);
});

test("the phone decrypts Node's ciphertext", async () => {
  const ciphertext = await encryptWith(nodeCryptography);

  expect(await decryptWith(cryptography, ciphertext)).toEqual(PLAINTEXT);
});

test('decryption drops the 16 zeros that Android 9 appends', async () => {
  const ciphertext = await encryptWith(nodeCryptography);
  const outputBuffer = Uint8Array.of(...PLAINTEXT, ...new Uint8Array(16));
  jest.spyOn(nativeAes, 'decryptAsync').mockResolvedValueOnce(outputBuffer);

  expect(await decryptWith(cryptography, ciphertext)).toEqual(PLAINTEXT);
});
