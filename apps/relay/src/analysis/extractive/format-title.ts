import { capitalizeText } from '../../text/remove-fillers';
import type { KeyPhrase } from './key-phrases';

export const MAX_TITLE_LENGTH = 50;
const MIN_RELATIVE_SCORE = 0.3;

/** Prefers "programming aptitude" to "aptitude". */
function expandPhrase(phrase: KeyPhrase, rankedPhrases: readonly KeyPhrase[]): KeyPhrase {
  const expansion = rankedPhrases.find(
    ({ lemmas, score }) =>
      score >= phrase.score * MIN_RELATIVE_SCORE &&
      lemmas.length > phrase.lemmas.length &&
      phrase.lemmas.every((lemma) => lemmas.includes(lemma)),
  );
  return expansion ?? phrase;
}

/** Joins the two best phrases that share no word: "Launch date and marketing budget". */
export function formatTitle(phrases: Iterable<KeyPhrase>): string {
  const rankedPhrases = [...phrases].sort((first, second) => second.score - first.score);
  // A phrase that was said once may be incidental, or a recognition error.
  const repeatedPhrases = rankedPhrases.filter(({ occurrenceCount }) => occurrenceCount > 1);
  const bestPhrase = repeatedPhrases[0] ?? rankedPhrases[0];
  if (!bestPhrase) return '';
  const first = expandPhrase(bestPhrase, repeatedPhrases);
  const others = repeatedPhrases.filter(
    ({ lemmas }) => !lemmas.some((lemma) => first.lemmas.includes(lemma)),
  );
  const title =
    others[0] && others[0].score >= first.score * MIN_RELATIVE_SCORE
      ? `${first.text} and ${expandPhrase(others[0], others).text}`
      : first.text;
  return capitalizeText(title.length <= MAX_TITLE_LENGTH ? title : first.text);
}
