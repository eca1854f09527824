import { removeFillers } from '../../text/remove-fillers';
import type { Segment } from '../drafter';
import { extractClaimTerms } from './claim-terms';
import type { EvidenceMatch } from './evidence-index';

type ReplyKind = 'volunteering' | 'refusal' | 'acceptance';

/** In order of precedence: "No, I'll do it" volunteers. */
const REPLY_PATTERNS: [ReplyKind, RegExp][] = [
  [
    'volunteering',
    /^(?:\w+,? )?(?:I(?:'ll| will| can)(?: (?:do|take|handle|sort)(?: care of)? (?:it|that|those)\b|\.|$)|leave (?:it|that) (?:with|to) me|(?:I'm )?on it\b|will do)/i,
  ],
  [
    'refusal',
    /^(?:(?:oh|well|sorry|no),? )*(?:(?:no|nope|nah)(?:[.!]|$)|no (?:way|chance)|(?:absolutely|definitely|let's|I'd rather) not|(?:I|we) (?:can't|cannot) (?!wait|say|argue|believe|see why)|I don't think so)|^(?:no|nope|nah), [^,.]*(?:\bnot|n't|\btoo) /i,
  ],
  [
    'acceptance',
    /^(?:oh,? )?(?:(?!not )\w+,? )?(?:yes|yeah|mm-hm|yep|yup|sure|ok(?:ay)?|(?:all ?)?right|fine|(?:of )?course|absolutely|certainly|no (?:problem|worries)|got it|noted|understood|(?:can|will) do|done|I'll|I will|you'll have)\b/i,
  ],
];

/** "No" agrees with these: "Any objections?", "Would you mind?" */
const OBJECTION_PATTERN = /\b(?:any\w*|mind)\b/i;

/** Recognizes the plainest English replies to a request or a proposal. */
export function classifyReply(reply: Segment | undefined): ReplyKind | undefined {
  const text = removeFillers(reply?.text ?? '');
  return REPLY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Whether the next speaker turns the passage down. */
export function isRefused({ passage, reply, isReplyImmediate }: EvidenceMatch): boolean {
  return (
    isReplyImmediate &&
    classifyReply(reply) === 'refusal' &&
    !OBJECTION_PATTERN.test(passage) &&
    !extractClaimTerms(passage).isNegated
  );
}
