import type { AnalysedInsight } from '@saidso/contracts/analyse';

import { countWords } from '../../text/split-words';
import { type ClaimTerms, countSharedTerms } from './claim-terms';
import type { EvidenceMatch } from './evidence-index';

/** Claims have the same subject if they share these fractions of the shorter and longer one's terms. */
const MIN_SHARED_FRACTIONS = { shorter: 0.8, longer: 0.35 };

const REVISION_PATTERN =
  /\b(?:actually,|instead\b(?! of)|after all|(?:let['’]s|then) make (?:it|that)\b)/i;
const RETRACTION_PATTERN =
  /\b(?:actually,.* instead\b(?! of)|scra(?:tch|p) that|on second thought|change of plan|changed? (?:my|our) minds?)/i;
const ADDITION_PATTERN = /\b(?:also|another|as well)\b|\btoo\W*$/i;
const PRONOUN_PATTERN = /\b(?:it|them|him|her|those)\b/i;

/** "Make it Thursday" refers to a decision at most this many words earlier. */
const MAX_REFERENCE_DISTANCE = 80;
const MAX_ELLIPTICAL_TERM_COUNT = 2;
const MAX_RETRACTION_LEAD_IN_WORD_COUNT = 3;

export interface MatchedInsight {
  insight: AnalysedInsight;
  match: EvidenceMatch;
}

export interface MergedInsight extends MatchedInsight {
  /** Its earlier wordings, such as those of a decision that has changed. */
  outdatedTexts: string[];
}

export type ComparableInsight = MergedInsight & ClaimTerms;

export function isUnnamedSpeaker(owner: string): boolean {
  return /^Speaker \d+$/.test(owner);
}

export function announcesRevision(sentence: string): boolean {
  return REVISION_PATTERN.test(sentence) || RETRACTION_PATTERN.test(sentence);
}

/** Whether the sentence withdraws the one before it. Further in, "scratch that" corrects itself. */
export function opensWithRetraction(sentence: string): boolean {
  const index = sentence.search(RETRACTION_PATTERN);
  return index >= 0 && countWords(sentence.slice(0, index)) <= MAX_RETRACTION_LEAD_IN_WORD_COUNT;
}

export function isNearby(earlier: MatchedInsight, later: MatchedInsight): boolean {
  return later.match.wordIndex - earlier.match.wordIndex <= MAX_REFERENCE_DISTANCE;
}

/** "Let's drop it" and "I'll call them" have a different subject in each part of a conversation. */
export function isElliptical({ insight, subjectTerms }: ComparableInsight): boolean {
  return subjectTerms.size <= MAX_ELLIPTICAL_TERM_COUNT && PRONOUN_PATTERN.test(insight.text);
}

function hasSameSubject(earlier: ClaimTerms, later: ClaimTerms): boolean {
  const sharedCount = countSharedTerms(earlier.subjectTerms, later.subjectTerms);
  const shorterCount = Math.min(earlier.subjectTerms.size, later.subjectTerms.size);
  const longerCount = Math.max(earlier.subjectTerms.size, later.subjectTerms.size);
  // One shared term is too little, unless neither claim has another.
  if (sharedCount < 2) return sharedCount === 1 && longerCount === 1;
  // The same length with a term replaced names another thing: "the Leeds office", "the York office".
  if (shorterCount === longerCount) return sharedCount === longerCount;
  return (
    sharedCount >= shorterCount * MIN_SHARED_FRACTIONS.shorter &&
    sharedCount >= longerCount * MIN_SHARED_FRACTIONS.longer
  );
}

/** "Speaker 2" may be the person whom the others call "Ben". */
function canBeSameOwner(first: string | null, second: string | null): boolean {
  return (
    first === null ||
    second === null ||
    first === second ||
    isUnnamedSpeaker(first) !== isUnnamedSpeaker(second)
  );
}

/** "You'll get it tomorrow" and "We'll return it within a week" are two people's tasks. */
function canBeSameTask(first: AnalysedInsight, second: AnalysedInsight): boolean {
  const hasTwoDeadlines = first.deadline && second.deadline && first.deadline !== second.deadline;
  if (hasTwoDeadlines && (first.owner === null || second.owner === null)) return false;
  return canBeSameOwner(first.owner, second.owner);
}

export function isRepeat(earlier: ComparableInsight, later: ComparableInsight): boolean {
  const sharedValueCount = countSharedTerms(earlier.valueTerms, later.valueTerms);
  return (
    (earlier.insight.text === later.insight.text || hasSameSubject(earlier, later)) &&
    sharedValueCount === Math.min(earlier.valueTerms.size, later.valueTerms.size) &&
    earlier.isNegated === later.isNegated &&
    canBeSameTask(earlier.insight, later.insight)
  );
}

/** Whether the follow-up `later` gives `earlier` a new date: "Actually, I'll send it on Monday." */
export function isRescheduling(earlier: ComparableInsight, later: ComparableInsight): boolean {
  return (
    hasSameSubject(earlier, later) &&
    earlier.insight.owner === later.insight.owner &&
    later.insight.deadline !== null &&
    announcesRevision(later.match.passage)
  );
}

/** "At 3 pm" adds to "on Tuesday", and so does "also on Friday". */
function isContradiction(earlier: ComparableInsight, later: ComparableInsight): boolean {
  return (
    (earlier.isNegated !== later.isNegated || earlier.hasDate === later.hasDate) &&
    !ADDITION_PATTERN.test(later.match.passage)
  );
}

/** Whether the decision `later` changes `earlier`. An uncertain one never displaces a certain one. */
export function isRevision(earlier: ComparableInsight, later: ComparableInsight): boolean {
  if (!announcesRevision(later.match.passage)) {
    return (
      hasSameSubject(earlier, later) &&
      isContradiction(earlier, later) &&
      (earlier.insight.suggested || !later.insight.suggested)
    );
  }
  const sharedCount = countSharedTerms(earlier.subjectTerms, later.subjectTerms);
  const shorterCount = Math.min(earlier.subjectTerms.size, later.subjectTerms.size);
  return sharedCount >= 2
    ? sharedCount >= shorterCount / 2
    : sharedCount === 1 && shorterCount === 1;
}
