import { countWords } from '../../text/split-words';
import { tagTokens } from '../../text/tag-tokens';
import type { Commitment } from '../insights/parse-commitments';
import { editSentence } from './edit-sentence';
import { isTopicToken, listTopicLemmas } from './topic-words';

/** A longer task loses the reason or remark that follows it. Its evidence keeps them. */
const MAX_TASK_WORD_COUNT = 16;
const MIN_TASK_WORD_COUNT = 4;
const MIN_RUN_ON_WORD_COUNT = 26;

const CLAUSE_START = String.raw`(?:(?:I(?! mean)|we|they|he|she|(?:it|that|there)(?:'s| \w+s)|does|is there|(?:can|do) you|the \w+(?: \w+)? (?:is|are|was))\b)`;

/** Speech recognition often joins two sentences with a comma. */
const COMMA_SPLICE_PATTERN = new RegExp(`, (?=${CLAUSE_START})`, 'g');
const TRAILING_CLAUSE_PATTERN = new RegExp(
  String.raw`,? (?:because|so that|(?:and|so)(?: then)? ${CLAUSE_START})|, (?:so|which)\b`,
  'g',
);

const CLAUSE_BOUNDARY_PATTERN = new RegExp(
  String.raw`(?:,|,? (?:and|so)(?: then| so)?) (?=${CLAUSE_START}|you\b)`,
);
const FUTURE_PATTERN = /'ll\b|\b(?:will|should|(?:going|needs?|ha(?:ve|s)) to|(?:can|could) you)\b/;

/** Returns the text before the first boundary that leaves a task with a subject matter. */
function truncateAtClause(task: string, boundaryPattern: RegExp): string {
  const prefixes = Array.from(task.matchAll(boundaryPattern), ({ index }) => task.slice(0, index));
  const mainClause = prefixes.find(
    (prefix) => countWords(prefix) >= MIN_TASK_WORD_COUNT && tagTokens(prefix).some(isTopicToken),
  );
  return mainClause ?? task;
}

/** Of a run-on sentence, keeps the clause that says most about what will be done. */
export function shortenFollowUp(text: string): string {
  if (countWords(text) < MIN_RUN_ON_WORD_COUNT) return text;
  const [bestClause] = text
    .split(CLAUSE_BOUNDARY_PATTERN)
    .filter((clause) => FUTURE_PATTERN.test(clause))
    .map((clause) => ({ clause, topicCount: listTopicLemmas(tagTokens(clause)).length }))
    .filter(({ topicCount }) => topicCount > 0)
    .sort((first, second) => second.topicCount - first.topicCount);
  return bestClause ? editSentence(bestClause.clause) : text;
}

/** "Dana, could you send the deck, please?" becomes "Send the deck." */
export function formatTask({ cleanText, action, name }: Commitment): string {
  if (action === undefined || action.startsWith('be '))
    return shortenFollowUp(editSentence(cleanText));
  const spokenTask = action
    .replace(/[.?!]+$/, '')
    .split(', ')
    .filter((phrase) => phrase !== name && phrase !== 'please')
    .join(', ')
    // In its owner's task list, "you" would be the wrong person.
    .replace(/^(send|email|text|forward) you (?=(?:the|an?|our|my|some)\b)/, '$1 ');
  const task = truncateAtClause(spokenTask, COMMA_SPLICE_PATTERN);
  return editSentence(
    countWords(task) > MAX_TASK_WORD_COUNT ? truncateAtClause(task, TRAILING_CLAUSE_PATTERN) : task,
  );
}
