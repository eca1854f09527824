import type { Conversation } from '@saidso/core/conversations/conversation';
import { PlaybackSession } from '@saidso/core/playback/playback-session';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
} from 'react';

import { showToast } from '../../components/toast-store';
import { describeError } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';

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

/** Lets its descendants play the conversation's audio. Playback ends when it unmounts. */
export function PlaybackProvider({
  conversation,
  children,
}: PropsWithChildren<{ conversation: Pick<Conversation, 'id'> }>): ReactNode {
  const services = useServices();
  const playback = useMemo<Playback>(() => {
    const session = new PlaybackSession(services, conversation.id);
    return {
      session,
      playFrom(positionMs) {
        session
          .playFrom(positionMs)
          .catch((error: unknown) => showToast({ message: describeError(error) }));
      },
    };
  }, [services, conversation.id]);
  useEffect(() => () => void playback.session.close(), [playback]);
  return <PlaybackContext value={playback}>{children}</PlaybackContext>;
}
