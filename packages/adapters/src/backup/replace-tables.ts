import { sql } from 'drizzle-orm';

import type { Transaction } from '../persistence/database';
import { populateFullTextIndex } from '../persistence/full-text-index';
import migrations from '../persistence/migrations/statements.json';
import { insertBatch } from './row-batches';
import type { StagedBackup } from './stage-backup';

/** Dropping a table also drops its indexes and triggers, and an FTS5 table its shadow tables. */
async function recreateSchema(transaction: Transaction, schemaVersion: number): Promise<void> {
  const objects = await transaction.values<[string, string]>(sql`
    SELECT name, type FROM pragma_table_list
    WHERE schema = 'main' AND type != 'shadow' AND name NOT GLOB 'sqlite_*'`);
  for (const [name, type] of objects) {
    await transaction.run(
      sql`DROP ${type === 'view' ? sql`VIEW` : sql`TABLE`} ${sql.identifier(name)}`,
    );
  }
  for (const statement of migrations.slice(0, schemaVersion).flat()) {
    await transaction.run(sql.raw(statement));
  }
  await transaction.run(sql.raw(`PRAGMA user_version = ${schemaVersion}`));
}

async function insertTables(
  transaction: Transaction,
  { manifest, library, rowsOffset }: StagedBackup,
): Promise<void> {
  let offset = rowsOffset;
  for (const table of manifest.tables) {
    // Migrations and AUTOINCREMENT insert rows of their own.
    await transaction.run(sql`DELETE FROM ${sql.identifier(table.name)}`);
    for (const batchSize of table.batchSizes) {
      await insertBatch(transaction, table, await library.readRange(offset, offset + batchSize));
      offset += batchSize;
    }
  }
}

/** Requires that foreign keys are off. The next `openDatabase` migrates an older backup's schema. */
export async function replaceTables(transaction: Transaction, backup: StagedBackup): Promise<void> {
  await recreateSchema(transaction, backup.manifest.schemaVersion);
  // The backup already has the rows that the triggers would insert.
  const triggers = await transaction.values<[string, string]>(
    sql`SELECT name, sql FROM sqlite_schema WHERE type = 'trigger' ORDER BY rowid`,
  );
  for (const [name] of triggers) await transaction.run(sql`DROP TRIGGER ${sql.identifier(name)}`);
  await insertTables(transaction, backup);
  for (const [, definition] of triggers) await transaction.run(sql.raw(definition));
  // The index is contentless, so it has no rows that a backup could copy.
  await populateFullTextIndex(transaction);
}
