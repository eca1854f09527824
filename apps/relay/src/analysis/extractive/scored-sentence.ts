import type { Prediction, SentenceClassifier } from '../../engines/classifier/sentence-classifier';
import { type TaggedSentence, tagSentence } from '../../engines/classifier/tagged-sentence';
import { cleanSentence } from '../../text/remove-fillers';
import type { ClaimDraft, Segment } from '../drafter';
import { listSentences, type TranscriptSentence } from './transcript-sentences';

export interface ScoredSentence extends TranscriptSentence, TaggedSentence, Prediction {
  /** Its position among the conversation's sentences. */
  index: number;
  /** The sentence as notes show it, without fillers. */
  cleanText: string;
}

export function scoreSentences(
  segments: readonly Segment[],
  classifier: SentenceClassifier,
): ScoredSentence[] {
  const sentences = listSentences(segments).map((sentence, index) =>
    tagSentence({ ...sentence, index, cleanText: cleanSentence(sentence.text) }),
  );
  return classifier.classifySentences(sentences);
}

export function createClaim({ cleanText, text, segmentIndex }: ScoredSentence): ClaimDraft {
  return { text: cleanText, evidence: text, segmentIndex };
}

export function sortInSpokenOrder(sentences: readonly ScoredSentence[]): ScoredSentence[] {
  return sentences.toSorted((first, second) => first.index - second.index);
}
