import type { WordVectors } from '../../engines/glove/word-vectors';
import { countWords } from '../../text/split-words';
import { tagTokens } from '../../text/tag-tokens';
import { countDisfluencies } from './disfluencies';
import { editSentence } from './edit-sentence';
import type { QualityInput } from './quality-features';
import { scoreQuality } from './score-quality';
import { countUnresolvedReferences, hasMainClause } from './sentence-grammar';
import type { TranscriptSentence } from './transcript-sentences';

const SHORT_QUESTION_PATTERN = /^(?:What|When|How (?:much|many|long))\S*(?: \S+){2,8}\?$/;
const MIN_INDEPENDENT_WORD_COUNT = 5;
const MAX_ANSWER_WORD_COUNT = 20;

/** The regression scores single statements, so a question with its answer has a fixed quality. */
const ANSWER_QUALITY = 0.5;

export interface EditedSentence extends TranscriptSentence, QualityInput {
  /** Its position among the conversation's sentences. */
  index: number;
  /** The probability that a reader would keep `cleanText` in the notes. */
  quality: number;
}

/** "$106." means something only after "What is the bill amount?" */
function isBareFigure({ cleanText, cleanTokens }: QualityInput): boolean {
  return (
    /\d.*\.$/.test(cleanText) &&
    (countWords(cleanText) < MIN_INDEPENDENT_WORD_COUNT ||
      !hasMainClause(cleanTokens) ||
      countUnresolvedReferences(cleanTokens) > 0)
  );
}

function isClearAnswer(text: string): boolean {
  return countWords(text) <= MAX_ANSWER_WORD_COUNT && countDisfluencies(text) === 0;
}

export function editSentences(
  sentences: readonly TranscriptSentence[],
  wordVectors: WordVectors,
): EditedSentence[] {
  const editedSentences = sentences.map((sentence, index) => {
    const cleanText = editSentence(sentence.text);
    return { ...sentence, index, cleanText, cleanTokens: tagTokens(cleanText) };
  });
  return editedSentences.map((sentence) => {
    const previous = editedSentences[sentence.index - 1];
    if (!previous || !SHORT_QUESTION_PATTERN.test(previous.cleanText) || !isBareFigure(sentence))
      return { ...sentence, quality: scoreQuality(sentence, wordVectors) };
    return {
      ...sentence,
      cleanText: `${previous.cleanText} ${sentence.cleanText}`,
      cleanTokens: [...previous.cleanTokens, ...sentence.cleanTokens],
      quality: isClearAnswer(sentence.cleanText) ? ANSWER_QUALITY : 0,
    };
  });
}
