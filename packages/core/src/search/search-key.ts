/**
 * A search key is `conversationKey * KEYS_PER_CONVERSATION + ordinal`, so that a match yields its
 * conversation without a join. Ordinal 0 is the summary. The database's triggers assign the keys.
 */
export const KEYS_PER_CONVERSATION = 1_000_000;

export interface ScoredKey {
  key: number;
  score: number;
}

/** The keys of the conversations to search, or null for all of them. */
export type SearchScope = readonly number[] | null;

export function getConversationKey(searchKey: number): number {
  return Math.floor(searchKey / KEYS_PER_CONVERSATION);
}

/** Sorts `scoredKeys` in place, and returns the `count` highest. Later keys win ties. */
export function selectTopScores(scoredKeys: ScoredKey[], count: number): ScoredKey[] {
  return scoredKeys
    .sort((first, second) => second.score - first.score || second.key - first.key)
    .slice(0, count);
}
