import type {
  Probabilities,
  SentenceClassifier,
} from '../../engines/classifier/sentence-classifier';
import { type TaggedSentence, tagSentence } from '../../engines/classifier/tagged-sentence';
import { cleanSentence } from '../../text/remove-fillers';
import type { ClaimDraft, Segment } from '../drafter';
import { listSentences, type TranscriptSentence } from './transcript-sentences';

export interface ScoredSentence extends TranscriptSentence, TaggedSentence {
  /** Its position among the conversation's sentences. */
  index: number;
  /** The sentence as notes show it, without fillers. */
  cleanText: string;
  probabilities: Probabilities;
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

/** Returns the `count` sentences with the highest scores, in spoken order. */
export function selectTopSentences(
  sentences: readonly ScoredSentence[],
  count: number,
  getScore: (sentence: ScoredSentence) => number,
): ScoredSentence[] {
  return sentences
    .toSorted((a, b) => getScore(b) - getScore(a))
    .slice(0, count)
    .sort((a, b) => a.index - b.index);
}
