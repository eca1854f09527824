import { removeFillers } from '../../text/remove-fillers';
import { tagTokens, type Token } from '../../text/tag-tokens';

/** Shorter sentences, such as "Sounds good", only give context to their neighbours. */
const MIN_CLASSIFIED_TOKEN_COUNT = 3;

/** What remains of a false start: "the r remote". */
const WORD_FRAGMENT_PATTERN = /^[b-hj-z]$/;

interface SpokenSentence {
  speaker: string | null;
  text: string;
}

export interface TaggedSentence extends SpokenSentence {
  /** The words, without fillers or punctuation. */
  tokens: Token[];
}

export function tagSentence<Sentence extends SpokenSentence>(
  sentence: Sentence,
): Sentence & TaggedSentence {
  const tokens = tagTokens(removeFillers(sentence.text)).filter(
    (token) => token.tag !== 'PUNCT' && !WORD_FRAGMENT_PATTERN.test(token.text),
  );
  return { ...sentence, tokens };
}

export function isClassifiable(sentence: TaggedSentence): boolean {
  return sentence.tokens.length >= MIN_CLASSIFIED_TOKEN_COUNT;
}
