import type { AskSegment } from '@saidso/contracts/ask';

import { countSharedTerms, extractClaimTerms } from '../../analysis/insights/claim-terms';
import { compareLatestFirst } from '../answerer';
import { listTimeWords, listValues } from './answer-type';
import { type CandidateSentence, isQuestion } from './candidate-sentence';

const REVERSAL_PATTERN =
  /\b(?:instead|after all|no longer|rather than|cancel\w*|scrap\w*|revers\w+|switch\w*)\b/i;
const CHANGE_PATTERN =
  /\b(?:mov(?:e|ed|es|ing)|push\w*|postpon\w+|delay\w*|chang\w+|rais\w+|lower\w*|cut|now)\b/i;

/** The words that assign a value, and any reason after it, say nothing about the subject. */
const NON_SUBJECT_PATTERN =
  /\b(?:set|schedul\w+|planned|back|date|may)\b|\b(?:because|since|so that)\b.*/gi;

export interface Statement extends Pick<CandidateSentence, 'text' | 'isDecision'> {
  segment: Pick<AskSegment, 'conversationId' | 'recordingDate' | 'spokenAt'>;
  /** The result of `extractSubject`, which is too slow to repeat for each pair. */
  subject: Set<string>;
}

export function extractSubject(text: string): Set<string> {
  return extractClaimTerms(text.replace(CHANGE_PATTERN, '').replace(NON_SUBJECT_PATTERN, ''))
    .subjectTerms;
}

function hasNewValue(laterText: string, earlierText: string): boolean {
  const earlierValues = listValues(earlierText);
  const isSameType = listTimeWords(laterText).length > 0 === listTimeWords(earlierText).length > 0;
  return (
    isSameType &&
    earlierValues.length > 0 &&
    listValues(laterText).some((value) => !earlierValues.includes(value))
  );
}

/** Whether the decision `later` changes what `earlier` said in a previous conversation. */
export function replacesStatement(later: Statement, earlier: Statement): boolean {
  const isFromLaterConversation =
    later.segment.conversationId !== earlier.segment.conversationId &&
    compareLatestFirst(later.segment, earlier.segment) < 0;
  if (!isFromLaterConversation || !later.isDecision || isQuestion(earlier.text)) return false;

  const sharedCount = countSharedTerms(later.subject, earlier.subject);
  if (sharedCount === 0) return false;
  if (REVERSAL_PATTERN.test(later.text)) {
    return (
      earlier.isDecision && sharedCount * 2 >= Math.max(later.subject.size, earlier.subject.size)
    );
  }
  // "The launch party" is another subject than "the launch", so the later one may add no term.
  const isSameSubject =
    sharedCount === later.subject.size &&
    (sharedCount === earlier.subject.size || CHANGE_PATTERN.test(later.text));
  return isSameSubject && hasNewValue(later.text, earlier.text);
}
