import { TIME_WORDS } from '../../text/time-words';
import { quoteList } from '../quote-text';
import { listContentWords } from '../terms';
import { type AnswerComparison, isCovered } from './compare-answer';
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

/** Expands "six" to "six hours", and "fifteenth" to "March fifteenth". */
function expandFigure(figure: string, transcript: string): string {
  const escapedFigure = figure.replace(/[$.]/g, String.raw`\$&`);
  const pattern = String.raw`(?:(\p{L}+) )?(?<![\p{L}\p{N}])${escapedFigure}(?![\p{L}\p{N}])(?: (\p{L}+))?`;
  const [, wordBefore = '', wordAfter = ''] = new RegExp(pattern, 'u').exec(transcript) ?? [];
  if (TIME_WORDS.has(wordBefore.toLowerCase())) return `${wordBefore} ${figure}`;
  return listContentWords(wordAfter).length > 0 ? `${figure} ${wordAfter}` : figure;
}

function describeSpecifics({ specifics }: AnswerComparison, transcript: string): string | false {
  if (specifics.every(({ kind }) => kind === 'name')) return false;
  const phrases: string[] = [];
  for (const { kind, text } of specifics) {
    if (phrases.length === MAX_QUOTED_SPECIFIC_COUNT) break;
    if (phrases.some((phrase) => phrase.includes(text))) continue;
    phrases.push(kind === 'number' ? expandFigure(text, transcript) : text);
  }
  return `You were concrete: ${quoteList(phrases)}.`;
}

/** Lists only what was measured, so a weak answer gets no invented praise. */
export function describeStrengths(
  transcript: string,
  comparison: AnswerComparison,
  delivery: Delivery,
): string {
  const { ratings, wordsPerMinute, fillerCount } = delivery;
  const strengths = [
    describeCoverage(comparison),
    describeSpecifics(comparison, transcript),
    ratings.pace === 1 && `Your pace of ${wordsPerMinute} words a minute is easy to follow.`,
    ratings.length === 1 && 'The answer was a good length.',
    fillerCount === 0 && 'No filler words were heard.',
  ].filter(Boolean);
  return strengths.slice(0, MAX_STRENGTH_COUNT).join(' ') || 'Nothing stood out yet. Try it again.';
}
