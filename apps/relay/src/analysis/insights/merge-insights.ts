import { INSIGHT_KINDS } from '@saidso/contracts/analyse';

import { extractClaimTerms } from './claim-terms';
import { isRefused } from './classify-reply';
import {
  announcesRevision,
  type ComparableInsight,
  isElliptical,
  isNearby,
  isRepeat,
  isRescheduling,
  isRevision,
  isUnnamedSpeaker,
  type MatchedInsight,
  type MergedInsight,
  opensWithRetraction,
} from './compare-insights';
import { correctValue } from './correct-value';

/** Keeps the time linear. A day-long meeting has fewer insights of one kind. */
const MAX_COMPARISON_COUNT = 500;

/** A repeat with this many more terms adds something, such as a second step. */
const MIN_ADDED_TERM_COUNT = 2;

function createComparable({ insight, match }: MatchedInsight): ComparableInsight {
  return { insight, match, outdatedTexts: [], ...extractClaimTerms(insight.text) };
}

function rankWording({ insight, valueTerms }: ComparableInsight): number {
  return insight.suggested ? -1 : valueTerms.size;
}

function hasBetterWording(later: ComparableInsight, earlier: ComparableInsight): boolean {
  const rankDifference = rankWording(later) - rankWording(earlier);
  const addedTermCount = later.subjectTerms.size - earlier.subjectTerms.size;
  return rankDifference === 0 ? addedTermCount >= MIN_ADDED_TERM_COUNT : rankDifference > 0;
}

/** Keeps the more certain or more specific wording, with the owner and deadline from either. */
function mergeRepeats(earlier: ComparableInsight, later: ComparableInsight): ComparableInsight {
  const kept = hasBetterWording(later, earlier) ? later : earlier;
  const owners = [later.insight.owner, earlier.insight.owner].filter((owner) => owner !== null);
  const owner = owners.find((name) => !isUnnamedSpeaker(name)) ?? owners[0] ?? null;
  const deadline = later.insight.deadline ?? earlier.insight.deadline;
  return {
    ...kept,
    outdatedTexts: earlier.outdatedTexts,
    insight: { ...kept.insight, owner, deadline },
  };
}

function reviseInsight(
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

/** Returns how `earlier` reads once `later` has changed it, or `undefined` if it has not. */
function findRevisedText(earlier: ComparableInsight, later: ComparableInsight): string | undefined {
  const { kind, text } = later.insight;
  if (kind !== 'decision') return isRescheduling(earlier, later) ? text : undefined;
  if (isRevision(earlier, later)) return text;
  const canCorrect = isNearby(earlier, later) && announcesRevision(later.match.passage);
  return canCorrect ? correctValue(earlier.insight.text, later) : undefined;
}

/** Returns the one insight that replaces both, or `undefined` if they are distinct. */
function mergePair(
  earlier: ComparableInsight,
  later: ComparableInsight,
): ComparableInsight | undefined {
  if (!isNearby(earlier, later) && (isElliptical(earlier) || isElliptical(later))) return undefined;
  if (isRepeat(earlier, later)) return mergeRepeats(earlier, later);
  const revisedText = findRevisedText(earlier, later);
  return revisedText === undefined || isRefused(later.match)
    ? undefined
    : reviseInsight(earlier, later, revisedText);
}

function mergeInsightsOfKind(entries: readonly ComparableInsight[]): ComparableInsight[] {
  const mergedEntries: ComparableInsight[] = [];
  for (const entry of entries) {
    // A pronoun refers only to the insight just before it.
    const earlier = mergedEntries
      .slice(isElliptical(entry) ? -1 : -MAX_COMPARISON_COUNT)
      .findLast((candidate) => mergePair(candidate, entry));
    const previous = mergedEntries.at(-1);
    if (earlier) {
      mergedEntries.splice(mergedEntries.lastIndexOf(earlier), 1);
    } else if (previous && isNearby(previous, entry) && opensWithRetraction(entry.match.passage)) {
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
