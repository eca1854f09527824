import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await transaction.insert(table).values(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}
