import { INSIGHT_KINDS } from '@saidso/contracts/analyse';

import { extractClaimTerms } from './claim-terms';
import {
  announcesRetraction,
  announcesRevision,
  type ComparableInsight,
  isRepeat,
  isRevision,
  isUnnamedSpeaker,
  type MatchedInsight,
  type MergedInsight,
} from './compare-insights';

/** Keeps the time linear. A day-long meeting has fewer insights of one kind. */
const MAX_COMPARISON_COUNT = 500;

/** "Make it Thursday" refers to a decision at most this many words earlier. */
const MAX_CORRECTION_DISTANCE = 80;

function createComparable({ insight, match }: MatchedInsight): ComparableInsight {
  return { insight, match, outdatedTexts: [], ...extractClaimTerms(insight.text) };
}

function rankWording({ insight, valueTerms }: ComparableInsight): number {
  return insight.suggested ? -1 : valueTerms.size;
}

/** Keeps the more certain or more specific wording, with the owner and deadline from either. */
function mergeRepeats(earlier: ComparableInsight, later: ComparableInsight): ComparableInsight {
  const kept = rankWording(later) > rankWording(earlier) ? later : earlier;
  const owners = [later.insight.owner, earlier.insight.owner].filter((owner) => owner !== null);
  const owner = owners.find((name) => !isUnnamedSpeaker(name)) ?? owners[0] ?? null;
  const deadline = later.insight.deadline ?? earlier.insight.deadline;
  return {
    ...kept,
    outdatedTexts: earlier.outdatedTexts,
    insight: { ...kept.insight, owner, deadline },
  };
}

function isNearby(earlier: MatchedInsight, later: MatchedInsight): boolean {
  return later.match.wordIndex - earlier.match.wordIndex <= MAX_CORRECTION_DISTANCE;
}

/** Whether `later` gives only a new date or number for `earlier`, which has exactly one. */
function isCorrection(earlier: ComparableInsight, later: ComparableInsight): boolean {
  return (
    announcesRevision(later.match.passage) &&
    later.subjectTerms.size === 0 &&
    later.valueText !== '' &&
    earlier.valueText !== '' &&
    extractClaimTerms(earlier.valueText).subjectTerms.size === 0 &&
    isNearby(earlier, later)
  );
}

function reviseDecision(
  earlier: ComparableInsight,
  later: ComparableInsight,
  text: string,
): ComparableInsight {
  const suggested = earlier.insight.suggested && later.insight.suggested;
  return {
    ...createComparable({ match: later.match, insight: { ...later.insight, text, suggested } }),
    outdatedTexts: [...earlier.outdatedTexts, earlier.insight.text],
  };
}

/** Returns the one insight that replaces both, or `undefined` if they are distinct. */
function mergePair(
  earlier: ComparableInsight,
  later: ComparableInsight,
): ComparableInsight | undefined {
  if (isRepeat(earlier, later)) return mergeRepeats(earlier, later);
  if (later.insight.kind !== 'decision') return undefined;
  if (isRevision(earlier, later)) return reviseDecision(earlier, later, later.insight.text);
  if (!isCorrection(earlier, later)) return undefined;
  return reviseDecision(
    earlier,
    later,
    earlier.insight.text.replace(earlier.valueText, () => later.valueText),
  );
}

function mergeInsightsOfKind(entries: readonly ComparableInsight[]): ComparableInsight[] {
  const mergedEntries: ComparableInsight[] = [];
  for (const entry of entries) {
    const earlier = mergedEntries
      .slice(-MAX_COMPARISON_COUNT)
      .findLast((candidate) => mergePair(candidate, entry));
    const previous = mergedEntries.at(-1);
    if (earlier) {
      mergedEntries.splice(mergedEntries.lastIndexOf(earlier), 1);
    } else if (previous && isNearby(previous, entry) && announcesRetraction(entry.match.passage)) {
      // They share no words, so this is a guess: too weak to drop the insight, enough to doubt it.
      previous.insight = { ...previous.insight, suggested: true };
      entry.outdatedTexts.push(previous.insight.text);
    }
    mergedEntries.push((earlier && mergePair(earlier, entry)) ?? entry);
  }
  return mergedEntries;
}

/** Merges repeats, and keeps a changed decision as it ended. `insights` are in spoken order. */
export function mergeInsights(insights: readonly MatchedInsight[]): MergedInsight[] {
  const entries = insights.map(createComparable);
  return INSIGHT_KINDS.flatMap((kind) =>
    mergeInsightsOfKind(entries.filter((entry) => entry.insight.kind === kind)),
  ).sort((first, second) => first.match.wordIndex - second.match.wordIndex);
}
