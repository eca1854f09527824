import { capitalizeText, removeFillers } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import { TIME_WORDS } from '../../text/time-words';
import type { InsightDraft } from '../drafter';
import { announcesRevision } from '../insights/compare-insights';
import { parseCommitments } from '../insights/parse-commitments';
import { countDisfluencies } from './disfluencies';
import { formatTask, shortenFollowUp } from './format-task';
import type { OutcomeKind } from './insight-thresholds';
import { isAcceptance } from './replies';
import { createClaim, type ScoredSentence } from './scored-sentence';
import { isTopicToken } from './topic-words';

const PRONOUNS = new Set(['it', 'that', 'this', 'them', 'those', 'one', 'more']);
const MAX_ANTECEDENT_DISTANCE = 2;
const MAX_ANTECEDENT_WORD_COUNT = 25;
const MIN_REQUEST_PROBABILITY = 0.1;
const PROPOSAL_PATTERN =
  /^(?:Why don't|Shall|Should|Could|Can|How about) we (?:just )?(?!.* or )(.+)\?$/;

type Claim = Omit<InsightDraft, 'kind' | 'suggested'>;

/** A promise is an item of its own, and a rambling sentence obscures more than it explains. */
function canPrecede({ text, cleanText }: ScoredSentence): boolean {
  return (
    countWords(cleanText) <= MAX_ANTECEDENT_WORD_COUNT &&
    countDisfluencies(cleanText) === 0 &&
    !parseCommitments(text).some(({ agent }) => agent === 'speaker')
  );
}

/** Returns the earlier sentence without which one such as "I'll do it" means nothing. */
function findAntecedent(
  { cleanTokens, index }: ScoredSentence,
  sentences: readonly ScoredSentence[],
): ScoredSentence | undefined {
  if (cleanTokens.some(isTopicToken) || !cleanTokens.some((token) => PRONOUNS.has(token.normal)))
    return undefined;
  const antecedent = sentences
    .slice(Math.max(0, index - MAX_ANTECEDENT_DISTANCE), index)
    .findLast((candidate) => candidate.cleanTokens.some(isTopicToken));
  return antecedent && canPrecede(antecedent) ? antecedent : undefined;
}

function composeFollowUps(
  sentence: ScoredSentence,
  antecedent: ScoredSentence | undefined,
): Claim[] {
  const claim = createClaim(sentence);
  if (antecedent) {
    const hasOwnDeadline = sentence.tokens.some((token) => TIME_WORDS.has(token.normal));
    // A date in any other antecedent belongs to an event, not to the task.
    const isRequest = antecedent.getProbability('action') >= MIN_REQUEST_PROBABILITY;
    return [
      {
        ...claim,
        text: `${antecedent.cleanText} ${claim.text}`,
        deadlineHint: isRequest && !hasOwnDeadline ? antecedent.text : null,
      },
    ];
  }
  const commitments = parseCommitments(sentence.text);
  if (commitments.length === 0) return [{ ...claim, text: shortenFollowUp(claim.text) }];
  return commitments.map((commitment) => ({
    ...claim,
    text: formatTask(commitment),
    evidence: commitment.clause,
  }));
}

/** An accepted "Why don't we start?" becomes "Let's start." Any other question keeps its reply. */
function formatDecision({ cleanText }: ScoredSentence, reply: ScoredSentence | undefined): string {
  if (!reply || !cleanText.endsWith('?')) return cleanText;
  const replyText = capitalizeText(removeFillers(reply.text));
  const proposedAction = PROPOSAL_PATTERN.exec(cleanText)?.[1];
  return proposedAction && isAcceptance(replyText)
    ? `Let's ${proposedAction}.`
    : `${cleanText} ${replyText}`;
}

/** Words a picked sentence so that it can be read without the transcript. */
export function composeClaims(
  kind: OutcomeKind,
  sentence: ScoredSentence,
  sentences: readonly ScoredSentence[],
): Claim[] {
  // A revision refers to the decision that it changes, which the merging step finds.
  const antecedent = announcesRevision(sentence.text)
    ? undefined
    : findAntecedent(sentence, sentences);
  if (kind === 'followup') return composeFollowUps(sentence, antecedent);

  const text =
    kind === 'decision'
      ? formatDecision(sentence, sentences[sentence.index + 1])
      : sentence.cleanText;
  return [
    { ...createClaim(sentence), text: antecedent ? `${antecedent.cleanText} ${text}` : text },
  ];
}
