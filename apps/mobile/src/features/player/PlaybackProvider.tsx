import type { Conversation } from '@saidso/core/conversations/conversation';
import { PlaybackSession } from '@saidso/core/playback/playback-session';
import { useFocusEffect } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useMemo,
} from 'react';

import { showToast } from '../../components/toast-store';
import { describeError } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { PlaybackWakeLock } from './PlaybackWakeLock';

interface Playback {
  session: PlaybackSession;
  /** Reports a failure in a toast. */
  playFrom: (positionMs: number) => void;
}

const PlaybackContext = createContext<Playback | null>(null);

export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error('usePlayback must be called inside PlaybackProvider');
  return playback;
}

/** Lets its descendants play the conversation's audio. Playback pauses when the screen is left. */
export function PlaybackProvider({
  conversation,
  children,
}: PropsWithChildren<{ conversation: Pick<Conversation, 'id'> }>): ReactNode {
  const services = useServices();
  const playback = useMemo<Playback>(() => {
    const session = new PlaybackSession(services, conversation.id, (error) =>
      showToast({ message: describeError(error) }),
    );
    return { session, playFrom: (positionMs) => void session.playFrom(positionMs) };
  }, [services, conversation.id]);
  useFocusEffect(useCallback(() => () => void playback.session.releaseAudio(), [playback]));
  return (
    <PlaybackContext value={playback}>
      <PlaybackWakeLock session={playback.session} />
      {children}
    </PlaybackContext>
  );
}
