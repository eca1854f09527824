import { findSegmentIndex } from '@saidso/core/transcripts/find-segment-index';
import type { Segment } from '@saidso/core/transcripts/segment';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useConversationParams } from '../conversation/conversation-route';
import { usePlayback } from '../player/PlaybackProvider';

/** A player can report a position slightly before the one that it was given. */
const POSITION_TOLERANCE_MS = 50;

/** Returns the index of the segment at the playback position, or -1. A link moves that position. */
export function useCurrentSegmentIndex(segments: Segment[]): number {
  const { session } = usePlayback();
  const { segmentId } = useConversationParams();
  const linkedIndex = segments.findIndex((segment) => segment.id === segmentId);
  const linkedStartMs = segments[linkedIndex]?.startMs;
  useEffect(() => {
    if (linkedStartMs !== undefined) void session.cuePosition(linkedStartMs);
  }, [session, linkedStartMs]);
  return useStore(session.state, ({ isPlaying, positionMs }) =>
    isPlaying || positionMs > 0
      ? findSegmentIndex(segments, positionMs + POSITION_TOLERANCE_MS)
      : linkedIndex,
  );
}
