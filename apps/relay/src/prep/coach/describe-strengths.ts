import { type AnswerComparison, isCovered } from './compare-answer';
import { quoteList } from '../quote-text';
import type { Delivery } from './measure-delivery';

const MAX_STRENGTH_COUNT = 3;
const MAX_QUOTED_SPECIFIC_COUNT = 3;

function describeCoverage({ points }: AnswerComparison): string | false {
  const covered = points.filter(isCovered);
  if (covered.length === 0)
    return points.some(({ coverage }) => coverage > 0) && 'You stayed on the subject.';
  if (covered.every(({ isQuoted }) => isQuoted)) return 'You took the question head on.';
  if (covered.length < points.length) {
    return `You made ${covered.length} of the ${points.length} points in your brief.`;
  }
  return `You made ${points.length === 1 ? 'the point' : 'every point'} that your brief has on this.`;
}

/** Lists only what was measured, so a weak answer gets no invented praise. */
export function describeStrengths(comparison: AnswerComparison, delivery: Delivery): string {
  const { ratings, wordsPerMinute, fillerCount } = delivery;
  const specifics = comparison.specifics.slice(0, MAX_QUOTED_SPECIFIC_COUNT);
  const strengths = [
    describeCoverage(comparison),
    specifics.some(({ kind }) => kind !== 'name') &&
      `You were concrete: ${quoteList(specifics.map(({ text }) => text))}.`,
    ratings.pace === 1 && `Your pace of ${wordsPerMinute} words a minute is easy to follow.`,
    ratings.length === 1 && 'The answer was a good length.',
    fillerCount === 0 && 'No filler words were heard.',
  ].filter(Boolean);
  return strengths.slice(0, MAX_STRENGTH_COUNT).join(' ') || 'Nothing stood out yet. Try it again.';
}
