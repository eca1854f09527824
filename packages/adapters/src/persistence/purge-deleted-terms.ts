import { sql } from 'drizzle-orm';

import type { Transaction } from './database';

/**
 * FTS5's secure-delete option leaves the start of a deleted word behind if it is the key of an
 * index page. Such a key is the prefix of no remaining word, and a merge computes every key again.
 */
export async function purgeDeletedTerms(transaction: Transaction): Promise<void> {
  await transaction.run(sql`
    CREATE VIRTUAL TABLE IF NOT EXISTS temp.search_terms USING fts5vocab(main, search_text, instance)`);
  // The first byte of a key identifies the index.
  const staleKeys = await transaction.values(sql`
    SELECT 1 FROM (SELECT substr(term, 2) AS prefix FROM search_text_idx WHERE length(term) > 1)
    WHERE prefix IS NOT (
      SELECT substr(CAST(term AS BLOB), 1, length(prefix)) FROM search_terms
      WHERE term >= CAST(prefix AS TEXT) LIMIT 1
    ) LIMIT 1`);
  if (staleKeys.length === 0) return;
  // 'optimize' does nothing to a fully merged index, so a temporary row gives it something to merge.
  await transaction.run(sql`INSERT INTO search_text (rowid, text) VALUES (0, '0')`);
  await transaction.run(sql`INSERT INTO search_text (search_text) VALUES ('optimize')`);
  await transaction.run(
    sql`INSERT INTO search_text (search_text, rowid, text) VALUES ('delete', 0, '0')`,
  );
}
