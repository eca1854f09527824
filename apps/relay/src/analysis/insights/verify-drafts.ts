import type { AnalysedInsight, AnalyseRequest } from '@saidso/contracts/analyse';

import { removeFillers } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import { convertToWrittenForm } from '../../text/written-form';
import type { ClaimDraft, InsightDraft } from '../drafter';
import { countSharedTerms, extractClaimTerms, listStems } from './claim-terms';
import type { MergedInsight } from './compare-insights';
import { type EvidenceIndex, type EvidenceMatch, isSpokenNearby } from './evidence-index';
import { mergeInsights } from './merge-insights';
import { removeDeadlinePhrase } from './remove-deadline-phrase';
import { resolveDeadline } from './resolve-deadline';
import { resolveOwner } from './resolve-owner';

/** A single word, such as "yes", can be found in any transcript. */
const MIN_EVIDENCE_WORD_COUNT = 2;

/** The fraction of a claim's terms that must have been spoken in or near its evidence. */
const MIN_SUPPORTED_FRACTION = 0.4;

interface VerifiedClaim<Draft> {
  draft: Draft;
  text: string;
  match: EvidenceMatch;
}

/** Includes the written forms of figures, so that "thirty five" supports "35". */
function listSpokenTerms(match: EvidenceMatch): Set<string> {
  const context = match.contextWords.join(' ');
  const texts = [
    context,
    convertToWrittenForm(context),
    convertToWrittenForm(removeFillers(match.passage)),
    match.segment.speaker,
    ...match.otherSpeakers,
  ];
  return new Set(listStems(texts.join(' ')));
}

function verifyClaim<Draft extends ClaimDraft>(
  draft: Draft,
  evidenceIndex: EvidenceIndex,
): VerifiedClaim<Draft> | undefined {
  if (countWords(draft.evidence) < MIN_EVIDENCE_WORD_COUNT) return undefined;
  const match = evidenceIndex.findEvidence(draft.evidence, draft.segmentIndex);
  if (!match || countWords(draft.text) === 0) return undefined;

  const spokenTerms = listSpokenTerms(match);
  const { subjectTerms, valueTerms } = extractClaimTerms(draft.text);
  if (countSharedTerms(subjectTerms, spokenTerms) < subjectTerms.size * MIN_SUPPORTED_FRACTION) {
    return undefined;
  }
  // An unspoken number or date may be invented or only respelled. The spoken words suit both cases.
  const hasUnsupportedValue = countSharedTerms(valueTerms, spokenTerms) < valueTerms.size;
  return { draft, match, text: hasUnsupportedValue ? match.passage : draft.text.trim() };
}

/** Drops the drafts that the transcript does not support, and sorts the rest in spoken order. */
function verifyClaims<Draft extends ClaimDraft>(
  drafts: readonly Draft[],
  evidenceIndex: EvidenceIndex,
): VerifiedClaim<Draft>[] {
  return drafts
    .flatMap((draft) => verifyClaim(draft, evidenceIndex) ?? [])
    .sort((first, second) => first.match.wordIndex - second.match.wordIndex);
}

export function filterSupportedClaims<Draft extends ClaimDraft>(
  drafts: readonly Draft[],
  evidenceIndex: EvidenceIndex,
): Draft[] {
  return verifyClaims(drafts, evidenceIndex).map(({ draft, text, match }) => ({
    ...draft,
    text,
    segmentIndex: match.segmentIndex,
  }));
}

export function verifyKeyPoints(
  drafts: readonly ClaimDraft[],
  evidenceIndex: EvidenceIndex,
): { text: string; segmentId: string }[] {
  const segmentIdByText = new Map(
    verifyClaims(drafts, evidenceIndex).map(({ text, match }) => [text, match.segment.id]),
  );
  return Array.from(segmentIdByText, ([text, segmentId]) => ({ text, segmentId }));
}

function findDeadline(
  { draft: { deadlineHint }, match }: VerifiedClaim<InsightDraft>,
  request: AnalyseRequest,
): string | null {
  const hintedDeadline =
    deadlineHint && isSpokenNearby(deadlineHint, match)
      ? resolveDeadline(deadlineHint, request)
      : null;
  return hintedDeadline ?? resolveDeadline(match.passage, request);
}

/** Runs after merging, which tells two tasks apart by the dates in their texts. */
function removeDeadlineFromText(entry: MergedInsight, request: AnalyseRequest): MergedInsight {
  const { insight, outdatedTexts } = entry;
  const text = removeDeadlinePhrase(insight, request);
  if (text === insight.text) return entry;
  return {
    ...entry,
    insight: { ...insight, text },
    outdatedTexts: [...outdatedTexts, insight.text],
  };
}

export function verifyInsights(
  drafts: readonly InsightDraft[],
  evidenceIndex: EvidenceIndex,
  request: AnalyseRequest,
): MergedInsight[] {
  const insights = verifyClaims(drafts, evidenceIndex).map((claim) => {
    const { draft, match, text } = claim;
    const isFollowUp = draft.kind === 'followup';
    const insight: AnalysedInsight = {
      kind: draft.kind,
      text: draft.kind === 'quote' ? match.evidence : text,
      segmentId: match.segment.id,
      evidence: match.evidence,
      owner: isFollowUp ? resolveOwner(match, draft.ownerHint ?? null) : null,
      deadline: isFollowUp ? findDeadline(claim, request) : null,
      suggested: draft.suggested,
    };
    return { insight, match };
  });
  return mergeInsights(insights).map((entry) => removeDeadlineFromText(entry, request));
}
