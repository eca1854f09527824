import type { GradePrediction, StatementGrader } from '../../engines/classifier/statement-grader';
import { tagTokens } from '../../text/tag-tokens';
import { joinAnswer } from './join-answer';
import { listStatements, type Statement } from './list-statements';
import type { ScoredSentence } from './scored-sentence';

/** A less relevant sentence never reaches the notes, so grading it would only cost time. */
const MIN_RELEVANCE = 0.03;

const MAX_QUOTATION_SENTENCE_COUNT = 5;
const TAG_QUESTION_PATTERN = /, (?:right|okay)\?$/i;
const OPEN_QUOTATION_PATTERN = /["“]\w[^"”]*$/;

/** The network grades single statements, so a question with its answer has fixed probabilities. */
const ANSWER_PROBABILITIES = { unusable: 1, weak: 1, good: 0.6, highlight: 0.2, quotable: 0 };

/** A statement that the notes could show. */
export interface NoteLine extends Statement, GradePrediction {
  sentence: ScoredSentence;
}

/** Returns roughly the probability that the notes need what the sentence says. */
export function measureRelevance({ getProbability }: ScoredSentence): number {
  const labels = ['key_point', 'decision', 'definition', 'quote'] as const;
  return 1 - labels.reduce((product, label) => product * (1 - getProbability(label)), 1);
}

/** A speaker does not assert "It's signed, right?", or a sentence inside a longer quotation. */
function isAsserted(
  { text, index }: ScoredSentence,
  sentences: readonly ScoredSentence[],
): boolean {
  const precedingText = sentences
    .slice(Math.max(0, index - MAX_QUOTATION_SENTENCE_COUNT), index)
    .map((sentence) => sentence.text)
    .join(' ');
  return !TAG_QUESTION_PATTERN.test(text) && !OPEN_QUOTATION_PATTERN.test(precedingText);
}

function listAnswerLines(sentences: readonly ScoredSentence[]): NoteLine[] {
  return sentences.flatMap((sentence) => {
    const text = joinAnswer(sentences[sentence.index - 1], sentence);
    if (text === undefined) return [];
    return {
      sentence,
      text,
      tokens: tagTokens(text),
      getGradeProbability: (grade) => ANSWER_PROBABILITIES[grade],
    };
  });
}

/** A sentence can give several lines, which overlap. */
export async function listNoteLines(
  sentences: readonly ScoredSentence[],
  grader: StatementGrader,
): Promise<NoteLine[]> {
  const statements = sentences
    .filter(
      (sentence) => measureRelevance(sentence) >= MIN_RELEVANCE && isAsserted(sentence, sentences),
    )
    .flatMap((sentence) =>
      listStatements(sentence.cleanText).map((statement) => ({ ...statement, sentence })),
    );
  return [...(await grader.gradeStatements(statements)), ...listAnswerLines(sentences)];
}

export function sortInSpokenOrder(lines: readonly NoteLine[]): NoteLine[] {
  return lines.toSorted((first, second) => first.sentence.index - second.sentence.index);
}
