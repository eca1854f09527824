import { findMatchingIndexes, foldCharacters } from '@saidso/core/transcripts/find-in-transcript';
import type { Segment } from '@saidso/core/transcripts/segment';
import { useMemo, useState } from 'react';

export interface TranscriptSearch {
  /** Null while the search is closed. */
  text: string | null;
  matchCount: number;
  /** The current match's index among the matches. */
  matchIndex: number;
  /** The current match's index among the segments. */
  segmentIndex: number | undefined;
  setText: (text: string | null) => void;
  /** Wraps around at both ends. */
  moveMatch: (step: 1 | -1) => void;
}

export function useTranscriptSearch(segments: Segment[]): TranscriptSearch {
  const [text, setText] = useState<string | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const isOpen = text !== null;
  const foldedTexts = useMemo(
    () => (isOpen ? segments.map((segment) => foldCharacters(segment.text)) : []),
    [isOpen, segments],
  );
  const matches = useMemo(() => findMatchingIndexes(foldedTexts, text ?? ''), [foldedTexts, text]);
  const matchIndex = Math.min(selectedIndex, matches.length - 1);
  return {
    text,
    matchCount: matches.length,
    matchIndex,
    segmentIndex: matches[matchIndex],
    setText(newText) {
      setText(newText);
      setSelectedIndex(0);
    },
    moveMatch: (step) => setSelectedIndex((matchIndex + step + matches.length) % matches.length),
  };
}
