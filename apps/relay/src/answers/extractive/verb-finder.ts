import { foldText } from '@saidso/contracts/question-terms';

import type { WordVectors } from '../../engines/glove/word-vectors';
import { createTagger, tagTokens } from '../../text/tag-tokens';

const COMMON_WORD_COUNT = 30_000;

/** Replaces names, figures and rare words with a noun. */
function maskUncommonWords(question: string, wordVectors: WordVectors): string {
  return question.replace(/[^\s,?]+/g, (word, index: number) => {
    const rank = wordVectors.getRank(
      word.toLowerCase().replace(/(?:n?['’](?:t|s|d|m|ll|re|ve))?\.?$/, ''),
    );
    const isName = index > 0 && /^\p{Lu}\p{L}/u.test(word);
    return rank !== undefined && rank < COMMON_WORD_COUNT && !isName ? word : 'thing';
  });
}

/**
 * Building a tagger blocks the event loop, so this one is built at startup and never expires. A
 * tagger caches the words that it reads, so this one reads only common words.
 */
export class VerbFinder {
  private readonly tagger = createTagger();

  /** Returns the folded verbs and adverbs of `question`. */
  findVerbs(question: string, wordVectors: WordVectors): Set<string> {
    const tokens = tagTokens(maskUncommonWords(question, wordVectors), this.tagger);
    const verbs = tokens.filter(({ tag }) => tag === 'VERB' || tag === 'ADV');
    return new Set(verbs.map(({ text }) => foldText(text)));
  }
}
