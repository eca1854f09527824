import type { PlaybackSession } from '@saidso/core/playback/playback-session';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { WakeLock } from '../../components/WakeLock';

/** Keeps the screen on while `session` plays, so that the user can read along. */
export function PlaybackWakeLock({ session }: { session: PlaybackSession }): ReactNode {
  const isPlaying = useStore(session.state, (state) => state.isPlaying);
  return isPlaying && <WakeLock />;
}
