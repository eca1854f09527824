import type { AskSegment } from '@saidso/contracts/ask';
import { extractTopicWords } from '@saidso/contracts/question-terms';

import { cleanSentence } from '../../text/remove-fillers';
import { splitSentences } from '../../text/split-sentences';

/** Splits speech without punctuation into parts that are short enough to quote. */
const QUOTABLE_PART_PATTERN = /\S.{0,399}(?=\s|$)|\S{400}/gsu;

const DECISION_PATTERN =
  /\b(?:decided|agreed|settled on|is set for|(?:go|going|went) with|(?:mov|push|postpon|chang|switch)(?:ed|ing)\b.* (?:to|until)|is now|final decision)\b/i;

export interface CandidateSentence {
  segment: AskSegment;
  /** Orders the sentences of one request. */
  index: number;
  text: string;
  words: string[];
  isDecision: boolean;
}

export function isQuestion(text: string): boolean {
  return text.endsWith('?');
}

/** Returns the sentences of `segments` that have a topic, without their fillers. */
export function listCandidateSentences(segments: AskSegment[]): CandidateSentence[] {
  return segments
    .flatMap((segment) =>
      splitSentences(segment.text)
        .flatMap((sentence) => sentence.match(QUOTABLE_PART_PATTERN) ?? [])
        .map((sentence) => ({ segment, text: cleanSentence(sentence) })),
    )
    .map(({ segment, text }, index) => ({
      segment,
      index,
      text,
      words: extractTopicWords(text),
      isDecision:
        !isQuestion(text) &&
        (segment.insightKinds?.includes('decision') || DECISION_PATTERN.test(text)),
    }))
    .filter(({ words }) => words.length > 0);
}
