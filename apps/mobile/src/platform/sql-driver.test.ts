import { createStores } from '@saidso/adapters/persistence/create-stores';
import { openDatabase } from '@saidso/adapters/persistence/open-database';

import { MemoryKeyValueStore } from '../../../../test/support/device/fake-ports';
import { nodeCryptography } from '../../../../test/support/device/node-storage';
import { fakeSqliteModule } from '../../../../test/support/native-modules/fake-sqlite-module';
import { sqlDriver } from './sql-driver';

jest.mock(
  '../../../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => require('../../../../test/support/native-modules/fake-sqlite-module').fakeSqliteModule,
);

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

test('a blob reads back as a Uint8Array, in every row', async () => {
  const connection = await sqlDriver.openConnection('0a1b');

  const rows = await connection.executeStatement('VALUES (?), (?)', [
    Uint8Array.of(1, 2),
    Uint8Array.of(3),
  ]);

  expect(rows).toEqual([[Uint8Array.of(1, 2)], [Uint8Array.of(3)]]);
});
