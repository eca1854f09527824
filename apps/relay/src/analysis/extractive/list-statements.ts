import { tagTokens, type Token } from '../../text/tag-tokens';
import { countDisfluencies } from './disfluencies';
import { editSentence } from './edit-sentence';
import { listClauseSpans } from './list-clause-spans';
import { isCourtesy } from './remove-courtesies';
import {
  countFiniteVerbs,
  countSubordinators,
  countUnresolvedReferences,
  hasMainClause,
  isQuestion,
} from './sentence-grammar';
import { isTopicToken } from './topic-words';

const MIN_TOKEN_COUNT = 5;
const MAX_TOKEN_COUNT = 42;

/** In a transcript, a dash more often marks a false start than an aside. */
const RESTART_PATTERN = / --? /;

/** An edited sentence, or a part of one, that could be a line of notes. */
export interface Statement {
  text: string;
  tokens: Token[];
}

function isSelfContained({ text, tokens }: Statement): boolean {
  return (
    tokens.length >= MIN_TOKEN_COUNT &&
    tokens.length <= MAX_TOKEN_COUNT &&
    tokens.some(isTopicToken) &&
    hasMainClause(tokens) &&
    countFiniteVerbs(tokens) >= (countSubordinators(tokens) > 0 ? 2 : 1) &&
    countUnresolvedReferences(tokens) === 0 &&
    !isCourtesy(text)
  );
}

/** Returns the fluent, self-contained statements in an edited sentence. They may overlap. */
export function listStatements(cleanText: string): Statement[] {
  if (isQuestion(cleanText)) return [];
  return [...new Set(listClauseSpans(cleanText).map(editSentence))]
    .filter(
      (text) => !isQuestion(text) && !RESTART_PATTERN.test(text) && countDisfluencies(text) === 0,
    )
    .map((text) => ({ text, tokens: tagTokens(text) }))
    .filter(isSelfContained);
}
