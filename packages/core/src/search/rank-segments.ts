import { getConversationKey, type ScoredKey, selectTopScores } from './search-key';

const NEIGHBOUR_RADIUS = 10;
const NEIGHBOUR_DECAY = 0.8;

/** A conversation's score is the sum of this many of its best matches. */
const MATCHES_PER_CONVERSATION = 5;

/** Sums the lists' scores, each scaled so that its best match scores `weight`. */
export function blendScores(lists: { matches: ScoredKey[]; weight: number }[]): ScoredKey[] {
  const scoreByKey = new Map<number, number>();
  for (const { matches, weight } of lists) {
    const maxScore = matches[0]?.score ?? 1;
    for (const { key, score } of matches) {
      scoreByKey.set(key, (scoreByKey.get(key) ?? 0) + weight * (score / maxScore) ** 2);
    }
  }
  return selectTopScores(
    Array.from(scoreByKey, ([key, score]) => ({ key, score })),
    Infinity,
  );
}

/** Returns a score for each conversation key. `matches` must be sorted, highest first. */
export function scoreConversations(matches: ScoredKey[]): ScoredKey[] {
  const scoresByKey = new Map<number, number[]>();
  for (const match of matches) {
    const key = getConversationKey(match.key);
    scoresByKey.set(key, [...(scoresByKey.get(key) ?? []), match.score]);
  }
  return Array.from(scoresByKey, ([key, scores]) => ({
    key,
    score: scores.slice(0, MATCHES_PER_CONVERSATION).reduce((sum, score) => sum + score),
  }));
}

/** Adds a decaying share of each match's score to its neighbours in `orderedKeys`. */
export function spreadScores(orderedKeys: number[], matches: ScoredKey[]): ScoredKey[] {
  const scoreByKey = new Map<number, number>();
  for (const match of matches) {
    const matchIndex = orderedKeys.indexOf(match.key);
    if (matchIndex === -1) continue;
    for (let offset = -NEIGHBOUR_RADIUS; offset <= NEIGHBOUR_RADIUS; offset++) {
      const key = orderedKeys[matchIndex + offset];
      if (key === undefined) continue;
      const share = match.score * NEIGHBOUR_DECAY ** Math.abs(offset);
      scoreByKey.set(key, (scoreByKey.get(key) ?? 0) + share);
    }
  }
  return Array.from(scoreByKey, ([key, score]) => ({ key, score }));
}
