import { createEncryptedFileStore } from '@saidso/adapters/files/encrypted-file-store';
import { createStores } from '@saidso/adapters/persistence/create-stores';
import { openDatabase } from '@saidso/adapters/persistence/open-database';
import { File, Paths } from 'expo-file-system';
import nativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { MemoryKeyValueStore } from '../../../../test/support/device/fake-ports';
import { nodeCryptography } from '../../../../test/support/device/node-storage';
import { fakeSqliteModule } from '../../../../test/support/native-modules/fake-sqlite-module';
import { cryptography } from './cryptography';
import { fileSystem } from './file-system';
import { secureStore } from './secure-store';
import { sqlDriver } from './sql-driver';

jest.mock(
  '../../../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => require('../../../../test/support/native-modules/fake-sqlite-module').fakeSqliteModule,
);

// Expo's WebCrypto version of its AES module has the native module's interface.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setValueWithKeyAsync: jest.fn(),
}));

function openPhoneDatabase() {
  return openDatabase({
    sqlDriver,
    cryptography: nodeCryptography,
    secureStore: new MemoryKeyValueStore(),
  });
}

beforeEach(() => {
  fakeSqliteModule.hasCipher = true;
});

test('the database is keyed with a raw key', async () => {
  await sqlDriver.openConnection('0a1b');

  expect(fakeSqliteModule.executedScripts.at(-1)).toBe(`PRAGMA key = "x'0a1b'"`);
});

test('a build without SQLCipher is refused', async () => {
  fakeSqliteModule.hasCipher = false;

  await expect(openPhoneDatabase()).rejects.toMatchObject({ code: 'cipher_unavailable' });
});

test('a row written through expo-sqlite reads back', async () => {
  const { settings } = createStores(await openPhoneDatabase());

  await settings.updateSettings({ vocabulary: ['Überprüfung'] });

  expect(await settings.getSettings()).toMatchObject({
    vocabulary: ['Überprüfung'],
    notesEmail: null,
  });
});

test('a file encrypted through the Expo modules reads back', async () => {
  const files = createEncryptedFileStore({
    fileSystem,
    cryptography: { ...nodeCryptography, createCipher: cryptography.createCipher },
  });

  const source = await files.openFile(await files.writeFile([Uint8Array.of(1, 2, 3, 4)]));

  expect([...(await source.readRange(1, 3))]).toEqual([2, 3]);
});

test('appendBytes extends a file', async () => {
  await fileSystem.appendBytes('directory/file', Uint8Array.of(1));
  await fileSystem.appendBytes('directory/file', Uint8Array.of(2, 3));

  expect(await fileSystem.listFiles('directory')).toEqual([
    { path: 'directory/file', sizeBytes: 3 },
  ]);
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

test('secrets stay readable while the screen is locked', async () => {
  await secureStore.setItem('name', 'value');

  expect(nativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('value', 'name', {
    keychainAccessible: 'after-first-unlock',
  });
});
