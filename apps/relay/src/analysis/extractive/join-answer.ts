import { capitalizeText } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import { countDisfluencies } from './disfluencies';
import type { EditedSentence } from './edited-sentence';
import { countUnresolvedReferences, hasMainClause } from './sentence-grammar';
import { isTopicToken } from './topic-words';

const SHORT_QUESTION_PATTERN = /^(?:What time|When|How (?:much|many|long))\S*(?: \S+){2,8}\?$/;
const VALUE_QUESTION_PATTERN = /^What(?: is|'s) ((?:the|your|our)(?: \w+){1,2})\?$/;
const VALUE_PATTERN = /^(?:It(?: is|'s) )?(\p{Sc}?\d\S*\.)$/u;
const MIN_INDEPENDENT_WORD_COUNT = 5;
const MAX_ANSWER_WORD_COUNT = 12;

function isBareFigure({ cleanText, cleanTokens }: EditedSentence): boolean {
  const wordCount = countWords(cleanText);
  const needsQuestion =
    wordCount < MIN_INDEPENDENT_WORD_COUNT ||
    !hasMainClause(cleanTokens) ||
    countUnresolvedReferences(cleanTokens) > 0;
  const isClear = wordCount <= MAX_ANSWER_WORD_COUNT && countDisfluencies(cleanText) === 0;
  return /\d.*\.$/.test(cleanText) && needsQuestion && isClear;
}

function asksForFigure({ cleanText, cleanTokens }: EditedSentence): boolean {
  const asksForValue = VALUE_QUESTION_PATTERN.test(cleanText) && cleanTokens.at(-2)?.tag === 'NOUN';
  return (
    (asksForValue || SHORT_QUESTION_PATTERN.test(cleanText)) &&
    cleanTokens.some(isTopicToken) &&
    countUnresolvedReferences(cleanTokens) === 0
  );
}

/** "$106." means something only with "What is the bill amount?": "The bill amount is $106." */
export function joinAnswer(
  question: EditedSentence | undefined,
  answer: EditedSentence,
): string | undefined {
  if (!question || !asksForFigure(question) || !isBareFigure(answer)) return undefined;
  const subject = VALUE_QUESTION_PATTERN.exec(question.cleanText)?.[1];
  const value = VALUE_PATTERN.exec(answer.cleanText)?.[1];
  // In the answerer's mouth, "your budget" would be the wrong person's.
  return subject?.startsWith('the ') && value
    ? `${capitalizeText(subject)} is ${value}`
    : `${question.cleanText} ${answer.cleanText}`;
}
