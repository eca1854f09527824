import type { WordVectors } from '../../engines/glove/word-vectors';
import { tagTokens, type Token } from '../../text/tag-tokens';
import { editSentence } from './edit-sentence';
import { MIN_READABILITY, scoreFluency, scoreIndependence } from './readability';
import type { TranscriptSentence } from './transcript-sentences';

const SHORT_QUESTION_PATTERN = /^(?:What|When|How (?:much|many|long))\S*(?: \S+){2,8}\?$/;

export interface EditedSentence extends TranscriptSentence {
  /** Its position among the conversation's sentences. */
  index: number;
  /** The sentence as notes show it. */
  cleanText: string;
  /** The tokens of `cleanText`, with its punctuation. */
  cleanTokens: Token[];
  /** How well `cleanText` reads without the transcript, from 0 to 1. */
  readability: number;
}

export function editSentences(
  sentences: readonly TranscriptSentence[],
  wordVectors: WordVectors,
): EditedSentence[] {
  const texts = sentences.map(({ text }) => editSentence(text));
  return sentences.map((sentence, index) => {
    const [previousText = '', cleanText = ''] = [texts[index - 1], texts[index]];
    const cleanTokens = tagTokens(cleanText);
    const fluency = scoreFluency(cleanText, wordVectors);
    const independence = scoreIndependence(cleanText, cleanTokens);
    // "$106." means something only after "What is the bill amount?"
    const needsQuestion =
      independence < MIN_READABILITY &&
      /\d.*\.$/.test(cleanText) &&
      SHORT_QUESTION_PATTERN.test(previousText);
    if (!needsQuestion)
      return { ...sentence, index, cleanText, cleanTokens, readability: fluency * independence };
    return {
      ...sentence,
      index,
      cleanText: `${previousText} ${cleanText}`,
      cleanTokens: [...tagTokens(previousText), ...cleanTokens],
      readability: fluency,
    };
  });
}
