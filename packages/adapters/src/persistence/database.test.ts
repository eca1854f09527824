import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { openTestDatabase } from '../../../../test/support/test-database';
import {
  createScopedTestDevice,
  importSilentWav,
  startTestServices,
  waitForProcessing,
} from '../../../../test/support/test-services';
import { migrateDatabase } from './migrate-database';
import migrations from './migrations/statements.json';
import { openDatabase } from './open-database';
import { settings } from './schema/settings';

test('no spoken word or audio header is readable in storage', async () => {
  const services = await startTestServices();

  const { summary } = await waitForProcessing(services, await importSilentWav(services));

  expect(summary).toContain('pricing');
  expect(
    /pricing|launch|WAVEfmt|SQLite format/.test(
      services.device.readRawStorage().toString('latin1'),
    ),
  ).toBe(false);
});

test('a read never sees the rows of a transaction that rolls back', async () => {
  const database = await openTestDatabase();
  let concurrentRead: Promise<unknown> | undefined;

  const transactionPromise = database.runTransaction([], async (transaction) => {
    await transaction.insert(settings).values({ id: 1 });
    concurrentRead = database.reader.select().from(settings).execute();
    throw new Error('work failed');
  });

  await expect(transactionPromise).rejects.toThrow('work failed');
  expect(await concurrentRead).toEqual([]);
});

test('a wrong key leaves the database file unchanged', async () => {
  const device = createScopedTestDevice();
  await (await openDatabase(device)).close();
  const originalBytes = device.readRawStorage();
  await device.secureStore.setItem(SECURE_STORE_KEYS.databaseKey, 'ab'.repeat(32));

  await expect(openDatabase(device)).rejects.toThrow('not a database');

  expect(device.readRawStorage().equals(originalBytes)).toBe(true);
});

test('a later migration keeps the existing rows', async () => {
  const database = await openTestDatabase();
  await database.runTransaction([], (transaction) =>
    transaction.insert(settings).values({ id: 1 }),
  );

  await migrateDatabase(database, [
    ...migrations,
    ['ALTER TABLE settings ADD extra integer DEFAULT 7'],
  ]);

  expect(await database.reader.values(sql`SELECT id, extra FROM settings`)).toEqual([[1, 7]]);
});

test('a failed migration is rolled back', async () => {
  const database = await openTestDatabase();

  await expect(
    migrateDatabase(database, [...migrations, ['DROP TABLE settings', 'INVALID SQL']]),
  ).rejects.toThrow('INVALID SQL');

  expect(await database.reader.select().from(settings)).toEqual([]);
});

test('a database from a newer build is refused', async () => {
  await expect(migrateDatabase(await openTestDatabase(), [])).rejects.toMatchObject({
    code: 'database_too_new',
  });
});
