import { MIN_PREFIX_LENGTH, type SearchTerms } from '@saidso/core/search/search-terms';
import type { TextSearchStore } from '@saidso/core/search/text-search-store';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { purgeDeletedTerms, selectFullTextMatches } from '../full-text-index';
import { conversations } from '../schema/conversations';
import { LIST_ITEM_COLUMNS } from './conversation-store';
import { isInList, KEY_STRIDE, quoteSearchTerm } from './search-sql';

/** Must equal the condition of the partial index `segments_with_symbols`. */
const HAS_SYMBOLS = sql`text GLOB '*[^a-zA-Z0-9 .,?!:;()''"À-ÖØ-öø-ɏΆ-ώЀ-џ‐-…-]*'`;

type MatchRow = [
  conversationId: string,
  text: string,
  segmentId: string | null,
  startMs: number,
  speaker: string | null,
];

function selectWordKeys(words: string[]): SQL {
  const expression = words
    .map((word) => quoteSearchTerm(word) + (word.length < MIN_PREFIX_LENGTH ? '' : '*'))
    .join(' AND ');
  return selectFullTextMatches(expression);
}

function selectLiteralKeys(literals: string[]): SQL {
  const containsLiterals = (column: SQL): SQL =>
    sql.join(
      literals.map((literal) => sql`instr(${column}, ${literal})`),
      sql` AND `,
    );
  return sql`
    SELECT key FROM segments INDEXED BY segments_with_symbols
    CROSS JOIN indexed_segments ON segment_id = id
    WHERE ${HAS_SYMBOLS} AND ${containsLiterals(sql`text`)}
    UNION ALL
    SELECT key * ${KEY_STRIDE} FROM conversations
    CROSS JOIN indexed_conversations ON conversation_id = id
    WHERE ${containsLiterals(sql`summary`)}`;
}

function selectMatchingKeys({ words, literals }: SearchTerms): SQL {
  if (literals.length === 0) return selectWordKeys(words);
  if (words.length === 0) return selectLiteralKeys(literals);
  return sql`${selectLiteralKeys(literals)} INTERSECT ${selectWordKeys(words)}`;
}

export function createTextSearchStore(database: Database): TextSearchStore {
  const { reader } = database;
  return {
    async findMatches(terms, limit) {
      if (terms.words.length === 0 && terms.literals.length === 0) return [];
      // A segment is preferred to the summary, because it leads to a moment.
      const rows = await reader.values<MatchRow>(sql`
        WITH matches AS MATERIALIZED (
          SELECT key / ${KEY_STRIDE} AS conversation_key,
            min(key) FILTER (WHERE key % ${KEY_STRIDE} > 0) AS segment_key
          FROM (${selectMatchingKeys(terms)}) GROUP BY conversation_key
        ), newest AS MATERIALIZED (
          SELECT id, created_at, segment_key FROM conversations
          CROSS JOIN indexed_conversations ON conversation_id = id
          CROSS JOIN matches ON conversation_key = key
          ORDER BY created_at DESC LIMIT ${limit}
        )
        SELECT newest.id,
          coalesce(text, (SELECT summary FROM conversations WHERE id = newest.id)),
          segments.id, segments.start_ms, speaker
        FROM newest
        LEFT JOIN indexed_segments ON key = segment_key
        LEFT JOIN segments ON segments.id = segment_id
        ORDER BY newest.created_at DESC`);
      return rows.map(([conversationId, text, id, startMs, speaker]) => ({
        conversationId,
        text,
        segment: id === null ? null : { id, startMs, speaker },
      }));
    },

    purgeDeletedTerms: () => database.runDeletion([], purgeDeletedTerms),

    async listTitles() {
      const rows = await reader.values<[string, string]>(
        sql`SELECT id, title FROM conversations ORDER BY created_at DESC`,
      );
      return rows.map(([id, title]) => ({ id, title }));
    },

    async listConversationsById(ids) {
      return reader
        .select(LIST_ITEM_COLUMNS)
        .from(conversations)
        .where(isInList(conversations.id, ids));
    },
  };
}
