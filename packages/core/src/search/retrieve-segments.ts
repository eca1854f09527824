import { MAX_ASK_SEGMENT_COUNT } from '@saidso/contracts/ask';
import { extractTopicWords } from '@saidso/contracts/question-terms';

import type { SearchServices } from './index-conversation';
import { matchEmbedding, matchWords } from './match-terms';
import {
  scoreConversations,
  scorePassages,
  scoreSegments,
  type TermMatches,
} from './rank-segments';
import type { RetrievalStore, RetrievedSegment } from './retrieval-store';
import {
  getConversationKey,
  type ScoredKey,
  type SearchScope,
  selectTopScores,
} from './search-key';

const MAX_TOPIC_WORD_COUNT = 16;
const PREFERRED_BOOST = 2;
const PASSAGE_CONVERSATION_COUNT = 6;

// This many results are reserved for single segments, so that long discussions do not outrank a brief remark.
const DECISION_RESULT_COUNT = 3;
const KEYWORD_RESULT_COUNT = 3;
const SEMANTIC_RESULT_COUNT = 6;

const MIN_DECISION_SCORE_FRACTION = 0.7;
const KEYWORD_CANDIDATE_COUNT = 300;
const CANDIDATE_COUNT = 40;

/** A segment with fewer topic words than this is too easily similar to a question. */
const FULL_SEGMENT_WORD_COUNT = 6;

interface RetrievalQuery {
  text: string;
  scope?: SearchScope;
  /** The keys of conversations that rank higher. */
  preferredKeys?: number[];
}

type GetBoost = (conversationKey: number) => number;

function listKeys(items: { key: number }[]): number[] {
  return items.map(({ key }) => key);
}

function selectBoosted(matches: ScoredKey[], getBoost: GetBoost, count: number): ScoredKey[] {
  return selectTopScores(
    matches.map(({ key, score }) => ({ key, score: score * getBoost(getConversationKey(key)) })),
    count,
  );
}

/** Returns the latest decisions among the best matches, then the best matches themselves. */
async function selectByKeywords(
  store: RetrievalStore,
  terms: TermMatches[],
  getBoost: GetBoost,
): Promise<number[]> {
  const matches = selectBoosted(scoreSegments(terms), getBoost, KEYWORD_CANDIDATE_COUNT);
  const minScore = (matches[0]?.score ?? 0) * MIN_DECISION_SCORE_FRACTION;
  const closeMatches = matches.filter(({ score }) => score >= minScore);
  const decisionKeys = await store.listDecisionKeys(listKeys(closeMatches), DECISION_RESULT_COUNT);
  return [...decisionKeys, ...listKeys(matches.slice(0, KEYWORD_RESULT_COUNT))];
}

async function selectBySimilarity(
  store: RetrievalStore,
  { matches }: TermMatches,
  getBoost: GetBoost,
): Promise<number[]> {
  const candidates = selectBoosted(matches, getBoost, CANDIDATE_COUNT);
  const segments = await store.listSegmentsByKey(listKeys(candidates));
  const rescored = candidates.map(({ key, score }) => {
    const wordCount = extractTopicWords(
      segments.find((segment) => segment.key === key)?.text ?? '',
    ).length;
    return { key, score: score * Math.cbrt(Math.min(wordCount, FULL_SEGMENT_WORD_COUNT)) };
  });
  return listKeys(selectTopScores(rescored, SEMANTIC_RESULT_COUNT));
}

async function selectPassages(
  store: RetrievalStore,
  terms: TermMatches[],
  getBoost: GetBoost,
): Promise<number[]> {
  const conversations = scoreConversations(terms).map(({ key, score }) => ({
    key,
    score: score * getBoost(key),
  }));
  const segments: ScoredKey[] = [];
  for (const conversation of selectTopScores(conversations, PASSAGE_CONVERSATION_COUNT)) {
    const orderedKeys = await store.listSegmentKeys(conversation.key);
    for (const { key, score } of scorePassages(terms, orderedKeys)) {
      segments.push({ key, score: score * conversation.score });
    }
  }
  return listKeys(selectTopScores(segments, CANDIDATE_COUNT));
}

/** Returns up to 20 segments about `query.text`, the best matches first. */
export async function retrieveSegments(
  services: SearchServices,
  { text, scope = null, preferredKeys = [] }: RetrievalQuery,
  signal?: AbortSignal,
): Promise<RetrievedSegment[]> {
  const store = services.stores.retrieval;
  const words = extractTopicWords(text);
  if (words.length === 0) return [];
  const [semanticTerm, wordTerms] = await Promise.all([
    matchEmbedding(services, words.join(' '), scope, signal),
    matchWords(store, words.slice(0, MAX_TOPIC_WORD_COUNT), scope),
  ]);
  const terms = [...wordTerms, semanticTerm];
  const boostedKeys = new Set(preferredKeys);
  const getBoost: GetBoost = (key) => (boostedKeys.has(key) ? PREFERRED_BOOST : 1);
  const keys = new Set([
    ...(await selectByKeywords(store, terms, getBoost)),
    ...(await selectBySimilarity(store, semanticTerm, getBoost)),
    ...(await selectPassages(store, terms, getBoost)),
  ]);
  return (await store.listSegmentsByKey([...keys]))
    .filter((segment) => extractTopicWords(segment.text).length > 0)
    .slice(0, MAX_ASK_SEGMENT_COUNT);
}
