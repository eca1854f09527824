import type { Prediction, SentenceClassifier } from '../../engines/classifier/sentence-classifier';
import { type TaggedSentence, tagSentence } from '../../engines/classifier/tagged-sentence';
import type { ClaimDraft, Segment } from '../drafter';
import { type EditedSentence, editSentences } from './edited-sentence';
import { listSentences, type TranscriptSentence } from './transcript-sentences';

export type ScoredSentence = TranscriptSentence & EditedSentence & TaggedSentence & Prediction;

export function scoreSentences(
  segments: readonly Segment[],
  classifier: SentenceClassifier,
): Promise<ScoredSentence[]> {
  return classifier.classifySentences(editSentences(listSentences(segments)).map(tagSentence));
}

export function createClaim(
  sentence: ScoredSentence,
  text: string = sentence.cleanText,
): ClaimDraft {
  return { text, evidence: sentence.text, segmentIndex: sentence.segmentIndex };
}
