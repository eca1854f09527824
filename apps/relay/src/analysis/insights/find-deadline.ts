import { cleanSentence } from '../../text/remove-fillers';
import { extractClaimTerms } from './claim-terms';
import { classifyReply } from './classify-reply';
import { type EvidenceMatch, isSpokenNearby } from './evidence-index';
import { type DeadlineContext, resolveDeadline } from './resolve-deadline';

/** A reply with more terms than a verb is about another task. */
const MAX_REPLY_TERM_COUNT = 1;

/** "Yeah, she's in tomorrow" promises no date. */
const THIRD_PERSON_PATTERN = /\b(?:he|she|they)\b/i;

/** "Can you send it?" takes its deadline from the reply "Sure, by Friday." */
function findReplyDeadline(
  { reply, isReplyImmediate }: EvidenceMatch,
  context: DeadlineContext,
): string | null {
  const replyKind = classifyReply(reply);
  if (!reply || !isReplyImmediate || !replyKind || replyKind === 'refusal') return null;
  if (THIRD_PERSON_PATTERN.test(reply.text)) return null;
  const { subjectTerms } = extractClaimTerms(cleanSentence(reply.text));
  return subjectTerms.size <= MAX_REPLY_TERM_COUNT ? resolveDeadline(reply.text, context) : null;
}

/**
 * Returns the deadline of the follow-up at `match`. `deadlineHint` chooses among the dates in the
 * evidence. From outside it, the hint may be another task's, so it applies only if there is none.
 */
export function findDeadline(
  match: EvidenceMatch,
  { deadlineHint, owner }: { deadlineHint?: string | null; owner: string | null },
  context: DeadlineContext,
): string | null {
  const hint = deadlineHint && isSpokenNearby(deadlineHint, match) ? deadlineHint : undefined;
  const hintedDeadline = hint ? resolveDeadline(hint, context) : null;
  const isHintInEvidence = hint && match.passage.toLowerCase().includes(hint.toLowerCase());
  if (hintedDeadline && isHintInEvidence) return hintedDeadline;
  const deadline = resolveDeadline(match.passage, context) ?? hintedDeadline;
  const isRequest = owner !== null && owner !== match.segment.speaker;
  return deadline ?? (isRequest ? findReplyDeadline(match, context) : null);
}
