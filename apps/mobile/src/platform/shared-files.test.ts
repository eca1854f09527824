import { File, Paths } from 'expo-file-system';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';

import { takeSharedFiles } from './shared-files';

const mockPayloads: object[] = [];

jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  getSharedPayloads: () => [...mockPayloads],
  getResolvedSharedPayloadsAsync: jest.fn(async () => [...mockPayloads]),
  clearSharedPayloads: () => mockPayloads.splice(0),
}));

function shareVoiceNote() {
  const file = new File(Paths.cache, 'shared-copy');
  file.write(Uint8Array.of(1, 2, 3));
  mockPayloads.push({
    shareType: 'audio',
    contentUri: file.uri,
    contentMimeType: 'audio/ogg; codecs=opus',
    originalName: 'Voice note.opus',
  });
  return file;
}

beforeEach(() => jest.clearAllMocks());

test('a shared file leaves the directory that the module clears', async () => {
  const sharedCopy = shareVoiceNote();

  await takeSharedFiles();

  expect(sharedCopy.exists).toBe(false);
});

test('a shared file keeps its content', async () => {
  shareVoiceNote();

  const [file] = await takeSharedFiles();

  expect(await file?.source.readRange(0, 3)).toEqual(Uint8Array.of(1, 2, 3));
});

test('a shared file gets the extension of its type', async () => {
  shareVoiceNote();

  expect(await takeSharedFiles()).toMatchObject([{ name: 'Voice note.opus.ogg' }]);
});

test('overlapping calls return a shared file once', async () => {
  shareVoiceNote();

  const results = await Promise.all([takeSharedFiles(), takeSharedFiles()]);

  expect(results.flat()).toHaveLength(1);
});

test('a shared link is never requested', async () => {
  mockPayloads.push({ shareType: 'url', value: 'https://example.test/episode' });

  await takeSharedFiles();

  expect(nativeSharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});
