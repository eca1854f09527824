import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from './file-picker';

const OPTIONS = { mimeTypes: ['audio/mpeg'], multiple: false };

const mockGetDocument = jest.fn();

jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: (options) => mockGetDocument(options),
}));

function mockPickedFile() {
  const systemCopy = new File(Paths.cache, 'Call.mp3');
  systemCopy.write(Uint8Array.of(1, 2, 3));
  mockGetDocument.mockResolvedValue({ assets: [{ uri: systemCopy.uri, name: 'Call.mp3' }] });
  return systemCopy;
}

test('returns the name and size of the picked file', async () => {
  mockPickedFile();

  expect(await filePicker.pickFiles(OPTIONS)).toMatchObject([
    { name: 'Call.mp3', source: { sizeBytes: 3 } },
  ]);
});

test('leaves no plaintext where the system copied the file', async () => {
  const systemCopy = mockPickedFile();

  await filePicker.pickFiles(OPTIONS);

  expect(systemCopy.exists).toBe(false);
});

test('asks the module for a copy only on Android', async () => {
  mockPickedFile();

  await filePicker.pickFiles(OPTIONS);

  expect(mockGetDocument).toHaveBeenLastCalledWith(
    expect.objectContaining({ copyToCacheDirectory: Platform.OS === 'android' }),
  );
});
