import { countSharedTerms } from '../../analysis/insights/claim-terms';
import { parseNumbers } from '../../text/parse-numbers';
import type { RankedEvidence } from './evidence';

const MIN_DUPLICATE_OVERLAP = 0.8;

/** Subtracted for each point already taken from the same file or of the same kind. */
const REPETITION_PENALTY = 0.06;

/** Added until a file or kind has a point, so that a long file cannot displace an open task. */
const FIRST_POINT_BONUS = 0.4;

function getGroupKey({ kind, source }: RankedEvidence): string {
  return source.kind === 'document' ? `document:${source.name}` : kind;
}

/** Two statements with different figures both stay, because the difference can matter. */
function isDuplicate(candidate: RankedEvidence, selected: RankedEvidence): boolean {
  if (candidate.terms.size === 0) return false;
  const overlap = countSharedTerms(candidate.terms, selected.terms) / candidate.terms.size;
  if (overlap < MIN_DUPLICATE_OVERLAP) return false;
  if (candidate.kind !== selected.kind && ['task', 'question'].includes(candidate.kind))
    return false;
  const selectedValues = new Set(parseNumbers(selected.text).map(({ value }) => value));
  return parseNumbers(candidate.text).every(({ value }) => selectedValues.has(value));
}

/** Greedily takes up to `maxCount` distinct candidates, balanced across files and kinds. */
export function selectEvidence(candidates: RankedEvidence[], maxCount: number): RankedEvidence[] {
  const selection: RankedEvidence[] = [];
  const countByGroup = new Map<string, number>();

  function getPriority(candidate: RankedEvidence): number {
    const count = countByGroup.get(getGroupKey(candidate)) ?? 0;
    return candidate.score + (count === 0 ? FIRST_POINT_BONUS : -count * REPETITION_PENALTY);
  }

  let remaining = candidates;
  while (selection.length < maxCount && remaining.length > 0) {
    const best = remaining.reduce((first, second) =>
      getPriority(second) > getPriority(first) ? second : first,
    );
    selection.push(best);
    countByGroup.set(getGroupKey(best), (countByGroup.get(getGroupKey(best)) ?? 0) + 1);
    remaining = remaining.filter((other) => other !== best && !isDuplicate(other, best));
  }
  return selection;
}
