import { splitWords, type Word } from '../../text/split-words';
import type { Segment } from '../drafter';

/** The number of words on each side of the evidence that a claim may also draw on. */
const CONTEXT_WORD_COUNT = 60;
const LEAD_IN_WORD_COUNT = 4;
const MAX_WORD_COUNT_BEFORE_REPLY = 25;

export interface EvidenceMatch {
  /** The segment that holds most of the matched words. */
  segment: Segment;
  segmentIndex: number;
  /** The matched words in that segment: a substring of its text. */
  evidence: string;
  /** All the matched words, including any in adjacent segments. */
  passage: string;
  /** The index of the first matched word among all the words of the transcript. */
  wordIndex: number;
  /** The normalized words of the passage and its surroundings. */
  contextWords: string[];
  /** The other speakers in those surroundings: first those who reply, then those who preceded. */
  otherSpeakers: string[];
  /** The number of speakers in the whole transcript. */
  speakerCount: number;
  /** The last few words before the passage, if it starts in the middle of a sentence. */
  leadIn: string;
  /** The next segment of another speaker, if it starts soon after the passage. */
  reply: Segment | undefined;
  /** Whether no word is spoken between the passage and `reply`. */
  isReplyImmediate: boolean;
}

interface TranscriptWord extends Word {
  segment: Segment;
}

/** Returns the text that consecutive `words` cover, one excerpt for each of their segments. */
function extractExcerpts(words: TranscriptWord[]): { segment: Segment; text: string }[] {
  const rangeBySegment = new Map<Segment, [number, number]>();
  for (const { segment, startIndex, endIndex } of words) {
    rangeBySegment.set(segment, [rangeBySegment.get(segment)?.[0] ?? startIndex, endIndex]);
  }
  return Array.from(rangeBySegment, ([segment, [startIndex, endIndex]]) => {
    const opening = /[¿¡\p{Sc}]/u.exec(segment.text.charAt(startIndex - 1))?.[0] ?? '';
    const closing = /^%?[.!?。！？]?/.exec(segment.text.slice(endIndex, endIndex + 2))?.[0] ?? '';
    return { segment, text: opening + segment.text.slice(startIndex, endIndex) + closing };
  });
}

function extractLeadIn(
  precedingWords: TranscriptWord[],
  firstWord: TranscriptWord | undefined,
): string {
  const startWord = precedingWords
    .slice(-LEAD_IN_WORD_COUNT)
    .find(({ segment }) => segment === firstWord?.segment);
  const text = startWord?.segment.text.slice(startWord.startIndex, firstWord?.startIndex) ?? '';
  return text.replace(/^.*[.!?]\s*/s, '');
}

/** Finds quoted words in a transcript, ignoring only case, diacritics and punctuation. */
export class EvidenceIndex {
  private readonly words: TranscriptWord[] = [];
  private readonly firstWordIndices: number[] = [];
  private readonly indexBySegment = new Map<Segment, number>();
  private readonly speakerCount: number;

  constructor(segments: readonly Segment[]) {
    this.speakerCount = new Set(segments.flatMap(({ speaker }) => speaker ?? [])).size;
    for (const [segmentIndex, segment] of segments.entries()) {
      this.indexBySegment.set(segment, segmentIndex);
      this.firstWordIndices.push(this.words.length);
      for (const word of splitWords(segment.text)) this.words.push({ ...word, segment });
    }
  }

  /** Searches from `segmentIndex` onwards and then wraps around, since that index may be wrong. */
  findEvidence(quotedText: string, segmentIndex: number): EvidenceMatch | undefined {
    const quotedWords = splitWords(quotedText);
    const firstWordIndex = this.firstWordIndices[segmentIndex] ?? 0;
    for (let step = 0; step < this.words.length; step++) {
      const wordIndex = (firstWordIndex + step) % this.words.length;
      const isMatch = quotedWords.every(
        (word, offset) => word.normal === this.words[wordIndex + offset]?.normal,
      );
      if (isMatch) return this.createMatch(wordIndex, wordIndex + quotedWords.length);
    }
    return undefined;
  }

  private createMatch(startIndex: number, endIndex: number): EvidenceMatch | undefined {
    const matchedWords = this.words.slice(startIndex, endIndex);
    const excerpts = extractExcerpts(matchedWords);
    const [longestExcerpt] = excerpts.toSorted(
      (first, second) => second.text.length - first.text.length,
    );
    if (!longestExcerpt) return undefined;

    const precedingWords = this.words.slice(
      Math.max(0, startIndex - CONTEXT_WORD_COUNT),
      startIndex,
    );
    const followingWords = this.words.slice(endIndex, endIndex + CONTEXT_WORD_COUNT);
    const speakers = new Set(
      [...followingWords, ...precedingWords.toReversed()].flatMap(
        (word) => word.segment.speaker ?? [],
      ),
    );
    const reply = followingWords
      .slice(0, MAX_WORD_COUNT_BEFORE_REPLY)
      .find(({ segment }) => segment.speaker !== longestExcerpt.segment.speaker)?.segment;
    return {
      segment: longestExcerpt.segment,
      segmentIndex: this.indexBySegment.get(longestExcerpt.segment) ?? 0,
      evidence: longestExcerpt.text,
      passage: excerpts.map((excerpt) => excerpt.text).join(' '),
      wordIndex: startIndex,
      speakerCount: this.speakerCount,
      leadIn: extractLeadIn(precedingWords, matchedWords[0]),
      reply,
      isReplyImmediate: reply === followingWords[0]?.segment,
      contextWords: [...precedingWords, ...matchedWords, ...followingWords].map(
        (word) => word.normal,
      ),
      otherSpeakers: [...speakers].filter((speaker) => speaker !== longestExcerpt.segment.speaker),
    };
  }
}

/** Whether `phrase` was spoken in or near the evidence. */
export function isSpokenNearby(phrase: string, match: EvidenceMatch): boolean {
  const words = splitWords(phrase).map((word) => word.normal);
  return ` ${match.contextWords.join(' ')} `.includes(` ${words.join(' ')} `);
}
