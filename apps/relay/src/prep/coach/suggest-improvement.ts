import type { CoachRequest } from '@saidso/contracts/coach';
import { truncateText } from '@saidso/contracts/plain-text';

import { countSharedTerms } from '../../analysis/insights/claim-terms';
import { splitSentences } from '../../text/split-sentences';
import { quoteList, quoteSentence } from '../quote-text';
import { extractTerms } from '../terms';
import { type AnswerComparison, isCovered, type PointComparison } from './compare-answer';
import { type Delivery, PACE_RANGE, WORD_COUNT_RANGE } from './measure-delivery';

const MAX_EXCERPT_LENGTH = 110;
const MIN_ACCEPTABLE_RATING = 0.75;

/** These only choose the words to quote back. They do not affect the score. */
const HEDGE_PATTERN =
  /\b(?:it (?:really |all )?depends|(?:get|come) back to (?:you|that)|circle back|at some point|hard to say|not (?:really |quite |entirely )?sure|we(?:'ll| will) see|look(?:ing)? into (?:it|that)|in due course|as soon as (?:possible|we can)|moving parts|working on it|hopefully|probably|maybe|soon)\b/i;

/** Returns the sentence of the answer that shares the most words with `point`. */
function findClosestSentence(transcript: string, point: string): string {
  const pointTerms = extractTerms(point);
  const countShared = (sentence: string): number =>
    countSharedTerms(extractTerms(sentence), pointTerms);
  return splitSentences(transcript).reduce((best, sentence) =>
    (countShared(sentence) - countShared(best) || sentence.length - best.length) > 0
      ? sentence
      : best,
  );
}

function quoteExcerpt(sentence: string): string {
  return quoteSentence(truncateText(sentence, MAX_EXCERPT_LENGTH));
}

function describeMissedPoint(
  transcript: string,
  point: PointComparison,
  hasCoveredPoint: boolean,
): string {
  const briefQuote = quoteSentence(point.text);
  if (point.conflictingFigure) {
    return `You said “${point.conflictingFigure.text}”. Check that against your brief, which says: ${briefQuote}`;
  }
  const closestQuote = quoteExcerpt(findClosestSentence(transcript, point.text));
  if (hasCoveredPoint)
    return `You said ${closestQuote} Back it up with the point you missed: ${briefQuote}`;

  const hedge = HEDGE_PATTERN.exec(transcript)?.[0];
  const opening = hedge
    ? `You said “${hedge}”, which leaves the question open.`
    : `You said ${closestQuote}`;
  if (point.isQuoted)
    return `${opening} Commit to a date, a figure or a name on this: ${quoteExcerpt(point.text)}`;
  if (point.coverage > 0 && point.missingFigures.length > 0) {
    return `${opening} Give the exact details from your brief: ${briefQuote}`;
  }
  return `${opening} Lead with the point you missed from your brief: ${briefQuote}`;
}

function describeDeliveryFault(delivery: Delivery): string | undefined {
  const { ratings, wordCount, wordsPerMinute, fillerWords } = delivery;
  const lowestRating = Math.min(ratings.length, ratings.pace, ratings.fillers);
  if (lowestRating >= MIN_ACCEPTABLE_RATING) return undefined;
  if (ratings.fillers === lowestRating)
    return `Pause instead of saying ${quoteList(fillerWords.slice(0, 2))}.`;
  if (ratings.pace === lowestRating) {
    const advice = wordsPerMinute > PACE_RANGE.max ? 'slow down' : 'pick up the pace';
    return `You spoke at ${wordsPerMinute} words a minute, so ${advice}.`;
  }
  return wordCount > WORD_COUNT_RANGE.max
    ? `At ${wordCount} words, your point gets buried. Aim for half that.`
    : 'Add a sentence on why it matters to them.';
}

/** Names the one change that would raise the score most, in the speaker's words and the brief's. */
export function suggestImprovement(
  { transcript, goal }: CoachRequest,
  { points }: AnswerComparison,
  delivery: Delivery,
): string {
  const missedPoint =
    points.find((point) => point.conflictingFigure) ?? points.find((point) => !isCovered(point));
  if (missedPoint) return describeMissedPoint(transcript, missedPoint, points.some(isCovered));

  const keySentence = findClosestSentence(transcript, points.map(({ text }) => text).join(' '));
  const keyQuote = quoteExcerpt(keySentence);
  const deliveryFault = describeDeliveryFault(delivery);
  if (deliveryFault)
    return `${deliveryFault} Keep the line that carries your brief’s point: ${keyQuote}`;
  if (transcript.indexOf(keySentence) > transcript.length / 2) {
    return `Your brief’s point came late. Open with it: ${keyQuote}`;
  }
  return `Your best line was ${keyQuote} Follow it by asking for a next step towards your goal: ${quoteSentence(goal)}`;
}
