import type { SearchServices } from './index-conversation';
import type { TermMatches } from './rank-segments';
import type { RetrievalStore } from './retrieval-store';
import type { SearchScope } from './search-key';
import { searchVectors } from './search-vectors';

/** A word with more matches than this carries little weight, so only its newest are read. */
const MAX_WORD_MATCH_COUNT = 2_000;

/** Stands for the library's size in the inverse document frequency, which saves counting it. */
const NOMINAL_SEGMENT_COUNT = 5_000;

const MEANING_MATCH_COUNT = 100;

/** Relative to the words of the question, whose weights sum to 1. */
const MEANING_WEIGHT = 0.15;

export async function matchWords(
  store: RetrievalStore,
  words: string[],
  scope: SearchScope,
): Promise<TermMatches[]> {
  const keyLists = await Promise.all(
    words.map((word) => store.listKeysWithWord(word, scope, MAX_WORD_MATCH_COUNT)),
  );
  const terms = keyLists
    .filter((keys) => keys.length > 0)
    .map((keys) => ({ keys, rarity: Math.log(NOMINAL_SEGMENT_COUNT / keys.length) }));
  const totalRarity = terms.reduce((sum, { rarity }) => sum + rarity, 0);
  return terms.map(({ keys, rarity }) => ({
    weight: rarity / totalRarity,
    matches: keys.map((key) => ({ key, score: 1 })),
  }));
}

/** Searches the vectors of the relay's current model, and schedules re-indexing of any others. */
export async function matchMeaning(
  { agent, stores }: SearchServices,
  text: string,
  scope: SearchScope,
  signal: AbortSignal | undefined,
): Promise<TermMatches> {
  const { model, vectors } = await agent.embedTexts({ texts: [text] }, { signal });
  await stores.vectors.invalidateOtherModels(model);
  const query = { model, vector: vectors[0] ?? [], scope, limit: MEANING_MATCH_COUNT };
  const matches = await searchVectors(stores.vectors, query);
  const maxScore = matches[0]?.score ?? 1;
  return {
    weight: MEANING_WEIGHT,
    // The best similarities lie close together, and cubing separates them.
    matches: matches.map(({ key, score }) => ({ key, score: (score / maxScore) ** 3 })),
  };
}
