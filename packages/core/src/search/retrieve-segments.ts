import { MAX_ASK_SEGMENT_COUNT } from '@saidso/contracts/ask';
import { extractTopicWords } from '@saidso/contracts/question-terms';

import type { SearchServices } from './index-conversation';
import { blendScores, scoreConversations, spreadScores } from './rank-segments';
import type { IndexedSpeaker, RetrievalStore, RetrievedSegment } from './retrieval-store';
import { type ScoredKey, type SearchScope, selectTopScores } from './search-key';
import { searchVectors } from './search-vectors';

const MAX_TOPIC_WORD_COUNT = 24;
const MATCH_COUNT = 100;
const VECTOR_WEIGHT = 0.5;
const SPEAKER_BOOST = 2;
const CONVERSATION_COUNT = 6;

/** Results kept for each list's best matches, so that an isolated remark is not outranked. */
const RESERVED_COUNT = 3;

/** More than the result needs, because segments without a topic word are dropped. */
const CANDIDATE_COUNT = 50;

export interface RetrievalQuery {
  text: string;
  scope?: SearchScope;
  /** The conversations of these speakers rank higher. */
  speakers?: IndexedSpeaker[];
}

async function searchByMeaning(
  { agent, stores }: SearchServices,
  text: string,
  scope: SearchScope,
  signal: AbortSignal | undefined,
): Promise<ScoredKey[]> {
  const { model, vectors } = await agent.embedTexts({ texts: [text] }, { signal });
  await stores.vectors.invalidateOtherModels(model);
  const vector = vectors[0] ?? [];
  return searchVectors(stores.vectors, { model, vector, scope, limit: MATCH_COUNT });
}

/** Ranks the segments in and around clusters of matches. */
async function rankPassages(
  store: RetrievalStore,
  matches: ScoredKey[],
  speakers: IndexedSpeaker[],
): Promise<ScoredKey[]> {
  const boostedKeys = new Set(speakers.flatMap((speaker) => speaker.conversationKeys));
  const conversations = scoreConversations(matches).map(({ key, score }) => ({
    key,
    score: boostedKeys.has(key) ? score * SPEAKER_BOOST : score,
  }));
  const segments: ScoredKey[] = [];
  for (const conversation of selectTopScores(conversations, CONVERSATION_COUNT)) {
    const orderedKeys = await store.listSegmentKeys(conversation.key);
    for (const { key, score } of spreadScores(orderedKeys, matches)) {
      segments.push({ key, score: score * conversation.score });
    }
  }
  return selectTopScores(segments, CANDIDATE_COUNT);
}

/** Returns up to 20 segments about `query.text`, the best matches first. */
export async function retrieveSegments(
  services: SearchServices,
  { text, scope = null, speakers = [] }: RetrievalQuery,
  signal?: AbortSignal,
): Promise<RetrievedSegment[]> {
  const store = services.stores.retrieval;
  const words = extractTopicWords(text).slice(0, MAX_TOPIC_WORD_COUNT);
  if (words.length === 0) return [];
  const [vectorMatches, keywordMatches] = await Promise.all([
    searchByMeaning(services, words.join(' '), scope, signal),
    store.searchKeywords(words, scope, MATCH_COUNT),
  ]);
  const matches = blendScores([
    { matches: vectorMatches, weight: VECTOR_WEIGHT },
    { matches: keywordMatches, weight: 1 - VECTOR_WEIGHT },
  ]);
  const ranked = [
    ...keywordMatches.slice(0, RESERVED_COUNT),
    ...vectorMatches.slice(0, RESERVED_COUNT),
    ...(await rankPassages(store, matches, speakers)),
  ];
  const segments = await store.listSegmentsByKey([...new Set(ranked.map(({ key }) => key))]);
  return segments
    .filter((segment) => extractTopicWords(segment.text).length > 0)
    .slice(0, MAX_ASK_SEGMENT_COUNT);
}
