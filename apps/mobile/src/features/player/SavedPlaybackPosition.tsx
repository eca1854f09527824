import type { Conversation } from '@saidso/core/conversations/conversation';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../providers/services-context';
import { useConversationParams } from '../conversation/conversation-route';
import { usePlayback } from './PlaybackProvider';

/** Saves the position at each pause, and restores it unless a link names a segment. */
export function SavedPlaybackPosition({ conversation }: { conversation: Conversation }): ReactNode {
  const { conversations } = useServices().stores;
  const { session } = usePlayback();
  const { segmentId } = useConversationParams();
  const [initialPositionMs] = useState(segmentId ? 0 : conversation.playbackPositionMs);
  const { mutate: savePosition } = useMutation({
    mutationFn: (positionMs: number) =>
      conversations.updateConversation(conversation.id, {
        playbackPositionMs: Math.round(positionMs),
      }),
  });

  useEffect(() => {
    if (initialPositionMs > 0) void session.seekTo(initialPositionMs);
  }, [session, initialPositionMs]);

  useEffect(
    () =>
      session.state.subscribe((state, previousState) => {
        if (previousState.isPlaying && !state.isPlaying) savePosition(state.positionMs);
      }),
    [session, savePosition],
  );
  return null;
}
