import type { Token } from '../../text/tag-tokens';
import type { WordVectors } from '../glove/word-vectors';

/** A tag that is not listed is encoded as `X`. */
const TAGS = 'X ADJ ADP ADV AUX CCONJ DET INTJ NOUN NUM PART PRON PROPN SCONJ SYM VERB PUNCT'.split(
  ' ',
);

/** The network ignores the rest of a longer sentence. */
const MAX_TOKEN_COUNT = 72;

/** `gloveRank` is -1 for a word without a GloVe vector. */
export type EncodedToken = [gloveRank: number, wordIndex: number, tagIndex: number];

/** Converts tokens to the integers that the network reads. */
export class TokenEncoder {
  private readonly indexByWord: ReadonlyMap<string, number>;

  /** `trainedWords` have a trained vector besides their GloVe vector. All other words share one. */
  constructor(
    private readonly wordVectors: WordVectors,
    trainedWords: readonly string[],
  ) {
    this.indexByWord = new Map(trainedWords.map((word, index) => [word, index]));
  }

  /** An empty sentence gives one unknown token, because the network needs at least one. */
  encodeTokens(tokens: readonly Token[]): EncodedToken[] {
    const nonEmptyTokens = tokens.length > 0 ? tokens : [{ normal: '', tag: 'X' }];
    return nonEmptyTokens
      .slice(0, MAX_TOKEN_COUNT)
      .map(({ normal, tag }) => [
        this.wordVectors.getRank(normal) ?? -1,
        this.indexByWord.get(normal) ?? this.indexByWord.size,
        Math.max(0, TAGS.indexOf(tag)),
      ]);
  }
}
