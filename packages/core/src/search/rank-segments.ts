import { getConversationKey, type ScoredKey } from './search-key';

const NEIGHBOUR_RADIUS = 10;
const NEIGHBOUR_DECAY = 0.85;

/** The number of matches at which a conversation gets half of a term's weight. */
const HALF_WEIGHT_MATCH_COUNT = 2;

/** The segments that match one word of a question, or its embedding. Scores are from 0 to 1. */
export interface TermMatches {
  weight: number;
  matches: ScoredKey[];
}

function addScore(scoreByKey: Map<number, number>, key: number, score: number): void {
  scoreByKey.set(key, (scoreByKey.get(key) ?? 0) + score);
}

function listScores(scoreByKey: Map<number, number>): ScoredKey[] {
  return Array.from(scoreByKey, ([key, score]) => ({ key, score }));
}

/** Scores each segment by the terms that it matches itself. */
export function scoreSegments(terms: TermMatches[]): ScoredKey[] {
  const scoreByKey = new Map<number, number>();
  for (const { weight, matches } of terms) {
    for (const { key, score } of matches) addScore(scoreByKey, key, weight * score);
  }
  return listScores(scoreByKey);
}

/** Returns a score for each conversation key. */
export function scoreConversations(terms: TermMatches[]): ScoredKey[] {
  const scoreByKey = new Map<number, number>();
  for (const { weight, matches } of terms) {
    const countByKey = new Map<number, number>();
    for (const { key, score } of matches) addScore(countByKey, getConversationKey(key), score);
    for (const [key, count] of countByKey) {
      addScore(scoreByKey, key, (weight * count) / (count + HALF_WEIGHT_MATCH_COUNT));
    }
  }
  return listScores(scoreByKey);
}

/**
 * Scores each of one conversation's `orderedKeys` by the matches around it. Each term saturates,
 * so a passage with every term outranks one that repeats a single term.
 */
export function scorePassages(terms: TermMatches[], orderedKeys: number[]): ScoredKey[] {
  const indexByKey = new Map(orderedKeys.map((key, index) => [key, index]));
  const scoreByKey = new Map<number, number>();
  for (const { weight, matches } of terms) {
    const densityByKey = new Map<number, number>();
    for (const match of matches) {
      const matchIndex = indexByKey.get(match.key);
      if (matchIndex === undefined) continue;
      for (let offset = -NEIGHBOUR_RADIUS; offset <= NEIGHBOUR_RADIUS; offset++) {
        const key = orderedKeys[matchIndex + offset];
        if (key === undefined) continue;
        addScore(densityByKey, key, match.score * NEIGHBOUR_DECAY ** Math.abs(offset));
      }
    }
    for (const [key, density] of densityByKey) {
      addScore(scoreByKey, key, weight * (1 - Math.exp(-density)));
    }
  }
  return listScores(scoreByKey);
}
