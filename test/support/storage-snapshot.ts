import { createHash } from 'node:crypto';

import { ENCRYPTED_DIRECTORY } from '@saidso/adapters/files/encrypted-file-store';
import { SHARD_NAMES } from '@saidso/adapters/persistence/full-text-index';
import { streamBytes } from '@saidso/core/files/byte-source';
import type { Device } from '@saidso/core/ports/device';
import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';

/** Runs `statements` on a connection of its own, and returns the rows of the last one. */
export async function executeStatements(device: Device, ...statements: string[]) {
  const hexKey = await device.secureStore.getItem(SECURE_STORE_KEYS.databaseKey);
  const connection = await device.sqlDriver.openConnection(hexKey!);
  let rows: unknown[][] = [];
  for (const statement of statements) rows = await connection.executeStatement(statement, []);
  await connection.close();
  return rows;
}

async function hashFile({ fileSystem }: Device, path: string) {
  const hash = createHash('sha256');
  for await (const bytes of streamBytes(await fileSystem.openFile(path))) hash.update(bytes);
  return hash.digest('hex');
}

/** Returns the schema, each table's rows, the full-text index's terms and each file's hash. */
export async function takeStorageSnapshot(device: Device) {
  const snapshot: Record<string, unknown> = {
    schema: await executeStatements(device, 'SELECT name, sql FROM sqlite_schema ORDER BY name'),
  };
  for (const name of SHARD_NAMES) {
    snapshot[name] = await executeStatements(
      device,
      `CREATE VIRTUAL TABLE temp.terms USING fts5vocab(main, ${name}, instance)`,
      'SELECT term, group_concat(doc) FROM terms GROUP BY term',
    );
  }
  const tableNames = await executeStatements(
    device,
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT GLOB 'sqlite_*schema'",
  );
  for (const name of tableNames.flat() as string[]) {
    snapshot[name] = await executeStatements(device, `SELECT * FROM ${name} ORDER BY rowid`);
  }
  for (const { path } of await device.fileSystem.listFiles(ENCRYPTED_DIRECTORY)) {
    snapshot[path] = await hashFile(device, path);
  }
  return snapshot;
}
