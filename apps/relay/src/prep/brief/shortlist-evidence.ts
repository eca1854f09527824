import type { BriefRequest } from '@saidso/contracts/brief';

import type { YieldControl } from '../../engines/workers/worker-protocol';
import { extractTerms } from '../terms';
import type { Evidence } from './evidence';
import { splitPassages } from './split-passages';

/** A few milliseconds of work, so that a long file does not delay other requests. */
const ENTRIES_PER_YIELD = 500;

/** Only these are embedded, because an embedding server is too slow for a whole book. */
const SHORTLIST_SIZE = 400;

const HEADING_MATCH_WEIGHT = 0.5;
const TYPICAL_PASSAGE_LENGTH = 120;

/** Orders the passages that match no term, so that those with a figure are shortlisted first. */
const FIGURE_TIE_BREAK = 1e-6;

export type WeightByTerm = ReadonlyMap<string, number>;

interface ShortlistInput {
  documents: BriefRequest['documents'];
  items: Evidence[];
  query: WeightByTerm;
}

interface KeywordMatch {
  evidence: Evidence;
  terms: Set<string>;
  keywordScore: number;
}

interface TermMatches {
  evidence: Evidence;
  textTerms: string[];
  headingTerms: string[];
}

/** Returns a function that lists the query terms in a text. It stems each distinct word once. */
function createTermFinder(query: WeightByTerm): (text: string) => string[] {
  const termsByWord = new Map<string, string[]>();
  return (text) => {
    const foundTerms: string[] = [];
    for (const word of text.split(' ')) {
      let terms = termsByWord.get(word);
      if (!terms) {
        terms = [...extractTerms(word)].filter((term) => query.has(term));
        termsByWord.set(word, terms);
      }
      for (const term of terms) if (!foundTerms.includes(term)) foundTerms.push(term);
    }
    return foundTerms;
  };
}

/** Counts a running header or a repeated sentence once. */
async function matchTerms(
  entries: Iterable<Evidence>,
  query: WeightByTerm,
  yieldControl: YieldControl,
): Promise<TermMatches[]> {
  const findTerms = createTermFinder(query);
  const matchesByText = new Map<string, TermMatches>();
  let entryCount = 0;
  for (const evidence of entries) {
    entryCount += 1;
    if (entryCount % ENTRIES_PER_YIELD === 0) await yieldControl();
    const { text, heading = '' } = evidence;
    if (matchesByText.has(text)) continue;
    matchesByText.set(text, {
      evidence,
      textTerms: findTerms(text),
      headingTerms: findTerms(heading),
    });
  }
  return [...matchesByText.values()];
}

/** Returns a scorer in the manner of BM25: rare terms and short passages score higher. */
function createKeywordScorer(
  groups: TermMatches[][],
  query: WeightByTerm,
): (matches: TermMatches) => number {
  const entryCount = groups.reduce((sum, group) => sum + group.length, 0);
  const frequencyByTerm = new Map<string, number>();
  for (const group of groups) {
    for (const term of group.flatMap(({ textTerms }) => textTerms)) {
      frequencyByTerm.set(term, (frequencyByTerm.get(term) ?? 0) + 1);
    }
  }
  const scoreTerm = (term: string): number =>
    (query.get(term) ?? 0) * Math.log1p(entryCount / (frequencyByTerm.get(term) ?? 1));

  return ({ evidence, textTerms, headingTerms }) => {
    let sum = 0;
    for (const term of textTerms) sum += scoreTerm(term);
    for (const term of headingTerms)
      if (!textTerms.includes(term)) sum += HEADING_MATCH_WEIGHT * scoreTerm(term);
    return sum / (0.75 + (0.25 * evidence.text.length) / TYPICAL_PASSAGE_LENGTH);
  };
}

/** Reads every document to its end, and returns each one's best keyword matches and the best items. */
export async function shortlistEvidence(
  { documents, items, query }: ShortlistInput,
  yieldControl: YieldControl,
): Promise<KeywordMatch[]> {
  const itemGroup = await matchTerms(items, query, yieldControl);
  const documentGroups: TermMatches[][] = [];
  for (const document of documents) {
    documentGroups.push(await matchTerms(splitPassages(document), query, yieldControl));
  }
  const scoreKeywords = createKeywordScorer([itemGroup, ...documentGroups], query);

  function selectBestMatches(group: TermMatches[], maxCount: number): KeywordMatch[] {
    return group
      .map((matches) => {
        const { evidence } = matches;
        const keywordScore = scoreKeywords(matches);
        return {
          evidence,
          keywordScore,
          priority: keywordScore + (/\d/.test(evidence.text) ? FIGURE_TIE_BREAK : 0),
        };
      })
      .sort((first, second) => second.priority - first.priority)
      .slice(0, maxCount)
      .map(({ evidence, keywordScore }) => ({
        evidence,
        terms: extractTerms(evidence.text),
        keywordScore,
      }));
  }

  return [
    ...selectBestMatches(itemGroup, SHORTLIST_SIZE),
    ...documentGroups.flatMap((group) =>
      selectBestMatches(group, SHORTLIST_SIZE / documents.length),
    ),
  ];
}
