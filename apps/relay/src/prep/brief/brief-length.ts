import type { BriefContent } from '@saidso/contracts/brief';

import { RelayError } from '../../relay-error';
import { countWords } from '../../text/split-words';

/** A brief that is only a few words shorter does not read as shorter. */
const MAX_SHORTENED_FRACTION = 0.8;

export function countPointWords({ sections }: Pick<BriefContent, 'sections'>): number {
  return sections
    .flatMap(({ points }) => points)
    .reduce((sum, { text }) => sum + countWords(text), 0);
}

/** Removes the last point of the largest section until `draft` is clearly shorter than `previous`. */
export function enforceShorterBrief(draft: BriefContent, previous: BriefContent): BriefContent {
  const previousWordCount = countPointWords(previous);
  const sections = draft.sections.map((section) => ({ ...section, points: [...section.points] }));
  while (
    countPointWords({ sections }) > previousWordCount * MAX_SHORTENED_FRACTION &&
    sections.flatMap(({ points }) => points).length > 1
  ) {
    sections
      .reduce((first, second) => (second.points.length >= first.points.length ? second : first))
      .points.pop();
  }
  if (countPointWords({ sections }) >= previousWordCount) {
    throw new RelayError('brief_at_minimum_length', 'The brief has no point left to remove');
  }
  return { sections, questions: draft.questions.slice(0, Math.max(1, previous.questions.length)) };
}
