import { capitalizeText } from '../../text/remove-fillers';
import { isEstablished, isTerm, type KeyPhrase, sortByScore } from './key-phrases';

export const MAX_TITLE_LENGTH = 50;
const MIN_RELATIVE_SCORE = 0.3;
const MAIN_TOPIC_COUNT = 3;

/** A phrase that occurs in only one passage belongs to an example or an anecdote. */
const MIN_MAIN_TOPIC_SPREAD = 0.3;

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

/** Includes each word without its "s", because the tagger gives "app" and "apps" different lemmas. */
function listStems({ lemmas, text }: KeyPhrase): string[] {
  return [...lemmas, ...text.toLowerCase().replace(/s\b/g, '').split(' ')];
}

/** Returns up to `count` of the best phrases that share no word. */
function pickDistinctPhrases(phrases: readonly KeyPhrase[], count: number): KeyPhrase[] {
  // A phrase that was said once may be incidental, or a recognition error.
  let candidates = sortByScore(phrases).filter(({ occurrenceCount }) => occurrenceCount > 1);
  const pickedPhrases: KeyPhrase[] = [];
  while (candidates[0] && pickedPhrases.length < count) {
    const phrase = expandPhrase(candidates[0], candidates);
    pickedPhrases.push(phrase);
    const stems = listStems(phrase);
    candidates = candidates.filter(
      (candidate) => !listStems(candidate).some((stem) => stems.includes(stem)),
    );
  }
  return pickedPhrases;
}

/** Joins the two best phrases: "Launch date and marketing budget". */
export function formatTitle(phrases: readonly KeyPhrase[]): string {
  const [first = sortByScore(phrases)[0], second] = pickDistinctPhrases(phrases, 2);
  if (!first) return '';
  const isSecondUseful =
    second !== undefined &&
    second.score >= first.score * MIN_RELATIVE_SCORE &&
    (isEstablished(second) || !isTerm(first));
  const title = isSecondUseful ? `${first.text} and ${second.text}` : first.text;
  return capitalizeText(title.length <= MAX_TITLE_LENGTH ? title : first.text);
}

export function listMainTopics(phrases: readonly KeyPhrase[]): KeyPhrase[] {
  const recurringPhrases = phrases.filter(({ spread }) => spread >= MIN_MAIN_TOPIC_SPREAD);
  return pickDistinctPhrases(recurringPhrases, MAIN_TOPIC_COUNT);
}
