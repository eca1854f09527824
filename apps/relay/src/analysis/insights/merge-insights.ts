import { type AnalysedInsight, INSIGHT_KINDS } from '@saidso/contracts/analyse';

import { type ClaimTerms, countSharedTerms, extractClaimTerms } from './claim-terms';
import type { EvidenceMatch } from './evidence-index';

/** Two claims have the same subject if they share this fraction of the shorter one's terms. */
const SAME_SUBJECT_FRACTION = 0.8;

/** Keeps the time linear. A day-long meeting has fewer insights of one kind. */
const MAX_COMPARISON_COUNT = 500;

const REVISION_PATTERN =
  /\b(?:actually,|instead\b(?! of)|after all|scra(?:tch|p) that|on second thought|change of plan|changed? (?:my|our) minds?)/i;

export interface MatchedInsight {
  insight: AnalysedInsight;
  match: EvidenceMatch;
}

type Entry = MatchedInsight & ClaimTerms;

function hasSameSubject(earlier: Entry, later: Entry): boolean {
  const sharedCount = countSharedTerms(earlier.subjectTerms, later.subjectTerms);
  const termCounts = [earlier.subjectTerms.size, later.subjectTerms.size];
  // One shared term is too little, unless neither claim has another.
  if (sharedCount < 2) return sharedCount === 1 && Math.max(...termCounts) === 1;
  const isSubset = sharedCount === Math.min(...termCounts);
  // The same length with one term replaced names a different thing: "the Leeds office", "the York office".
  const isSubstitution = !isSubset && termCounts[0] === termCounts[1];
  return !isSubstitution && sharedCount >= Math.min(...termCounts) * SAME_SUBJECT_FRACTION;
}

function hasConflict(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && first !== second;
}

function isRepeat(earlier: Entry, later: Entry): boolean {
  const sharedValueCount = countSharedTerms(earlier.valueTerms, later.valueTerms);
  return (
    (earlier.insight.text === later.insight.text || hasSameSubject(earlier, later)) &&
    sharedValueCount === Math.min(earlier.valueTerms.size, later.valueTerms.size) &&
    !hasConflict(earlier.insight.owner, later.insight.owner)
  );
}

/** Whether `later` restates or changes the decision `earlier`. */
function isSuperseded(earlier: Entry, later: Entry): boolean {
  if (isRepeat(earlier, later) || hasSameSubject(earlier, later)) return true;
  const sharedCount = countSharedTerms(earlier.subjectTerms, later.subjectTerms);
  const minTermCount = Math.min(earlier.subjectTerms.size, later.subjectTerms.size);
  return (
    REVISION_PATTERN.test(later.match.passage) && sharedCount > 0 && sharedCount * 3 >= minTermCount
  );
}

/** Keeps the later wording, which is how the matter ended, with details that only the earlier has. */
function mergeEntries(earlier: Entry, later: Entry): Entry {
  const insight = {
    ...later.insight,
    owner: later.insight.owner ?? earlier.insight.owner,
    deadline: later.insight.deadline ?? earlier.insight.deadline,
    suggested: later.insight.suggested && earlier.insight.suggested,
  };
  return { ...later, insight };
}

function mergeEntriesOfKind(entries: Entry[]): Entry[] {
  const mergedEntries: Entry[] = [];
  for (const entry of entries) {
    const isReplaced = entry.insight.kind === 'decision' ? isSuperseded : isRepeat;
    const earlier = mergedEntries
      .slice(-MAX_COMPARISON_COUNT)
      .findLast((candidate) => isReplaced(candidate, entry));
    if (earlier) mergedEntries.splice(mergedEntries.lastIndexOf(earlier), 1);
    mergedEntries.push(earlier ? mergeEntries(earlier, entry) : entry);
  }
  return mergedEntries;
}

/** Merges repeats, and keeps only the final form of a changed decision. Input and output are in spoken order. */
export function mergeInsights(insights: readonly MatchedInsight[]): AnalysedInsight[] {
  const entries = insights.map((entry) => ({ ...entry, ...extractClaimTerms(entry.insight.text) }));
  return INSIGHT_KINDS.flatMap((kind) =>
    mergeEntriesOfKind(entries.filter((entry) => entry.insight.kind === kind)),
  )
    .sort((a, b) => a.match.wordIndex - b.match.wordIndex)
    .map((entry) => entry.insight);
}
