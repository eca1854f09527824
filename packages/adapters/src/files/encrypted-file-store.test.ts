import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createScopedTestDevice } from '../../../../test/support/test-services';
import { CIPHERTEXT_BLOCK_BYTES, PLAINTEXT_BLOCK_BYTES } from './block-encryption';
import { createEncryptedFileStore, ENCRYPTED_DIRECTORY } from './encrypted-file-store';

const PLAINTEXT = randomBytes(PLAINTEXT_BLOCK_BYTES * 2.5);

function createStore() {
  const device = createScopedTestDevice();
  return { device, store: createEncryptedFileStore(device) };
}

function* generateFailingStream() {
  yield PLAINTEXT;
  throw new Error('read failed');
}

test('any range reads back, however the input was chunked', async () => {
  const { store } = createStore();
  const offsets = fc.oneof(
    fc.nat(PLAINTEXT.length),
    fc.constantFrom(0, PLAINTEXT_BLOCK_BYTES, PLAINTEXT.length),
  );

  await fc.assert(
    fc.asyncProperty(offsets, offsets, offsets, async (splitOffset, firstOffset, secondOffset) => {
      const [start, end] = [
        Math.min(firstOffset, secondOffset),
        Math.max(firstOffset, secondOffset),
      ];
      const file = await store.writeFile([
        PLAINTEXT.subarray(0, splitOffset),
        PLAINTEXT.subarray(splitOffset),
      ]);
      const bytes = await (await store.openFile(file)).readRange(start, end);
      expect(PLAINTEXT.subarray(start, end).equals(bytes)).toBe(true);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('no plaintext reaches the disk', async () => {
  const { device, store } = createStore();

  await store.writeFile([PLAINTEXT]);

  expect(device.readRawStorage().includes(PLAINTEXT.subarray(0, 16))).toBe(false);
});

test.each([
  ['an altered byte', (bytes) => bytes.map((byte, index) => (index === 100 ? byte ^ 1 : byte))],
  ['truncation at a block boundary', (bytes) => bytes.subarray(0, CIPHERTEXT_BLOCK_BYTES)],
  [
    'a repeated block',
    (bytes) => bytes.copyWithin(CIPHERTEXT_BLOCK_BYTES, 0, CIPHERTEXT_BLOCK_BYTES),
  ],
])('%s is detected', async (_name, corruptBytes) => {
  const { device, store } = createStore();
  const file = await store.writeFile([PLAINTEXT]);
  const path = await device.fileSystem.getFileUri(file.path);
  writeFileSync(path, corruptBytes(readFileSync(path)));

  const source = await store.openFile(file);

  await expect(source.readRange(0, file.sizeBytes)).rejects.toMatchObject({ code: 'corrupt_file' });
});

test('a failed write leaves no file', async () => {
  const { device, store } = createStore();

  await expect(store.writeFile(generateFailingStream())).rejects.toThrow('read failed');

  expect(await device.fileSystem.listFiles(ENCRYPTED_DIRECTORY)).toEqual([]);
});

test('deleteFilesExcept keeps only the referenced files', async () => {
  const { device, store } = createStore();
  const referencedFile = await store.writeFile([PLAINTEXT]);
  await store.writeFile([PLAINTEXT]);

  await createEncryptedFileStore(device).deleteFilesExcept([referencedFile]);

  expect(await device.fileSystem.listFiles(ENCRYPTED_DIRECTORY)).toMatchObject([
    { path: referencedFile.path },
  ]);
});

test('deleteFilesExcept keeps a file that was written since launch', async () => {
  const { device, store } = createStore();
  await store.writeFile([PLAINTEXT]);

  await store.deleteFilesExcept([]);

  expect(await device.fileSystem.listFiles(ENCRYPTED_DIRECTORY)).toHaveLength(1);
});
