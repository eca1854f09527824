import { countSharedTerms, extractClaimTerms } from '../../analysis/insights/claim-terms';
import { compareLatestFirst } from '../answerer';
import { includesDate } from './answer-type';
import { type CandidateSentence, isQuestion } from './candidate-sentence';

const REVERSAL_PATTERN =
  /\b(?:instead|after all|no longer|rather than|cancel\w*|scrap\w*|revers\w+|switch\w*)\b/i;

/** They assign a value, and say nothing about what it is assigned to. */
const ASSIGNMENT_PATTERN =
  /\b(?:mov(?:e|ed|es|ing)|push\w*|postpon\w+|chang\w+|set|schedul\w+|plann\w+|rais\w+|lower\w*|cut|back|date)\b/gi;

/** Whether the decision `later` changes what `earlier` said in a previous conversation. */
export function replacesStatement(later: CandidateSentence, earlier: CandidateSentence): boolean {
  const isFromLaterConversation =
    later.segment.conversationId !== earlier.segment.conversationId &&
    compareLatestFirst(later.segment, earlier.segment) < 0;
  if (!isFromLaterConversation || !later.isDecision || isQuestion(earlier.text)) return false;

  const current = extractClaimTerms(later.text.replace(ASSIGNMENT_PATTERN, ''));
  const previous = extractClaimTerms(earlier.text.replace(ASSIGNMENT_PATTERN, ''));
  const sharedCount = countSharedTerms(current.subjectTerms, previous.subjectTerms);
  const minTermCount = Math.min(current.subjectTerms.size, previous.subjectTerms.size);
  if (sharedCount === 0) return false;
  if (REVERSAL_PATTERN.test(later.text))
    return earlier.isDecision && sharedCount * 2 >= minTermCount;

  const hasNewValue =
    countSharedTerms(current.valueTerms, previous.valueTerms) < current.valueTerms.size;
  return (
    sharedCount === minTermCount &&
    hasNewValue &&
    previous.valueTerms.size > 0 &&
    includesDate(current.valueTerms) === includesDate(previous.valueTerms)
  );
}
