import { File, Paths } from 'expo-file-system';

import { fileSystem } from './file-system';

test('appendBytes extends a file', async () => {
  await fileSystem.appendBytes('directory/file', Uint8Array.of(1));
  await fileSystem.appendBytes('directory/file', Uint8Array.of(2, 3));

  expect(await fileSystem.listFiles('directory')).toEqual([
    { path: 'directory/file', sizeBytes: 3 },
  ]);
});

test('readRange returns the bytes between two offsets', async () => {
  await fileSystem.appendBytes('range', Uint8Array.of(1, 2, 3, 4));
  const source = await fileSystem.openFile('range');

  expect(await source.readRange(1, 3)).toEqual(Uint8Array.of(2, 3));
});

test('temporary plaintext is outside the backed-up directory', async () => {
  expect(await fileSystem.getFileUri('temporary/audio.wav')).toContain(Paths.cache.uri);
});

test("deleteTemporaryFiles deletes a picker's copy", async () => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'interview.mp3');
  copy.create({ intermediates: true });

  await fileSystem.deleteTemporaryFiles();

  expect(copy.exists).toBe(false);
});
