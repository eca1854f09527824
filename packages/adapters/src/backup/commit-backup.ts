import type { Device } from '@saidso/core/ports/device';
import { updatePreferences } from '@saidso/core/settings/preferences';
import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';
import { sql } from 'drizzle-orm';

import type { Database } from '../persistence/database';
import { openDatabase } from '../persistence/open-database';
import { replaceTables } from './replace-tables';
import { deleteFiles, type StagedBackup } from './stage-backup';

async function openOrRecreateDatabase(device: Device): Promise<Database> {
  // If the secure store is unavailable, this rejects before an intact database is deleted.
  await device.secureStore.getItem(SECURE_STORE_KEYS.databaseKey);
  try {
    return await openDatabase(device);
  } catch {
    await device.sqlDriver.deleteDatabase();
    await device.secureStore.removeItem(SECURE_STORE_KEYS.databaseKey);
    return openDatabase(device);
  }
}

/**
 * Replaces the library in one transaction, even if its database cannot be opened. Requires that the
 * services are closed; their next start deletes the files of the replaced library.
 */
export async function commitBackup(device: Device, backup: StagedBackup): Promise<void> {
  let database: Database | undefined;
  try {
    database = await openOrRecreateDatabase(device);
    // This lasts only as long as the connection, and has no effect inside a transaction.
    await database.reader.values(sql`PRAGMA foreign_keys = OFF`);
    await database.runTransaction([], (transaction) => replaceTables(transaction, backup));
  } catch (error) {
    await deleteFiles(device.fileSystem, backup.addedPaths);
    throw error;
  } finally {
    await database?.close();
  }
  await device.notifications.cancelAllNotifications();
  await updatePreferences(device.preferences, backup.manifest.preferences);
  await device.fileSystem.deleteFile(backup.libraryPath);
}
