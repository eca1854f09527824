import { extractTopicWords, foldText } from '@saidso/contracts/question-terms';
import { stemmer } from 'stemmer';

import type { WordVectors } from '../../engines/glove/word-vectors';
import { computeDotProduct, normalizeVector } from '../../engines/vector-math';

const MAX_TERM_COUNT = 24;

/** The frequency rank at which a word gets half of the maximum weight. */
const HALF_WEIGHT_RANK = 500;

/** A question often uses another verb than its answer, and seldom another noun. */
const VERB_WEIGHT = 0.4;

/** Words are unrelated up to this cosine similarity, and synonyms from the next. */
const UNRELATED_SIMILARITY = 0.6;
const SYNONYM_SIMILARITY = 0.8;

/** Below 1, because opposites and siblings are as similar as synonyms. */
const SYNONYM_MATCH = 0.8;

const NAME_OR_NUMBER_PATTERN = /(?<= )[\p{Lu}\d][\p{L}\d]*/gu;

export interface TopicTerm {
  word: string;
  stem: string;
  weight: number;
  /** Absent for a name or a number, which has no synonyms: "Spain" is similar to "Portugal". */
  vector: Float32Array | undefined;
}

/** Measures how much of a question's topic a text contains, counting synonyms in part. */
export class TopicMatcher {
  readonly terms: TopicTerm[];
  private readonly matchesByWord = new Map<string, number[]>();

  constructor(
    question: string,
    verbWords: ReadonlySet<string>,
    private readonly wordVectors: WordVectors,
  ) {
    const exactWords = new Set(question.match(NAME_OR_NUMBER_PATTERN)?.map(foldText));
    this.terms = extractTopicWords(question)
      .slice(0, MAX_TERM_COUNT)
      .map((word) => {
        const rank = wordVectors.getRank(word);
        const rarity = rank === undefined ? 1 : rank / (rank + HALF_WEIGHT_RANK);
        return {
          word,
          stem: stemmer(word),
          weight: rarity * (verbWords.has(word) ? VERB_WEIGHT : 1),
          vector: exactWords.has(word) ? undefined : this.getUnitVector(word),
        };
      });
  }

  /** Returns, for each term, its best match among `words`, from 0 to 1. */
  matchTerms(words: string[]): number[] {
    const wordMatches = words.map((word) => this.matchWord(word));
    return this.terms.map((_, index) =>
      wordMatches.reduce((best, matches) => Math.max(best, matches[index] ?? 0), 0),
    );
  }

  /** Returns the weighted mean of `termMatches`. */
  computeCoverage(termMatches: number[]): number {
    let matchedWeight = 0;
    let totalWeight = 0;
    for (const [index, { weight }] of this.terms.entries()) {
      matchedWeight += weight * (termMatches[index] ?? 0);
      totalWeight += weight;
    }
    return matchedWeight / totalWeight;
  }

  private getUnitVector(word: string): Float32Array | undefined {
    const vector = this.wordVectors.getVector(word);
    return vector && normalizeVector(vector.slice());
  }

  private matchWord(word: string): number[] {
    const cachedMatches = this.matchesByWord.get(word);
    if (cachedMatches) return cachedMatches;
    const stem = stemmer(word);
    const vector = this.getUnitVector(word);
    const matches = this.terms.map((term) => {
      if (term.stem === stem) return 1;
      const similarity = term.vector && vector ? computeDotProduct(term.vector, vector) : 0;
      const fraction =
        (similarity - UNRELATED_SIMILARITY) / (SYNONYM_SIMILARITY - UNRELATED_SIMILARITY);
      return SYNONYM_MATCH * Math.min(1, fraction);
    });
    this.matchesByWord.set(word, matches);
    return matches;
  }
}
