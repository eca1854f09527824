import type { Prediction, SentenceClassifier } from '../../engines/classifier/sentence-classifier';
import { type TaggedSentence, tagSentence } from '../../engines/classifier/tagged-sentence';
import type { ClaimDraft, Segment } from '../drafter';
import { type EditedSentence, editSentences } from './edited-sentence';
import { listSentences } from './transcript-sentences';

export type ScoredSentence = EditedSentence & TaggedSentence & Prediction;

export function scoreSentences(
  segments: readonly Segment[],
  classifier: SentenceClassifier,
): ScoredSentence[] {
  const sentences = editSentences(listSentences(segments), classifier.wordVectors);
  return classifier.classifySentences(sentences.map(tagSentence));
}

export function createClaim({ cleanText, text, segmentIndex }: ScoredSentence): ClaimDraft {
  return { text: cleanText, evidence: text, segmentIndex };
}

export function sortInSpokenOrder(sentences: readonly ScoredSentence[]): ScoredSentence[] {
  return sentences.toSorted((first, second) => first.index - second.index);
}
