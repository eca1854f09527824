import { isNumberWord } from '../../text/number-words';
import { isContentToken, isNounToken, type Token } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';

/** Frequent in speech but not in written text, so their GloVe rank overstates their specificity. */
const GENERIC_WORDS = new Set(
  `able anybody anyone anything aspect bad big bit bye case cent cetera cool couple day different dollar dunno end euro everybody everyone
  everything example fact few fine first folk good goodbye great guy half hello hey hi hour idea important last little
  lot many meeting minute moment name new next nice nobody nothing one part people percent person point pound quid
  question real reason second slide somebody someone sorry sorta stuff sure takeaway talk thank thanks time tip ton way whole wow year`.split(
    /\s+/,
  ),
);

/** Two letters make a word only as an abbreviation: "AI", but not "pm" or the fragment "th". */
const WORD_PATTERN = /^(?:\p{L}[\p{L}\p{N}-]{2,}|\p{Lu}[\p{Lu}\p{N}])$/u;

export function isTopicToken(token: Token): boolean {
  return (
    (isNounToken(token) || (token.tag === 'ADJ' && isContentToken(token))) &&
    WORD_PATTERN.test(token.text) &&
    !GENERIC_WORDS.has(token.lemma) &&
    !TIME_WORDS.has(token.lemma) &&
    !isNumberWord(token.lemma)
  );
}

export function listTopicLemmas(tokens: readonly Token[]): string[] {
  return tokens.filter(isTopicToken).map((token) => token.lemma);
}
