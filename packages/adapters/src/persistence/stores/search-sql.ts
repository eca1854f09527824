import { KEYS_PER_CONVERSATION, type SearchScope } from '@saidso/core/search/search-key';
import { between, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** A literal, because the drivers bind numbers as floats, which would prevent integer division. */
export const KEY_STRIDE = sql.raw(String(KEYS_PER_CONVERSATION));

/** Binds `values` as one parameter, so that their number is unlimited. */
export function isInList(column: SQLWrapper, values: readonly (number | string)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export function isInScope(conversationKey: SQLWrapper, scope: SearchScope): SQL {
  return scope === null ? sql`TRUE` : isInList(conversationKey, scope);
}

export function isInConversation(searchKey: SQLWrapper, conversationKey: number): SQL {
  const firstKey = conversationKey * KEYS_PER_CONVERSATION;
  return between(searchKey, firstKey, firstKey + KEYS_PER_CONVERSATION - 1);
}

/** Returns an FTS5 string, inside which operators are plain text. */
export function quoteSearchTerm(term: string): string {
  return `"${term.replaceAll('"', '""')}"`;
}
