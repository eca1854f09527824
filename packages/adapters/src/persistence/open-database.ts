import { bytesToHex } from '@noble/hashes/utils.js';
import { AppError } from '@saidso/core/errors/app-error';
import { CIPHER_KEY_BYTES } from '@saidso/core/ports/cryptography';
import type { Device } from '@saidso/core/ports/device';
import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';

import { Database } from './database';
import { migrateDatabase } from './migrate-database';
import migrations from './migrations/statements.json';

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A commit must survive power loss, because the plaintext recording is deleted after it.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Temporary files are not encrypted.
  'PRAGMA temp_store = MEMORY',
];

async function loadDatabaseKey({ secureStore, cryptography }: Device): Promise<string> {
  const storedKey = await secureStore.getItem(SECURE_STORE_KEYS.databaseKey);
  if (storedKey === null) {
    const hexKey = bytesToHex(cryptography.generateRandomBytes(CIPHER_KEY_BYTES));
    await secureStore.setItem(SECURE_STORE_KEYS.databaseKey, hexKey);
    return hexKey;
  }
  // The drivers interpolate the key, because PRAGMA takes no parameters.
  if (!/^[0-9a-f]{64}$/.test(storedKey)) {
    throw new AppError(
      'invalid_database_key',
      'The stored database key is not 64 hexadecimal digits',
    );
  }
  return storedKey;
}

/** Rejects if the database cannot be decrypted or migrated, and leaves its file untouched. */
export async function openDatabase(device: Device): Promise<Database> {
  const connection = await device.sqlDriver.openConnection(await loadDatabaseKey(device));
  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.executeStatement(pragma, []);
    const database = new Database(connection);
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
