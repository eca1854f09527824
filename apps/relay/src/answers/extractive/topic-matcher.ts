import { extractTopicWords, foldText, removeInflection } from '@saidso/contracts/question-terms';

import type { WordVectors } from '../../engines/glove/word-vectors';
import { tagTokens } from '../../text/tag-tokens';

/** The frequency rank at which a word gets half of the maximum weight. */
const HALF_WEIGHT_RANK = 1_000;

/** A question often uses another verb than its answer, and seldom another noun. */
const VERB_WEIGHT = 0.5;

/** Words are unrelated up to this cosine similarity, and synonyms from the next. */
const UNRELATED_SIMILARITY = 0.55;
const SYNONYM_SIMILARITY = 0.85;

/** A shared prefix of this length makes "renew" and "renewal" one word. */
const MIN_DERIVATION_LENGTH = 5;

export interface TopicTerm {
  word: string;
  stem: string;
  weight: number;
}

function haveSameRoot(stem: string, otherStem: string): boolean {
  if (Math.min(stem.length, otherStem.length) < MIN_DERIVATION_LENGTH) return stem === otherStem;
  return stem.startsWith(otherStem) || otherStem.startsWith(stem);
}

/** Measures how much of a question's topic a text contains, counting synonyms in part. */
export class TopicMatcher {
  readonly terms: TopicTerm[];
  private readonly matchesByWord = new Map<string, number[]>();

  constructor(
    question: string,
    private readonly wordVectors: WordVectors,
  ) {
    const verbs = tagTokens(question).filter(({ tag }) => tag === 'VERB' || tag === 'ADV');
    const verbWords = new Set(verbs.map(({ text }) => foldText(text)));
    this.terms = extractTopicWords(question).map((word) => {
      const rank = wordVectors.getRank(word);
      const rarity = rank === undefined ? 1 : rank / (rank + HALF_WEIGHT_RANK);
      return {
        word,
        stem: removeInflection(word),
        weight: rarity * (verbWords.has(word) ? VERB_WEIGHT : 1),
      };
    });
  }

  /** Returns, for each term, its best match among `words`, from 0 to 1. */
  matchTerms(words: string[]): number[] {
    const wordMatches = words.map((word) => this.matchWord(word));
    return this.terms.map((_, index) =>
      Math.max(0, ...wordMatches.map((matches) => matches[index] ?? 0)),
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

  private matchWord(word: string): number[] {
    let matches = this.matchesByWord.get(word);
    if (!matches) {
      const stem = removeInflection(word);
      matches = this.terms.map((term) =>
        haveSameRoot(term.stem, stem) ? 1 : this.matchMeaning(term.word, word),
      );
      this.matchesByWord.set(word, matches);
    }
    return matches;
  }

  private matchMeaning(word: string, otherWord: string): number {
    const similarity = this.wordVectors.computeSimilarity(word, otherWord);
    const lo = UNRELATED_SIMILARITY;
    return Math.min(1, (similarity - lo) / (SYNONYM_SIMILARITY - lo));
  }
}
