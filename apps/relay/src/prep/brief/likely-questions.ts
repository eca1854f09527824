import type { BriefQuestion } from '@saidso/contracts/brief';

import { type EvidenceKind, type RankedEvidence, toBriefPoint } from './evidence';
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

/** Equals one shared term that no third point has, or several more common ones. */
const MIN_SUPPORT_SCORE = 1;

/** Returns the points of the brief that help to answer a question on `subject`, the best first. */
function findSupport(subject: RankedEvidence, selection: RankedEvidence[]): RankedEvidence[] {
  const facts = selection.filter(
    (other) => other !== subject && ['passage', 'decision'].includes(other.kind),
  );
  const getRarity = (term: string): number =>
    1 / facts.filter(({ terms }) => terms.has(term)).length;
  return facts
    .map((fact) => {
      const sharedTerms = [...fact.terms].filter((term) => subject.terms.has(term));
      return {
        fact,
        sharedCount: sharedTerms.length,
        score: sharedTerms.reduce((sum, term) => sum + getRarity(term), 0),
      };
    })
    .filter(({ sharedCount, score }) => sharedCount > 1 && score >= MIN_SUPPORT_SCORE)
    .sort((first, second) => second.score - first.score)
    .map(({ fact }) => fact);
}

function listExpectedPoints(
  subject: RankedEvidence,
  selection: RankedEvidence[],
): RankedEvidence[] {
  const support = findSupport(subject, selection);
  if (subject.kind === 'task') return [subject];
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
  const maxCount = Math.min(MAX_QUESTION_COUNT, 2 + Math.floor(selection.length / 3));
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
    .sort(([, a], [, b]) => QUESTION_ORDER.indexOf(a.kind) - QUESTION_ORDER.indexOf(b.kind))
    .map(([text, subject]) => ({
      text,
      source: subject.source,
      expectedPoints: listExpectedPoints(subject, selection).map(toBriefPoint),
    }));
}
