import { findMatchingIndexes, foldCharacters } from '@saidso/core/transcripts/find-in-transcript';
import type { Segment } from '@saidso/core/transcripts/segment';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { useConversationParams } from '../conversation/conversation-route';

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

/** A link can open the search, with the linked segment as its current match. */
export function useTranscriptSearch(segments: Segment[]): TranscriptSearch {
  const { find, segmentId } = useConversationParams();
  const [text, setText] = useState(find ?? null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const isOpen = text !== null;
  const foldedTexts = useMemo(
    () => (isOpen ? segments.map((segment) => foldCharacters(segment.text)) : []),
    [isOpen, segments],
  );
  const matches = useMemo(() => findMatchingIndexes(foldedTexts, text ?? ''), [foldedTexts, text]);
  const requestedIndex =
    selectedIndex ?? matches.findIndex((index) => segments[index]?.id === segmentId);
  const matchIndex = Math.min(Math.max(requestedIndex, 0), matches.length - 1);
  return {
    text,
    matchCount: matches.length,
    matchIndex,
    segmentIndex: matches[matchIndex],
    setText(newText) {
      setText(newText);
      setSelectedIndex(0);
      // Otherwise the search would open again with the tab.
      if (find !== undefined) router.setParams({ find: undefined });
    },
    moveMatch: (step) => setSelectedIndex((matchIndex + step + matches.length) % matches.length),
  };
}
