import type { AnalysedInsight, AnalyseRequest } from '@saidso/contracts/analyse';

import { removeFillers } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import { convertToWrittenForm } from '../../text/written-form';
import type { ClaimDraft, InsightDraft } from '../drafter';
import { countSharedTerms, extractClaimTerms, listStems } from './claim-terms';
import { isRefused } from './classify-reply';
import type { MergedInsight } from './compare-insights';
import { type EvidenceIndex, type EvidenceMatch } from './evidence-index';
import { findDeadline } from './find-deadline';
import { mergeInsights } from './merge-insights';
import { removeDeadlinePhrase } from './remove-deadline-phrase';
import { resolveOwner } from './resolve-owner';

/** A single word, such as "yes", can be found in any transcript. */
const MIN_EVIDENCE_WORD_COUNT = 2;

/** The fraction of a claim's terms that must have been spoken in or near its evidence. */
const MIN_SUPPORTED_FRACTION = 0.4;

/** A language model may copy a line's "[12] Ana: " along with its words. */
const LINE_LABEL_PATTERN = /^(?:\[\d+\] )?(?:(?:[^\s:]+ ){0,2}[^\s:]+: )?/;

/** Evidence that starts after one of these reverses its sentence: "We won't [renew the lease]". */
const NEGATING_LEAD_IN_PATTERN =
  /(?<!\bwhy )(?:\bnot|n['’]t|\bnever|\bagainst)(?: going)?(?: to)? $/i;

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

function matchEvidence(
  { evidence, segmentIndex }: ClaimDraft,
  evidenceIndex: EvidenceIndex,
): EvidenceMatch | undefined {
  return [...new Set([evidence, evidence.replace(LINE_LABEL_PATTERN, '')])]
    .filter((text) => countWords(text) >= MIN_EVIDENCE_WORD_COUNT)
    .map((text) => evidenceIndex.findEvidence(text, segmentIndex))
    .find((match) => match !== undefined);
}

function verifyClaim<Draft extends ClaimDraft>(
  draft: Draft,
  evidenceIndex: EvidenceIndex,
): VerifiedClaim<Draft> | undefined {
  const match = matchEvidence(draft, evidenceIndex);
  if (!match || countWords(draft.text) === 0) return undefined;

  const spokenTerms = listSpokenTerms(match);
  const { subjectTerms, valueTerms, isNegated } = extractClaimTerms(draft.text);
  if (!isNegated && NEGATING_LEAD_IN_PATTERN.test(match.leadIn)) return undefined;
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
  const insights = verifyClaims(drafts, evidenceIndex).map(({ draft, match, text }) => {
    const isFollowUp = draft.kind === 'followup';
    const owner = isFollowUp
      ? resolveOwner(match, draft.ownerHint ?? null, request.language)
      : null;
    const wasRefused = (isFollowUp || draft.kind === 'decision') && isRefused(match);
    const insight: AnalysedInsight = {
      kind: draft.kind,
      text: draft.kind === 'quote' ? match.evidence : text,
      segmentId: match.segment.id,
      evidence: match.evidence,
      owner,
      deadline: isFollowUp ? findDeadline(match, { ...draft, owner }, request) : null,
      suggested: draft.suggested || wasRefused,
    };
    return { insight, match };
  });
  return mergeInsights(insights).map((entry) => removeDeadlineFromText(entry, request));
}
