import { capitalizeText } from '../../text/remove-fillers';
import type { KeyPhrase } from './key-phrases';

const MAX_TITLE_LENGTH = 50;
const MIN_RELATIVE_SCORE = 0.3;

/** Prefers "programming aptitude" to "aptitude" if it was said more than once. */
function expandPhrase(phrase: KeyPhrase, rankedPhrases: readonly KeyPhrase[]): KeyPhrase {
  const expansion = rankedPhrases.find(
    ({ lemmas, occurrenceCount, score }) =>
      occurrenceCount > 1 &&
      score >= phrase.score * MIN_RELATIVE_SCORE &&
      lemmas.length > phrase.lemmas.length &&
      phrase.lemmas.every((lemma) => lemmas.includes(lemma)),
  );
  return expansion ?? phrase;
}

/** Joins the two best phrases that share no word: "Launch date and marketing budget". */
export function formatTitle(phrases: Iterable<KeyPhrase>): string {
  const rankedPhrases = [...phrases].sort((first, second) => second.score - first.score);
  if (!rankedPhrases[0]) return '';
  const first = expandPhrase(rankedPhrases[0], rankedPhrases);
  const others = rankedPhrases.filter(
    ({ lemmas }) => !lemmas.some((lemma) => first.lemmas.includes(lemma)),
  );
  const title = others[0]
    ? `${first.text} and ${expandPhrase(others[0], others).text}`
    : first.text;
  return capitalizeText(title.length <= MAX_TITLE_LENGTH ? title : first.text);
}
