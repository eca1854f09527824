import { type SQL, sql } from 'drizzle-orm';

import type { Transaction } from './database';
import { unpurgedShards } from './schema/search-index';
import { KEY_STRIDE } from './stores/search-sql';

// The index is several contentless FTS5 tables, each with a share of the conversations, so that a
// purge rewrites only one. The view `search_text` routes each write to its shard.

/** Fixed by the `shard_full_text_index` migration. */
const SHARD_COUNT = 8;

export const SHARD_NAMES = Array.from({ length: SHARD_COUNT }, (_, index) => getShardName(index));

function getShardName(shardIndex: number): string {
  return `search_text_${shardIndex}`;
}

/** Selects the search key of each text that matches the FTS5 `expression`. */
export function selectFullTextMatches(expression: string): SQL {
  const shardQueries = SHARD_NAMES.map(
    (name) => sql`SELECT rowid AS key FROM ${sql.identifier(name)}(${expression})`,
  );
  return sql`SELECT key FROM (${sql.join(shardQueries, sql` UNION ALL `)})`;
}

/** Requires that the index is empty. */
export async function populateFullTextIndex(transaction: Transaction): Promise<void> {
  await transaction.run(sql`
    INSERT INTO search_text (rowid, text)
    SELECT key * ${KEY_STRIDE}, summary
    FROM indexed_conversations JOIN conversations ON conversations.id = conversation_id ORDER BY key`);
  await transaction.run(sql`
    INSERT INTO search_text (rowid, text)
    SELECT key, text FROM indexed_segments JOIN segments ON segments.id = segment_id ORDER BY key`);
}

/**
 * FTS5 only marks an entry as deleted, and merging the whole table removes it. Its secure-delete
 * option is slower for a whole transcript, and leaves the start of a word in the keys of its pages.
 */
export async function purgeDeletedTerms(transaction: Transaction): Promise<void> {
  for (const { shardIndex } of await transaction.delete(unpurgedShards).returning()) {
    const shard = sql.identifier(getShardName(shardIndex));
    // 'optimize' skips a table of one b-tree, so a temporary row adds a second.
    await transaction.run(sql`INSERT INTO ${shard} (rowid, text) VALUES (0, '0')`);
    await transaction.run(sql`INSERT INTO ${shard} (${shard}) VALUES ('optimize')`);
    await transaction.run(
      sql`INSERT INTO ${shard} (${shard}, rowid, text) VALUES ('delete', 0, '0')`,
    );
  }
}
