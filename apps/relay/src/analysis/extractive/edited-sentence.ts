import { tagTokens, type Token } from '../../text/tag-tokens';
import { editSentence } from './edit-sentence';
import { mergeHyphenatedTokens } from './merge-hyphenated-tokens';
import type { TranscriptSentence } from './transcript-sentences';

export interface EditedSentence extends Pick<TranscriptSentence, 'speaker' | 'text'> {
  /** Its position among the conversation's sentences. */
  index: number;
  /** The sentence as notes show it. */
  cleanText: string;
  /** The tokens of `cleanText`, with its punctuation. */
  cleanTokens: Token[];
}

export function editSentences<Sentence extends Pick<EditedSentence, 'speaker' | 'text'>>(
  sentences: readonly Sentence[],
): (Sentence & EditedSentence)[] {
  return sentences.map((sentence, index) => {
    const cleanText = editSentence(sentence.text);
    return {
      ...sentence,
      index,
      cleanText,
      cleanTokens: mergeHyphenatedTokens(tagTokens(cleanText), cleanText),
    };
  });
}
