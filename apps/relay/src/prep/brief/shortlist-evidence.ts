import { setImmediate } from 'node:timers/promises';

import type { BriefRequest } from '@saidso/contracts/brief';

import { extractTerms } from '../terms';
import type { Evidence } from './evidence';
import { splitPassages } from './split-passages';

/** A few milliseconds of work, so that a long file does not delay other requests. */
const PASSAGES_PER_YIELD = 200;

/** Only these are embedded, because an embedding server is too slow for a whole book. */
const SHORTLIST_SIZE = 400;

const HEADING_MATCH_WEIGHT = 0.5;
const TYPICAL_PASSAGE_LENGTH = 120;

export type WeightByTerm = ReadonlyMap<string, number>;

export interface KeywordMatch {
  evidence: Evidence;
  keywordScore: number;
}

interface TermMatches {
  evidence: Evidence;
  /** The query terms that occur, with their weights. */
  matches: [term: string, weight: number][];
}

function matchTerms(evidence: Evidence, query: WeightByTerm): TermMatches {
  const textTerms = extractTerms(evidence.text);
  const matches: TermMatches['matches'] = [];
  for (const term of new Set([...textTerms, ...extractTerms(evidence.heading ?? '')])) {
    const weight = query.get(term);
    if (weight) matches.push([term, textTerms.has(term) ? weight : weight * HEADING_MATCH_WEIGHT]);
  }
  return { evidence, matches };
}

async function matchDocument(
  document: BriefRequest['documents'][number],
  query: WeightByTerm,
  signal: AbortSignal,
): Promise<TermMatches[]> {
  // Keyed by text, so that a running header or a repeated sentence counts once.
  const matchesByText = new Map<string, TermMatches>();
  let passageCount = 0;
  for (const passage of splitPassages(document)) {
    if (++passageCount % PASSAGES_PER_YIELD === 0) await setImmediate(undefined, { signal });
    if (!matchesByText.has(passage.text))
      matchesByText.set(passage.text, matchTerms(passage, query));
  }
  return [...matchesByText.values()];
}

/** Returns a scorer in the manner of BM25: rare terms and short passages score higher. */
function createKeywordScorer(corpus: TermMatches[]): (entry: TermMatches) => KeywordMatch {
  const frequencyByTerm = new Map<string, number>();
  for (const { matches } of corpus) {
    for (const [term] of matches) frequencyByTerm.set(term, (frequencyByTerm.get(term) ?? 0) + 1);
  }
  return ({ evidence, matches }) => {
    let sum = 0;
    for (const [term, weight] of matches) {
      sum += weight * Math.log1p(corpus.length / (frequencyByTerm.get(term) ?? 1));
    }
    const lengthPenalty = 0.75 + (0.25 * evidence.text.length) / TYPICAL_PASSAGE_LENGTH;
    return { evidence, keywordScore: sum / lengthPenalty };
  };
}

/** Reads every document to its end, and returns each one's best keyword matches and the best items. */
export async function shortlistEvidence(
  documents: BriefRequest['documents'],
  items: Evidence[],
  query: WeightByTerm,
  signal: AbortSignal,
): Promise<KeywordMatch[]> {
  const groups = [items.map((item) => matchTerms(item, query))];
  for (const document of documents) groups.push(await matchDocument(document, query, signal));
  const scoreKeywords = createKeywordScorer(groups.flat());
  const hasFigure = ({ evidence }: KeywordMatch): number => Number(/\d/.test(evidence.text));
  return groups.flatMap((group, groupIndex) =>
    group
      .map(scoreKeywords)
      .sort((a, b) => b.keywordScore - a.keywordScore || hasFigure(b) - hasFigure(a))
      .slice(0, groupIndex === 0 ? SHORTLIST_SIZE : SHORTLIST_SIZE / documents.length),
  );
}
