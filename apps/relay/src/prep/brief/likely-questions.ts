import type { BriefQuestion } from '@saidso/contracts/brief';

import { type EvidenceKind, type RankedEvidence, toBriefPoint } from './evidence';
import { findRelatedEvidence } from './find-related-evidence';
import { phraseQuestion } from './phrase-question';

const MAX_QUESTION_COUNT = 7;
const MAX_QUESTIONS_PER_KIND = 2;

/** As a meeting tends to run: purpose, unfinished business, objections, details. */
const QUESTION_ORDER: EvidenceKind[] = [
  'goal',
  'question',
  'task',
  'insight',
  'passage',
  'decision',
];

function listExpectedPoints(
  subject: RankedEvidence,
  selection: RankedEvidence[],
): RankedEvidence[] {
  if (subject.kind === 'goal' || subject.kind === 'task') return [subject];
  const facts = selection.filter(({ kind }) => kind === 'passage' || kind === 'decision');
  const support = findRelatedEvidence(subject, facts);
  // Repeating a question or an objection does not answer it.
  const isChallenge = subject.kind === 'question' || subject.kind === 'insight';
  return isChallenge && support.length > 0
    ? support.slice(0, 2)
    : [subject, ...support.slice(0, 1)];
}

/** `selection` has the goal first, and then the most important points. */
export function listLikelyQuestions(
  selection: RankedEvidence[],
  currentDate: string,
): BriefQuestion[] {
  const goalTerms = selection[0]?.terms ?? new Set();
  const maxCount = Math.min(MAX_QUESTION_COUNT, 2 + Math.floor(selection.length / 2));
  const kindCount = new Set(
    selection.map(({ kind }) => kind).filter((kind) => QUESTION_ORDER.includes(kind)),
  ).size;
  const maxCountPerKind = Math.max(MAX_QUESTIONS_PER_KIND, maxCount - kindCount + 1);

  const subjectByText = new Map<string, RankedEvidence>();
  for (const subject of selection) {
    if (subjectByText.size === maxCount) break;
    const sameKind = [...subjectByText.values()].filter(({ kind }) => kind === subject.kind);
    if (!QUESTION_ORDER.includes(subject.kind) || sameKind.length === maxCountPerKind) continue;
    const text = phraseQuestion(subject, goalTerms, currentDate);
    if (text && !subjectByText.has(text)) subjectByText.set(text, subject);
  }
  return [...subjectByText]
    .sort(
      ([, first], [, second]) =>
        QUESTION_ORDER.indexOf(first.kind) - QUESTION_ORDER.indexOf(second.kind),
    )
    .map(([text, subject]) => ({
      text,
      source: subject.source,
      expectedPoints: listExpectedPoints(subject, selection).map(toBriefPoint),
    }));
}
