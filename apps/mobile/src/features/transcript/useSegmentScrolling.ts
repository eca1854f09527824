import type { Segment } from '@saidso/core/transcripts/segment';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
  type RefAttributes,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { usePlayback } from '../player/PlaybackProvider';

/** Leaves part of the previous segment in view. */
const SCROLL_VIEW_POSITION = 0.2;

interface SegmentScrolling {
  listProps: RefAttributes<FlashListRef<Segment>> &
    Pick<FlashListProps<Segment>, 'initialScrollIndex' | 'onLoad' | 'onScrollBeginDrag'>;
  /** False while audio plays and the user is reading elsewhere. */
  isFollowing: boolean;
  resumeFollowing: () => void;
  scrollToPlayback: () => void;
}

/** Scrolls to each new match and each new playback segment. Closing the search moves nothing. */
export function useSegmentScrolling(
  playbackIndex: number,
  matchIndex: number | undefined,
): SegmentScrolling {
  const isPlaying = useStore(usePlayback().session.state, (state) => state.isPlaying);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Segment>>(null);
  const [initialIndex] = useState(playbackIndex);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasScrolledAway, setHasScrolledAway] = useState(false);
  const [isAtMatch, setIsAtMatch] = useState(false);
  const [previousMatchIndex, setPreviousMatchIndex] = useState<number>();
  if (matchIndex !== previousMatchIndex) {
    setPreviousMatchIndex(matchIndex);
    setIsAtMatch(matchIndex !== undefined);
  }
  const isFollowing = !isPlaying || !(hasScrolledAway || isAtMatch);

  function scrollToSegment(index: number, animated: boolean): void {
    if (index < 0) return;
    void listRef.current?.scrollToIndex({ index, animated, viewPosition: SCROLL_VIEW_POSITION });
  }

  const handlePlaybackChange = useEffectEvent((index: number) => {
    if (isFollowing) scrollToSegment(index, !isMotionReduced);
  });
  useEffect(() => {
    if (isLoaded) handlePlaybackChange(playbackIndex);
  }, [isLoaded, playbackIndex]);

  // Each typed character can move the match, and an animation would render every row on its way.
  const handleMatchChange = useEffectEvent((index: number) => scrollToSegment(index, false));
  useEffect(() => {
    if (isLoaded && matchIndex !== undefined) handleMatchChange(matchIndex);
  }, [isLoaded, matchIndex]);

  const resumeFollowing = useCallback(() => {
    setHasScrolledAway(false);
    setIsAtMatch(false);
  }, []);

  return {
    listProps: {
      ref: listRef,
      initialScrollIndex: initialIndex > 0 ? initialIndex : undefined,
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag: () => setHasScrolledAway(isPlaying),
    },
    isFollowing,
    resumeFollowing,
    scrollToPlayback: () => scrollToSegment(playbackIndex, !isMotionReduced),
  };
}
