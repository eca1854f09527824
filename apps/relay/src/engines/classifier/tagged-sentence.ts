import { removeFillers } from '../../text/remove-fillers';
import { tagTokens, type Token } from '../../text/tag-tokens';

/** Shorter sentences, such as "Sounds good", only give context to their neighbours. */
const MIN_CLASSIFIED_WORD_COUNT = 3;

interface SpokenSentence {
  speaker: string | null;
  text: string;
}

export interface TaggedSentence extends SpokenSentence {
  /** The words and punctuation, without fillers. */
  tokens: Token[];
}

export function tagSentence<Sentence extends SpokenSentence>(
  sentence: Sentence,
): Sentence & TaggedSentence {
  return { ...sentence, tokens: tagTokens(removeFillers(sentence.text)) };
}

export function isClassifiable({ tokens }: TaggedSentence): boolean {
  return tokens.filter(({ tag }) => tag !== 'PUNCT').length >= MIN_CLASSIFIED_WORD_COUNT;
}
