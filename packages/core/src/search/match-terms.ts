import type { SearchServices } from './index-conversation';
import type { TermMatches } from './rank-segments';
import type { RetrievalStore } from './retrieval-store';
import type { SearchScope } from './search-key';
import { searchVectors } from './search-vectors';

/** A word with more matches than this carries little weight, so only its newest are read. */
const MAX_WORD_MATCH_COUNT = 2_000;

/** Replaces the segment count in the inverse document frequency, which avoids a count query. */
const NOMINAL_SEGMENT_COUNT = 5_000;

const SEMANTIC_MATCH_COUNT = 100;

/** Relative to the words of the question, whose weights sum to 1. */
const SEMANTIC_WEIGHT = 0.15;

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
    .map((keys) => ({ keys, inverseFrequency: Math.log(NOMINAL_SEGMENT_COUNT / keys.length) }));
  const totalInverseFrequency = terms.reduce(
    (sum, { inverseFrequency }) => sum + inverseFrequency,
    0,
  );
  return terms.map(({ keys, inverseFrequency }) => ({
    weight: inverseFrequency / totalInverseFrequency,
    matches: keys.map((key) => ({ key, score: 1 })),
  }));
}

/** Searches the vectors of the relay's current model, and schedules re-indexing of any others. */
export async function matchEmbedding(
  { agent, stores }: SearchServices,
  text: string,
  scope: SearchScope,
  signal: AbortSignal | undefined,
): Promise<TermMatches> {
  const { model, vectors } = await agent.embedTexts({ texts: [text] }, { signal });
  await stores.vectors.invalidateOtherModels(model);
  const query = { model, vector: vectors[0] ?? [], scope, limit: SEMANTIC_MATCH_COUNT };
  const matches = await searchVectors(stores.vectors, query);
  const maxScore = matches[0]?.score ?? 1;
  return {
    weight: SEMANTIC_WEIGHT,
    // The best similarities lie close together, and cubing separates them.
    matches: matches.map(({ key, score }) => ({ key, score: (score / maxScore) ** 3 })),
  };
}
