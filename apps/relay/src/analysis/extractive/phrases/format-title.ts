import { capitalizeText } from '../../../text/remove-fillers';
import { type KeyPhrase, scorePhrase } from './key-phrases';

export const MAX_TITLE_LENGTH = 60;
const MAIN_TOPIC_COUNT = 3;
const MIN_ADDED_PHRASE_PROBABILITY = 0.25;

/** Relative to the best phrase's score. */
const MIN_SECOND_PHRASE_RATIO = 0.65;
const MIN_MAIN_TOPIC_RATIO = 0.4;

/** Returns the best of `rankedPhrases` that share no word. */
function listDistinctPhrases(rankedPhrases: readonly KeyPhrase[], minRatio: number): KeyPhrase[] {
  const [best, ...others] = rankedPhrases;
  if (!best) return [];
  const phrases = [best];
  for (const phrase of others) {
    const isDistinct = !phrases.some(({ stems }) =>
      stems.some((stem) => phrase.stems.includes(stem)),
    );
    // A phrase that was said once may be incidental, or a recognition error.
    if (
      isDistinct &&
      phrase.occurrenceCount > 1 &&
      phrase.probability >= MIN_ADDED_PHRASE_PROBABILITY &&
      scorePhrase(phrase) >= scorePhrase(best) * minRatio
    )
      phrases.push(phrase);
  }
  return phrases;
}

export function addArticle({ text, needsArticle }: KeyPhrase): string {
  return needsArticle ? `the ${text}` : text;
}

/** Returns the best phrase, or two that are equally good: "Launch date and marketing budget". */
export function formatTitle(rankedPhrases: readonly KeyPhrase[]): string {
  const [first, second] = listDistinctPhrases(rankedPhrases, MIN_SECOND_PHRASE_RATIO);
  if (!first) return '';
  const title = second ? `${first.text} and ${addArticle(second)}` : first.text;
  const isReadable = title.length <= MAX_TITLE_LENGTH && !/ and .* and /.test(title);
  return capitalizeText(isReadable ? title : first.text);
}

export function listMainTopics(rankedPhrases: readonly KeyPhrase[]): KeyPhrase[] {
  return listDistinctPhrases(rankedPhrases, MIN_MAIN_TOPIC_RATIO).slice(0, MAIN_TOPIC_COUNT);
}
