import { capitalizeText } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import type { StudyNotes } from '../notes/note-schemas';

const MAX_CLOZE_WORD_COUNT = 30;
const BLANK = '(…)';

/** An amount, a share or a large number. A small count is rarely worth recalling. */
const FIGURE_PATTERN =
  /\p{Sc}?\b\d[\d,.]*(?:%| percent| \w+illion)|(?:\p{Sc}\d|\b\d[\d,.]{2})[\d,.]*\b/u;

export type ReviewQuestion = StudyNotes['reviewQuestions'][number];

/** Blanks out the first of `terms`, or else a figure, that one of `points` contains exactly once. */
export function createClozeQuestion(
  points: readonly string[],
  terms: readonly string[],
): ReviewQuestion | undefined {
  const shortPoints = points.filter((point) => countWords(point) <= MAX_CLOZE_WORD_COUNT);
  // A key phrase holds only letters, digits, hyphens and spaces, so it needs no escaping.
  const termPatterns = terms.map(
    (term) => new RegExp(String.raw`(?<![\p{L}-])${term}s?(?![\p{L}-])`, 'iu'),
  );
  for (const pattern of [...termPatterns, FIGURE_PATTERN]) {
    const point = shortPoints.find((candidate) => candidate.split(pattern).length === 2);
    const answer = point?.match(pattern)?.[0];
    if (point && answer) {
      return {
        question: `What is missing? “${point.replace(pattern, BLANK)}”`,
        answer: capitalizeText(answer),
      };
    }
  }
  return undefined;
}
