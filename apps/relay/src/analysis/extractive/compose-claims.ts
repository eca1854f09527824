import type { InsightKind } from '@saidso/contracts/analyse';

import { capitalizeText, removeFillers } from '../../text/remove-fillers';
import { TIME_WORDS } from '../../text/time-words';
import type { InsightDraft } from '../drafter';
import { announcesRevision } from '../insights/compare-insights';
import { type Commitment, parseCommitments } from '../insights/parse-commitments';
import { createClaim, type ScoredSentence } from './scored-sentence';
import { isTopicToken } from './topic-words';

const PRONOUNS = new Set(['it', 'that', 'this', 'them', 'those']);
const MAX_ANTECEDENT_DISTANCE = 2;

type Claim = Omit<InsightDraft, 'kind' | 'suggested'>;

/** Returns the earlier sentence without which one such as "I'll do it" means nothing. */
function findAntecedent(
  { tokens, index }: ScoredSentence,
  sentences: readonly ScoredSentence[],
): ScoredSentence | undefined {
  if (tokens.some(isTopicToken) || !tokens.some((token) => PRONOUNS.has(token.normal)))
    return undefined;
  return sentences
    .slice(Math.max(0, index - MAX_ANTECEDENT_DISTANCE), index)
    .findLast((candidate) => candidate.tokens.some(isTopicToken));
}

/** "Dana, could you send the deck, please?" becomes "Send the deck." */
function formatTask({ cleanText, action, name }: Commitment): string {
  if (action === undefined || action.startsWith('be ')) return cleanText;
  const task = action
    .replace(/[.?!]+$/, '')
    .split(', ')
    .filter((phrase) => phrase !== name && phrase !== 'please')
    .join(', ');
  return `${capitalizeText(task)}.`;
}

function composeFollowUps(
  sentence: ScoredSentence,
  antecedent: ScoredSentence | undefined,
): Claim[] {
  const claim = createClaim(sentence);
  if (antecedent) {
    const hasOwnDeadline = sentence.tokens.some((token) => TIME_WORDS.has(token.normal));
    return [
      {
        ...claim,
        text: `${antecedent.cleanText} ${claim.text}`,
        deadlineHint: hasOwnDeadline ? null : antecedent.text,
      },
    ];
  }
  const commitments = parseCommitments(sentence.text);
  if (commitments.length === 0) return [claim];
  return commitments.map((commitment) => ({
    ...claim,
    text: formatTask(commitment),
    evidence: commitment.clause,
  }));
}

/** Words a picked sentence so that it can be read without the transcript. */
export function composeClaims(
  kind: InsightKind,
  sentence: ScoredSentence,
  sentences: readonly ScoredSentence[],
): Claim[] {
  if (kind === 'quote') return [createClaim(sentence)];
  // A revision refers to the decision that it changes, which the merging step finds.
  const antecedent = announcesRevision(sentence.text)
    ? undefined
    : findAntecedent(sentence, sentences);
  if (kind === 'followup') return composeFollowUps(sentence, antecedent);

  const isProposal = kind === 'decision' && sentence.cleanText.endsWith('?');
  const reply = isProposal ? sentences[sentence.index + 1] : undefined;
  const texts = [
    antecedent?.cleanText,
    sentence.cleanText,
    reply && capitalizeText(removeFillers(reply.text)),
  ];
  return [{ ...createClaim(sentence), text: texts.filter(Boolean).join(' ') }];
}
