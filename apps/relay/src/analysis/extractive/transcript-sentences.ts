import { splitSentences } from '../../text/split-sentences';
import { countWords } from '../../text/split-words';
import type { Segment } from '../drafter';

const MAX_SENTENCE_WORD_COUNT = 60;
const MAX_WORD_LENGTH = 64;
const MIN_CLAUSE_WORD_COUNT = 8;
const MAX_PAUSE_WITHIN_SENTENCE_MS = 3000;

const CLAUSE_START_PATTERN =
  /\s(?=(?:okay|so|but|and (?:then|I|we|so)|I'll|we'll|let's|can you|could you)\b)|(?<=,)\s(?=and\b)/i;
const WORD_RUN_PATTERN = new RegExp(
  String.raw`\S{1,${MAX_WORD_LENGTH}}(?:\s+\S{1,${MAX_WORD_LENGTH}}){0,${MAX_SENTENCE_WORD_COUNT - 1}}`,
  'gu',
);

/** Speech recognition often adds a full stop at a pause, even after a word that cannot end a sentence. */
const DANGLING_END_PATTERN =
  /(?:,|\b(?:a|an|the|and|or|but|because|by|of|to|our|my|your|their|[Ww]e'll|I'll|[Ll]et's|until)\.{0,3})$/;
const TERMINATED_PATTERN = /[.!?]["'”’)]*$/;

export interface TranscriptSentence {
  speaker: string | null;
  /** Verbatim, apart from the join of a sentence that spans segments. */
  text: string;
  /** The segment in which the sentence starts. */
  segmentIndex: number;
  spansSegments: boolean;
}

/** Splits speech that was transcribed without punctuation at the words that usually start a clause. */
function splitRunOnSentence(sentence: string): string[] {
  if (countWords(sentence) <= MAX_SENTENCE_WORD_COUNT)
    return sentence.match(WORD_RUN_PATTERN) ?? [];
  const clauses: string[] = [];
  for (const clause of sentence.split(CLAUSE_START_PATTERN)) {
    const previousClause = clauses.at(-1);
    if (previousClause !== undefined && countWords(previousClause) < MIN_CLAUSE_WORD_COUNT) {
      clauses[clauses.length - 1] = `${previousClause} ${clause}`;
    } else {
      clauses.push(clause);
    }
  }
  return clauses.flatMap((clause) => clause.match(WORD_RUN_PATTERN) ?? []);
}

function isSameTurn(previousSegment: Segment | undefined, segment: Segment): boolean {
  return (
    previousSegment?.speaker === segment.speaker &&
    segment.startMs - previousSegment.endMs <= MAX_PAUSE_WITHIN_SENTENCE_MS
  );
}

function isContinuation(previousText: string, text: string): boolean {
  if (countWords(previousText) + countWords(text) > MAX_SENTENCE_WORD_COUNT) return false;
  if (DANGLING_END_PATTERN.test(previousText)) return true;
  // Where nothing is capitalized, a lowercase start says nothing.
  return (
    !TERMINATED_PATTERN.test(previousText) && /^\p{Lu}/u.test(previousText) && /^\p{Ll}/u.test(text)
  );
}

/** Splits segments into sentences, and rejoins each sentence that a segment boundary divided. */
export function listSentences(segments: readonly Segment[]): TranscriptSentence[] {
  const sentences: TranscriptSentence[] = [];
  for (const [segmentIndex, segment] of segments.entries()) {
    const texts = splitSentences(segment.text).flatMap(splitRunOnSentence);
    for (const [index, text] of texts.entries()) {
      const previous = sentences.at(-1);
      const canContinue = index === 0 && isSameTurn(segments[segmentIndex - 1], segment);
      if (
        canContinue &&
        previous?.speaker === segment.speaker &&
        isContinuation(previous.text, text)
      ) {
        previous.text = `${previous.text.replace(/\.+$/, '')} ${text}`;
        previous.spansSegments = true;
      } else {
        sentences.push({ speaker: segment.speaker, text, segmentIndex, spansSegments: false });
      }
    }
  }
  return sentences;
}
