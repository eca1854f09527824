import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';
import { type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '../persistence/database';
import type { ManifestTable } from './manifest';

// A batch is one line of UTF-8: a JSON array of rows. SQLite encodes and parses it, which is much
// faster than Hermes would be.

const MAX_BATCH_ROW_COUNT = 2_000;

/** The last row of a batch may exceed this. */
const MAX_BATCH_BYTES = BYTES_PER_MEGABYTE / 2;

type TableSchema = Omit<ManifestTable, 'batchSizes'>;

/** Reads the database's own schema, so that a new table needs no change here. */
export async function listTables(transaction: Transaction): Promise<TableSchema[]> {
  const rows = await transaction.values<[string, string]>(sql`
    SELECT tables.name, json_group_array(columns.name ORDER BY columns.cid)
    FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.schema = 'main' AND tables.type = 'table' AND tables.name != 'sqlite_schema'
    GROUP BY tables.name`);
  return rows.map(([name, columnsJson]) => ({ name, columns: JSON.parse(columnsJson) }));
}

/** JSON has no blobs, and SQLite's own encoding rounds real numbers to 15 digits. */
function encodeValue(columnName: string): SQL {
  const column = sql.identifier(columnName);
  return sql`CASE typeof(${column})
    WHEN 'blob' THEN json_array(hex(${column}))
    WHEN 'real' THEN json(quote(${column}))
    ELSE ${column} END`;
}

function decodeValue(columnIndex: number): SQL {
  const path = `$[${columnIndex}]`;
  return sql`CASE json_type(value, ${path})
    WHEN 'array' THEN unhex(value -> ${path} ->> 0)
    ELSE value ->> ${path} END`;
}

/** Returns the last rowid of the batch that follows `previousRowid`, or null if no row does. */
async function findBatchEnd(
  transaction: Transaction,
  { name, columns }: TableSchema,
  previousRowid: number,
): Promise<number | null> {
  const sizes = columns.map((column) => sql`ifnull(octet_length(${sql.identifier(column)}), 0)`);
  const [row] = await transaction.values<[number | null]>(sql`
    SELECT max(row_id) FROM (
      SELECT row_id, sum(row_bytes) OVER (ORDER BY row_id) - row_bytes AS preceding_bytes FROM (
        SELECT rowid AS row_id, ${sql.join(sizes, sql` + `)} AS row_bytes
        FROM ${sql.identifier(name)}
        WHERE rowid > ${previousRowid} ORDER BY rowid LIMIT ${MAX_BATCH_ROW_COUNT}
      )
    ) WHERE preceding_bytes < ${MAX_BATCH_BYTES}`);
  return row?.[0] ?? null;
}

/** Keeps the order of rowids, by which some queries sort. */
export async function* readBatches(
  transaction: Transaction,
  table: TableSchema,
): AsyncGenerator<Uint8Array> {
  const values = sql.join(table.columns.map(encodeValue), sql`, `);
  let previousRowid = Number.MIN_SAFE_INTEGER;
  while (true) {
    const lastRowid = await findBatchEnd(transaction, table, previousRowid);
    if (lastRowid === null) return;
    const rows = await transaction.values<[Uint8Array]>(sql`
      SELECT CAST(json_group_array(json_array(${values}) ORDER BY rowid) || char(10) AS BLOB)
      FROM ${sql.identifier(table.name)} WHERE rowid > ${previousRowid} AND rowid <= ${lastRowid}`);
    for (const [batch] of rows) yield batch;
    previousRowid = lastRowid;
  }
}

export async function insertBatch(
  transaction: Transaction,
  { name, columns }: TableSchema,
  batch: Uint8Array,
): Promise<void> {
  const identifiers = columns.map((column) => sql.identifier(column));
  const values = columns.map((_, index) => decodeValue(index));
  await transaction.run(sql`
    INSERT INTO ${sql.identifier(name)} (${sql.join(identifiers, sql`, `)})
    SELECT ${sql.join(values, sql`, `)} FROM json_each(CAST(${batch} AS TEXT))`);
}
